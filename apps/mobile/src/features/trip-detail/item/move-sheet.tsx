import type { TripItem } from '@wayword/contract/trip-item';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';

import { formatDay, type Day } from '@/components/trip/trip-days';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { memoWhileHidden } from '@/ui/overlay/memo-while-hidden';
import { useToast } from '@/ui/toast';

import { DayPickerSheet } from '../plan/day-picker-sheet';
import { findAdjacentTarget, type MoveTarget } from '../plan/item-moves';
import { useMoveItem } from '../plan/use-move-item';
import type { Plan } from '../plan/use-plan';

type MoveSheetProps = {
  plan: Plan;
  item: TripItem;
  day: Day;
  visible: boolean;
  onClose: () => void;
};

/** Every move that dragging can make: to another day, and up or down within a day. */
export const MoveSheet = memoWhileHidden(function MoveSheet({
  plan,
  item,
  day,
  visible,
  onClose,
}: MoveSheetProps): ReactNode {
  const moveItem = useMoveItem(plan);
  const showToast = useToast();
  const targetAbove = findAdjacentTarget(plan.itinerary, { item, day }, -1);
  const targetBelow = findAdjacentTarget(plan.itinerary, { item, day }, 1);

  function moveWithinDay(target: MoveTarget | null): void {
    onClose();
    if (target) moveItem(item, target);
  }

  function moveToDay(targetDay: Day): void {
    if (targetDay === day) return;
    moveItem(item, { day: targetDay, index: Infinity });
    showToast(
      targetDay === null
        ? 'Taken off its day'
        : `Moved to ${formatDay(targetDay, plan.trip.startDate)}`,
    );
  }

  return (
    <DayPickerSheet
      visible={visible}
      title={`Move ${item.title}`}
      plan={plan}
      selectedDay={day}
      onSelect={moveToDay}
      onClose={onClose}
      footer={
        (targetAbove || targetBelow) && (
          <ButtonRow>
            <Button
              label="Move up"
              icon={ArrowUp}
              variant="tonal"
              disabled={!targetAbove}
              onPress={() => moveWithinDay(targetAbove)}
              fill
            />
            <Button
              label="Move down"
              icon={ArrowDown}
              variant="tonal"
              disabled={!targetBelow}
              onPress={() => moveWithinDay(targetBelow)}
              fill
            />
          </ButtonRow>
        )
      }
    />
  );
});
