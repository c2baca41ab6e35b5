import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Button, type ButtonProps } from './button';

type SubmitButtonProps<Values extends FieldValues, Output> = Omit<ButtonProps, 'loading'> & {
  control: Control<Values, unknown, Output>;
};

/** After a press, ignores further ones until the submit fails or the form is reset. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  ...buttonProps
}: SubmitButtonProps<Values, Output>): ReactNode {
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  return <Button {...buttonProps} loading={isSubmitting || isSubmitSuccessful} />;
}
