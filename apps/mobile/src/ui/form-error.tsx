import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Notice } from './notice';

/** Shows the form's `root` error, which belongs to no single field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="error" message={message} /> : null;
}
