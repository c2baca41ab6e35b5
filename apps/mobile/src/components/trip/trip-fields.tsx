import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { SwitchRow } from '@/ui/switch-row';
import { TextField } from '@/ui/text-field';

import { DateRangeField } from '../date-range/date-range-field';
import { PlaceField } from '../place/place-field';
import type { TripForm } from './use-trip-form';

type TripFieldsProps = {
  control: TripForm['control'];
  /** Shown below the dates. */
  datesNotice?: ReactNode;
};

export function TripFields({ control, datesNotice }: TripFieldsProps): ReactNode {
  const destination = useController({ control, name: 'destination' });
  const country = useController({ control, name: 'country' });
  const title = useController({ control, name: 'title' });
  const startDate = useController({ control, name: 'startDate' });
  const endDate = useController({ control, name: 'endDate' });
  const bucketList = useController({ control, name: 'bucketList' });
  // An empty title takes the destination's text, and with it the destination's errors.
  const hasOwnTitle = title.field.value.trim() !== '';

  return (
    <>
      <PlaceField
        isCountryOptional
        label="Destination"
        placeholder="City, region or country"
        value={{ city: destination.field.value, country: country.field.value }}
        error={destination.fieldState.error?.message}
        countryError={country.fieldState.error?.message}
        onChange={(place) => {
          destination.field.onChange(place.city);
          country.field.onChange(place.country);
        }}
      />
      <DateRangeField
        label="Dates (optional)"
        value={{ startDate: startDate.field.value, endDate: endDate.field.value }}
        error={(endDate.fieldState.error ?? startDate.fieldState.error)?.message}
        onChange={(range) => {
          startDate.field.onChange(range.startDate);
          endDate.field.onChange(range.endDate);
        }}
      />
      {datesNotice}
      <TextField
        label="Title (optional)"
        placeholder={destination.field.value.trim() || 'Name your trip'}
        autoComplete="off"
        value={title.field.value}
        error={hasOwnTitle ? title.fieldState.error?.message : undefined}
        onChangeText={title.field.onChange}
      />
      <SwitchRow
        label="Bucket list"
        description="Somewhere you’d love to go one day."
        value={bucketList.field.value}
        onValueChange={bucketList.field.onChange}
      />
    </>
  );
}
