import { countDays, toCalendarDate, type CalendarDate } from '@wayword/contract/calendar-date';
import { formatDate, formatDateRange, formatMonth } from '@wayword/contract/date-format';
import { formatQuantity } from '@wayword/contract/text';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

import { useStyles } from './date-range-picker.styles';

export type DateRange = { startDate: CalendarDate | null; endDate: CalendarDate | null };

// The calendar works in local time. Both conversions stay in it, so no zone can shift the day.
function toLocalDate(date: CalendarDate | null): Date | undefined {
  return date === null ? undefined : parseISO(date);
}

function describeSelection({ startDate, endDate }: DateRange): string {
  if (startDate === null) return 'Tap your first day.';
  if (endDate === null) return `From ${formatDate(startDate)}. Now tap your last day.`;
  return `${formatDateRange(startDate, endDate)} · ${formatQuantity(countDays(startDate, endDate), 'day')}`;
}

type DateRangePickerProps = { initialRange: DateRange; onConfirm: (range: DateRange) => void };

/** Confirming with only a first day gives a range of that one day. */
export function DateRangePicker({ initialRange, onConfirm }: DateRangePickerProps): ReactNode {
  const styles = useStyles();
  const [range, setRange] = useState(initialRange);

  return (
    <>
      <Calendar
        mode="range"
        locale="en-GB"
        startWeekOnMonday
        startDate={toLocalDate(range.startDate)}
        endDate={toLocalDate(range.endDate)}
        onChange={({ startDate, endDate }) =>
          setRange({
            startDate: startDate ? toCalendarDate(startDate) : null,
            endDate: endDate ? toCalendarDate(endDate) : null,
          })
        }
        // The library names each day by its number alone; this completes it for screen readers.
        dayContent={({ date, selected }) => (
          <Text numberOfLines={1} style={styles.screenReaderText}>
            {`${formatMonth(toCalendarDate(date))}${selected ? ', selected' : ''}`}
          </Text>
        )}
      />
      <View style={styles.footer}>
        <Text variant="label" align="center" aria-live="polite">
          {describeSelection(range)}
        </Text>
        <Button
          label="Done"
          onPress={() => onConfirm({ ...range, endDate: range.endDate ?? range.startDate })}
        />
      </View>
    </>
  );
}
