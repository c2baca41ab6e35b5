import type { TripItem } from '@wayword/contract/trip-item';
import { categoryHueNames } from '@wayword/tokens';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

import { SyncMark } from '@/components/sync-mark';
import { useRunAction } from '@/components/use-run-action';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { playLightHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme/theme';
import { Touchable } from '@/ui/touchable';

import type { OpenItemSheet } from '../item/item-sheet-request';
import { useStyles } from './item-row.styles';
import { summarizeItem } from './item-text';
import type { MissingField } from './plan-rows';

export type HandleProps = { item: TripItem; onOpenSheet: OpenItemSheet };

type ItemRowProps = HandleProps & {
  number: number | null;
  contributorName: string | null;
  missingField?: MissingField;
  Handle?: ComponentType<HandleProps>;
};

function PlaceNumber({
  number,
  category,
}: { number: number } & Pick<TripItem, 'category'>): ReactNode {
  const styles = useStyles();
  const hue = useTheme().hues[categoryHueNames[category ?? 'other']];
  return (
    <View style={[styles.number, { backgroundColor: hue.background }]}>
      <Text variant="label" weight={700} allowFontScaling={false} style={{ color: hue.foreground }}>
        {number}
      </Text>
    </View>
  );
}

export const ItemRow = memo(function ItemRow({
  item,
  number,
  contributorName,
  missingField,
  Handle,
  onOpenSheet,
}: ItemRowProps): ReactNode {
  const styles = useStyles();
  const runAction = useRunAction();

  function toggleVisited(): void {
    void runAction((actions) => actions.editItem(item.tripId, item.id, { visited: !item.visited }));
    playLightHaptic();
  }

  return (
    <Card
      role="article"
      aria-label={item.title}
      variant={number === null ? 'note' : 'plain'}
      padded={false}
      style={styles.card}
    >
      <Touchable onPress={() => onOpenSheet({ kind: 'details', item })} style={styles.body}>
        {number !== null && <PlaceNumber number={number} category={item.category} />}
        <View style={styles.texts}>
          <Text variant="subheading" align="left" numberOfLines={1}>
            {item.title}
          </Text>
          <View style={styles.summaryLine}>
            <Text variant="caption" numberOfLines={1} style={styles.summary}>
              {summarizeItem(item, contributorName)}
            </Text>
            <SyncMark subjectId={item.id} />
          </View>
        </View>
      </Touchable>
      {missingField ? (
        <Button
          label={`Add ${missingField}`}
          accessibilityLabel={`Add ${missingField}: ${item.title}`}
          variant="text"
          size="small"
          onPress={() => onOpenSheet({ kind: missingField, item })}
          style={styles.addButton}
        />
      ) : (
        <IconButton
          role="checkbox"
          aria-checked={item.visited}
          label={`Visited: ${item.title}`}
          icon={item.visited ? CircleCheck : Circle}
          color={item.visited ? 'success' : 'textMuted'}
          onPress={toggleVisited}
          style={Handle && styles.tickBesideHandle}
        />
      )}
      {Handle && <Handle item={item} onOpenSheet={onOpenSheet} />}
    </Card>
  );
});
