import type { ItemChanges, TripItem } from '@wayword/contract/trip-item';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { CategoryChips } from '@/components/category-chips';
import { FailedChangeList } from '@/components/sync/failed-change-list';
import { isPlace } from '@/components/trip/item-kind';
import { useRunAction } from '@/components/use-run-action';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { memoWhileHidden } from '@/ui/overlay/memo-while-hidden';
import { Sheet } from '@/ui/sheet';

import type { Plan } from '../plan/use-plan';
import { ItemActionList } from './item-action-list';
import { ItemContent } from './item-content';
import type { OpenItemSheet } from './item-sheet-request';

type ItemDetailsSheetProps = {
  plan: Plan;
  item: TripItem;
  visible: boolean;
  onOpenSheet: OpenItemSheet;
  onClose: () => void;
};

export const ItemDetailsSheet = memoWhileHidden(function ItemDetailsSheet({
  plan,
  item,
  visible,
  onOpenSheet,
  onClose,
}: ItemDetailsSheetProps): ReactNode {
  const runAction = useRunAction();

  function editItem(changes: ItemChanges): void {
    void runAction((actions) => actions.editItem(item.tripId, item.id, changes));
  }

  return (
    <Sheet
      visible={visible}
      title={item.title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label="Edit"
            icon={Pencil}
            variant="outline"
            onPress={() => onOpenSheet({ kind: 'edit', item })}
            fill
          />
          <Button
            role="checkbox"
            aria-checked={item.visited}
            label={item.visited ? 'Visited' : 'Mark visited'}
            icon={item.visited ? Check : undefined}
            variant={item.visited ? 'tonal' : 'primary'}
            onPress={() => editItem({ visited: !item.visited })}
            fill
          />
        </ButtonRow>
      }
    >
      <FailedChangeList subjectId={item.id} />
      <ItemContent item={item} members={plan.trip.members} />
      {item.category === null && isPlace(item) && (
        <CategoryChips
          role="radio"
          label="Add a category"
          selected={[]}
          onToggle={(category) => editItem({ category })}
        />
      )}
      <ItemActionList plan={plan} item={item} onOpenSheet={onOpenSheet} onClose={onClose} />
    </Sheet>
  );
});
