import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { describeError } from '@/lib/api/api-error';
import { useDraft } from '@/lib/preferences/use-draft';

import { subscribeToEdits } from './subscribe-to-edits';

export type FormDraft<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  /** True while the form holds values from an earlier visit. */
  isRestored: boolean;
  discardDraft: () => void;
  /** Validates, calls `save` and clears the draft. An error from `save` becomes `errors.root`. */
  submitDraft: (save: (output: Output) => void) => Promise<void>;
};

/** A form whose values are stored under `key` on every change, until they are submitted. */
export function useFormDraft<Values extends FieldValues, Output>(
  key: string,
  schema: z.ZodType<Output, Values>,
  initialValues: Values,
): FormDraft<Values, Output> {
  const { initialDraft, saveDraft, clearDraft } = useDraft<Values>(key);
  const [isRestored, setIsRestored] = useState(initialDraft !== undefined);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: (initialDraft ?? initialValues) as DefaultValues<Values>,
  });

  useEffect(() => subscribeToEdits(form, saveDraft), [form, saveDraft]);

  function discardDraft(): void {
    form.reset(initialValues);
    clearDraft();
    setIsRestored(false);
  }

  async function submitDraft(save: (output: Output) => void): Promise<void> {
    await form.handleSubmit((output) => {
      try {
        save(output);
        clearDraft();
      } catch (error) {
        form.setError('root', { message: describeError(error) });
      }
    })();
  }

  return { form, isRestored, discardDraft, submitDraft };
}
