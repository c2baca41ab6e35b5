import { zodResolver } from '@hookform/resolvers/zod';
import { itemChangesSchema, type ItemChanges } from '@wayword/contract/trip-item';
import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { submitForm } from '@/components/form/submit-form';
import { FormError } from '@/ui/form-error';
import { memoWhileHidden } from '@/ui/overlay/memo-while-hidden';
import { Sheet } from '@/ui/sheet';
import { SubmitButton } from '@/ui/submit-button';
import { useGuardedClose } from '@/ui/use-discard-guard';

import { ItemFields, type ItemFieldsProps } from './item-fields';

type ItemFormSheetProps = Omit<ItemFieldsProps, 'control'> & {
  visible: boolean;
  title: string;
  submitLabel: string;
  /** Read each time the sheet opens. The form has a day field only when `day` is given. */
  initialValues: ItemChanges;
  onSubmit: (values: ItemChanges) => void;
  onClose: () => void;
};

export const ItemFormSheet = memoWhileHidden(function ItemFormSheet({
  visible,
  title,
  submitLabel,
  initialValues,
  onSubmit,
  onClose,
  ...fieldsProps
}: ItemFormSheetProps): ReactNode {
  const form = useForm<ItemChanges>({
    defaultValues: initialValues,
    resolver: zodResolver(itemChangesSchema),
  });
  const { control, formState, reset } = form;
  const requestClose = useGuardedClose(visible && formState.isDirty, onClose);

  const resetForm = useEffectEvent(() => reset(initialValues));
  useLayoutEffect(() => {
    if (visible) resetForm();
  }, [visible]);

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={requestClose}
      footer={
        <>
          <FormError control={control} />
          <SubmitButton
            control={control}
            label={submitLabel}
            onPress={() => submitForm(form, onSubmit)}
          />
        </>
      }
    >
      <ItemFields {...fieldsProps} control={control} />
    </Sheet>
  );
});
