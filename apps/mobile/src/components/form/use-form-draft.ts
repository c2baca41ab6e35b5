import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { diffFields, hasFields } from '@/lib/changed-fields';
import { useDraft } from '@/lib/preferences/use-draft';

import { submitForm } from './submit-form';
import { subscribeToEdits } from './subscribe-to-edits';

type StoredDraft<Values> = { baseValues: Values; values: Values };

type FormDraft<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  /** The form's values before the user's first edit, which may date from an earlier visit. */
  baseValues: Values;
  /** True while the form holds values from an earlier visit. */
  isRestored: boolean;
  discardDraft: () => void;
  /** `submitForm`, which also clears the draft once `save` has returned. */
  submitDraft: (save: (output: Output) => void) => Promise<void>;
};

/**
 * A form that follows `initialValues` until the first edit. From then on its values are stored
 * under `key` on every change, until they are submitted.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  key: string,
  schema: z.ZodType<Output, Values>,
  initialValues: Values,
): FormDraft<Values, Output> {
  const { initialDraft, saveDraft, clearDraft } = useDraft<StoredDraft<Values>>(key);
  const [isRestored, setIsRestored] = useState(initialDraft !== undefined);
  const [draftBaseValues, setDraftBaseValues] = useState(initialDraft?.baseValues);
  const isEdited = draftBaseValues !== undefined;
  const baseValues = draftBaseValues ?? initialValues;
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: (initialDraft?.values ?? initialValues) as DefaultValues<Values>,
    values: isEdited ? undefined : initialValues,
  });

  const storeEdit = useEffectEvent((values: Values) => {
    const isReset = !isEdited && !hasFields(diffFields(initialValues, values));
    if (isReset) return;
    setDraftBaseValues(baseValues);
    saveDraft({ baseValues, values });
  });
  useEffect(() => subscribeToEdits(form, (values) => storeEdit(values)), [form]);

  function discardDraft(): void {
    form.reset(initialValues);
    clearDraft();
    setDraftBaseValues(undefined);
    setIsRestored(false);
  }

  function submitDraft(save: (output: Output) => void): Promise<void> {
    return submitForm(form, (output) => {
      save(output);
      clearDraft();
    });
  }

  return { form, baseValues, isRestored, discardDraft, submitDraft };
}
