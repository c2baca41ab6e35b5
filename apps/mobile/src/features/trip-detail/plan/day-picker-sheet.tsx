import { formatQuantity } from '@wayword/contract/text';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { formatDay, type Day } from '@/components/trip/trip-days';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { useStyles } from './day-picker-sheet.styles';
import type { Plan } from './use-plan';

/** A trip with more days gets a tall sheet with a virtualised list. */
const MAX_UNVIRTUALIZED_DAYS = 14;

type DayListProps = {
  plan: Plan;
  /** Without it, the days are buttons instead of radio buttons. */
  selectedDay?: Day;
  onSelect: (day: Day) => void;
};

type DayPickerSheetProps = DayListProps & {
  visible: boolean;
  title: string;
  footer?: ReactNode;
  onClose: () => void;
};

export function DayPickerSheet({
  plan,
  selectedDay,
  onSelect,
  ...sheetProps
}: DayPickerSheetProps): ReactNode {
  function selectDay(day: Day): void {
    sheetProps.onClose();
    onSelect(day);
  }
  return (
    <Sheet {...sheetProps} tall={plan.dayCount > MAX_UNVIRTUALIZED_DAYS}>
      <DayList plan={plan} selectedDay={selectedDay} onSelect={selectDay} />
    </Sheet>
  );
}

function DayList({
  plan: { trip, itinerary, dayCount, currentDay },
  selectedDay,
  onSelect,
}: DayListProps): ReactNode {
  const styles = useStyles();
  const days: Day[] = [null, ...Array.from({ length: dayCount }, (_, index) => index + 1)];
  const itemCountsByDay = new Map<Day, number>();
  for (const { day } of itinerary) itemCountsByDay.set(day, (itemCountsByDay.get(day) ?? 0) + 1);

  function renderDay(day: Day): ReactElement {
    const itemCount = itemCountsByDay.get(day);
    return (
      <ListRow
        key={day}
        title={formatDay(day, trip.startDate, currentDay)}
        trailing={itemCount && <Text variant="caption">{formatQuantity(itemCount, 'tip')}</Text>}
        role={selectedDay === undefined ? 'button' : 'radio'}
        checked={selectedDay === undefined ? undefined : day === selectedDay}
        onPress={() => onSelect(day)}
      />
    );
  }

  if (dayCount <= MAX_UNVIRTUALIZED_DAYS) return <View>{days.map(renderDay)}</View>;
  return (
    <FlatList
      data={days}
      keyExtractor={String}
      renderItem={({ item: day }) => renderDay(day)}
      windowSize={3}
      contentContainerStyle={styles.list}
    />
  );
}
