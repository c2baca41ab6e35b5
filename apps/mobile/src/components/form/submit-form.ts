import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { describeError } from '@/lib/api/api-error';

/** Validates `form` and passes its output to `save`. An error from `save` becomes `errors.root`. */
export async function submitForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (output: Output) => void | Promise<void>,
): Promise<void> {
  await form.handleSubmit(async (output) => {
    try {
      await save(output);
    } catch (error) {
      form.setError('root', { message: describeError(error) });
    }
  })();
}
