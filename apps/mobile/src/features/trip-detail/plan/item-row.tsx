import type { TripItem } from '@wayword/contract/trip-item';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Mail from 'lucide-react-native/icons/mail';
import { memo, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

import { SyncMark } from '@/components/sync/sync-mark';
import { getItemKind } from '@/components/trip/item-kind';
import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import type { OpenItemSheet } from '../item/item-sheet-request';
import { ItemRowControl } from './item-row-control';
import { useStyles } from './item-row.styles';
import { summarizeItem } from './item-text';
import { PlaceNumber } from './place-number';
import type { MissingField } from './plan-rows';

export type HandleProps = { item: TripItem; onOpenSheet: OpenItemSheet };

type ItemRowProps = HandleProps & {
  /** Shows the number that `PlaceNumberContext` provides. */
  isNumbered: boolean;
  contributorName: string | null;
  missingField?: MissingField;
  Handle?: ComponentType<HandleProps>;
};

export const ItemRow = memo(function ItemRow({
  item,
  isNumbered,
  contributorName,
  missingField,
  Handle,
  onOpenSheet,
}: ItemRowProps): ReactNode {
  const styles = useStyles();
  const kind = getItemKind(item);
  const opensPost = kind === 'ask' || kind === 'guide';

  function openItem(): void {
    if (opensPost) router.navigate(`/posts/${item.sourceId}`);
    else onOpenSheet({ kind: 'details', item });
  }

  return (
    <Card
      role="article"
      aria-label={item.title}
      variant={kind === 'note' ? 'note' : 'plain'}
      padded={false}
      style={styles.card}
    >
      <Touchable onPress={openItem} style={styles.body}>
        {opensPost && <IconTile icon={kind === 'ask' ? Mail : BookOpen} size="sm" />}
        {isNumbered && <PlaceNumber category={item.category} />}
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
      <ItemRowControl
        item={item}
        missingField={missingField}
        onOpenSheet={onOpenSheet}
        iconStyle={Handle && styles.iconBesideHandle}
      />
      {Handle && <Handle item={item} onOpenSheet={onOpenSheet} />}
    </Card>
  );
});
