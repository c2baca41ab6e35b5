import type { TripItem } from '@wayword/contract/trip-item';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { getItemKind } from '@/components/trip/item-kind';
import { useRunAction } from '@/components/use-run-action';
import { Button } from '@/ui/button';
import { playLightHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/icon-button';

import type { OpenRowSheet } from '../item/item-sheet-request';
import { useStyles } from './item-row.styles';
import type { MissingField } from './plan-rows';

type ItemRowControlProps = {
  item: TripItem;
  missingField?: MissingField;
  onOpenSheet: OpenRowSheet;
  iconStyle?: StyleProp<ViewStyle>;
};

/** The control at a row's end: a missing field's button, the options of a post, or the tick. */
export function ItemRowControl({
  item,
  missingField,
  onOpenSheet,
  iconStyle,
}: ItemRowControlProps): ReactNode {
  const styles = useStyles();
  const runAction = useRunAction();
  const kind = getItemKind(item);

  function toggleVisited(): void {
    void runAction((actions) => actions.editItem(item.tripId, item.id, { visited: !item.visited }));
    playLightHaptic();
  }

  if (missingField) {
    return (
      <Button
        label={`Add ${missingField}`}
        accessibilityLabel={`Add ${missingField}: ${item.title}`}
        variant="text"
        size="small"
        onPress={() => onOpenSheet(missingField)}
        style={styles.addButton}
      />
    );
  }
  if (kind === 'ask' || kind === 'guide') {
    return (
      <IconButton
        label={`Options: ${item.title}`}
        icon={Ellipsis}
        color="textMuted"
        onPress={() => onOpenSheet('details')}
        style={iconStyle}
      />
    );
  }
  return (
    <IconButton
      role="checkbox"
      aria-checked={item.visited}
      label={`Visited: ${item.title}`}
      icon={item.visited ? CircleCheck : Circle}
      color={item.visited ? 'success' : 'textMuted'}
      onPress={toggleVisited}
      style={iconStyle}
    />
  );
}
