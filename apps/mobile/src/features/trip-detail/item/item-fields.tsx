import { getCoordinates } from '@wayword/contract/coordinates';
import { textLimits } from '@wayword/contract/limits';
import type { ItemChanges, TripItem } from '@wayword/contract/trip-item';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { CategoryChips } from '@/components/category-chips';
import { PinField } from '@/components/map/pin-field';
import { formatDay, UNSCHEDULED_LABEL } from '@/components/trip/trip-days';
import { FormTextField } from '@/ui/form-text-field';
import { Notice } from '@/ui/notice';
import { PickerField } from '@/ui/picker-field';

import { DayPickerSheet } from '../plan/day-picker-sheet';
import type { Plan } from '../plan/use-plan';
import { useNearbyPins } from './use-nearby-pins';

export type ItemFieldsProps = {
  control: Control<ItemChanges>;
  plan: Plan;
  replacedText?: Pick<TripItem, 'replacedTitle' | 'replacedNote'>;
};

type ReplacedTextOfferProps = Pick<ItemFieldsProps, 'control'> & {
  name: 'title' | 'note';
  text?: string | null;
};

/** Offers back the text that another member's edit replaced. */
function ReplacedTextOffer({ control, name, text }: ReplacedTextOfferProps): ReactNode {
  const { field } = useController({ control, name });
  if (!text || text === field.value) return null;
  return (
    <Notice
      message={`Earlier ${name}: “${text}”`}
      action={{ label: `Restore ${name}`, onPress: () => field.onChange(text) }}
    />
  );
}

function DayField({ control, plan }: ItemFieldsProps): ReactNode {
  const { field } = useController({ control, name: 'day' });
  const [isPicking, setIsPicking] = useState(false);
  if (field.value === undefined) return null;
  return (
    <>
      <PickerField
        label="Day"
        icon={CalendarDays}
        value={
          field.value === null ? null : formatDay(field.value, plan.trip.startDate, plan.currentDay)
        }
        placeholder={UNSCHEDULED_LABEL}
        onPress={() => setIsPicking(true)}
      />
      <DayPickerSheet
        visible={isPicking}
        title="Choose a day"
        plan={plan}
        selectedDay={field.value}
        onSelect={field.onChange}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

export function ItemFields({ control, plan, replacedText }: ItemFieldsProps): ReactNode {
  const { field: category } = useController({ control, name: 'category' });
  const { field: lat } = useController({ control, name: 'lat' });
  const { field: lng } = useController({ control, name: 'lng' });
  const nearbyPins = useNearbyPins(plan.trip);

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="A place or a reminder"
        autoComplete="off"
        autoFocus={!replacedText}
      />
      <ReplacedTextOffer control={control} name="title" text={replacedText?.replacedTitle} />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        hint="Only this trip’s members see it."
        multiline
        limit={textLimits.itemNote}
      />
      <ReplacedTextOffer control={control} name="note" text={replacedText?.replacedNote} />
      <DayField control={control} plan={plan} />
      <CategoryChips
        label="Category (optional)"
        selected={category.value ? [category.value] : []}
        onToggle={(value) => category.onChange(value === category.value ? null : value)}
      />
      <PinField
        value={getCoordinates({ lat: lat.value, lng: lng.value })}
        nearbyPins={nearbyPins}
        onChange={(pin) => {
          lat.onChange(pin?.lat ?? null);
          lng.onChange(pin?.lng ?? null);
        }}
      />
    </>
  );
}
