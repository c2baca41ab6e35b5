import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';

import type { ItineraryEntry } from '@/components/trip/itinerary';
import { formatDay, type Day } from '@/components/trip/trip-days';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { memoWhileHidden } from '@/ui/overlay/memo-while-hidden';
import { useToast } from '@/ui/toast';

import { DayPickerSheet } from '../plan/day-picker-sheet';
import { findAdjacentTarget, type MoveTarget } from '../plan/item-moves';
import { useMoveItem } from '../plan/use-move-item';
import type { Plan } from '../plan/use-plan';

type MoveSheetProps = { plan: Plan; entry: ItineraryEntry; visible: boolean; onClose: () => void };

/** Every move that dragging can make: to another day, and up or down within a day. */
export const MoveSheet = memoWhileHidden(function MoveSheet({
  plan,
  entry,
  visible,
  onClose,
}: MoveSheetProps): ReactNode {
  const moveItem = useMoveItem(plan);
  const showToast = useToast();
  const targetAbove = findAdjacentTarget(plan.itinerary, entry, -1);
  const targetBelow = findAdjacentTarget(plan.itinerary, entry, 1);

  function moveWithinDay(target: MoveTarget | null): void {
    onClose();
    if (target) moveItem(entry.item, target);
  }

  function moveToDay(day: Day): void {
    if (day === entry.day) return;
    moveItem(entry.item, { day, index: Infinity });
    showToast(
      day === null ? 'Taken off its day' : `Moved to ${formatDay(day, plan.trip.startDate)}`,
    );
  }

  return (
    <DayPickerSheet
      visible={visible}
      title={`Move ${entry.item.title}`}
      plan={plan}
      selectedDay={entry.day}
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
