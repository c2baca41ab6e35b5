import type { FieldValues, UseFormReturn } from 'react-hook-form';

/**
 * Calls `onEdit` whenever the form's values change, and returns the unsubscribe function.
 * react-hook-form also notifies when a field array mounts, which is not an edit.
 */
export function subscribeToEdits<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onEdit: (values: Values) => void,
): () => void {
  let previousJson = JSON.stringify(form.getValues());
  return form.subscribe({
    formState: { values: true },
    callback: ({ values }) => {
      const json = JSON.stringify(values);
      if (json === previousJson) return;
      previousJson = json;
      onEdit(values);
    },
  });
}
