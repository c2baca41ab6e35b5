import { formatDateRange } from '@wayword/contract/date-format';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';

import { createLazyComponent } from '@/ui/lazy-component';
import { PickerField } from '@/ui/picker-field';
import { Sheet } from '@/ui/sheet';

import type { DateRange } from './date-range-picker';

const DateRangePicker = createLazyComponent(
  async () => (await import('./date-range-picker')).DateRangePicker,
  'The calendar didn’t load. Check your connection.',
);

type DateRangeFieldProps = {
  label: string;
  value: DateRange;
  onChange: (range: DateRange) => void;
  hint?: string;
  error?: string;
};

export function DateRangeField({ value, onChange, ...fieldProps }: DateRangeFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmRange(range: DateRange): void {
    setIsPickerOpen(false);
    onChange(range);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={CalendarIcon}
        placeholder="Add dates"
        value={formatDateRange(value.startDate, value.endDate)}
        onPress={() => setIsPickerOpen(true)}
        onClear={() => onChange({ startDate: null, endDate: null })}
      />
      <Sheet
        tall
        title="Choose dates"
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      >
        <DateRangePicker initialRange={value} onConfirm={confirmRange} />
      </Sheet>
    </>
  );
}
