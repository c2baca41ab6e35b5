import type { ReactNode } from 'react';
import {
  get,
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { PlaceField } from '../place/place-field';
import type { Place } from '../place/place-text';

type FormPlaceFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Place>;
  label: string;
  isCountryOptional?: boolean;
};

/** A `PlaceField` bound to the react-hook-form field `name`. */
export function FormPlaceField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormPlaceFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <PlaceField
      {...fieldProps}
      ref={ref}
      value={value}
      onChange={onChange}
      error={get(error, 'city.message')}
      countryError={get(error, 'country.message')}
    />
  );
}
