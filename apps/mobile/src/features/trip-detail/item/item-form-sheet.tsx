import { zodResolver } from '@hookform/resolvers/zod';
import { itemChangesSchema, type ItemChanges } from '@wayword/contract/trip-item';
import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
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

export function ItemFormSheet({
  visible,
  title,
  submitLabel,
  initialValues,
  onSubmit,
  onClose,
  ...fieldsProps
}: ItemFormSheetProps): ReactNode {
  const { control, formState, handleSubmit, reset } = useForm<ItemChanges>({
    defaultValues: initialValues,
    resolver: zodResolver(itemChangesSchema),
  });
  const requestClose = useGuardedClose(formState.isDirty, onClose);
  const submitForm = handleSubmit(onSubmit);

  const resetForm = useEffectEvent(() => reset(initialValues));
  useLayoutEffect(() => {
    if (visible) resetForm();
  }, [visible]);

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={requestClose}
      footer={<Button label={submitLabel} onPress={() => submitForm()} />}
    >
      <ItemFields {...fieldsProps} control={control} />
    </Sheet>
  );
}
