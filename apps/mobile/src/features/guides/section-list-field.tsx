import { countLimits } from '@wayword/contract/limits';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';

import { useAdapters } from '@/lib/runtime/runtime-context';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Field } from '@/ui/field';
import { useToast } from '@/ui/toast';

import { createEmptySection, type GuideForm } from './guide-form-values';
import { SectionFields } from './section-fields';

export function SectionListField({ form }: { form: GuideForm }): ReactNode {
  const { control } = form;
  const { createId } = useAdapters();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const {
    fields: rows,
    append,
    insert,
    move,
    remove,
  } = useFieldArray({ control, name: 'sections' });
  const { errors } = useFormState({ control, name: 'sections' });
  const isFull = rows.length >= countLimits.guideSections;

  async function removeSection(index: number): Promise<void> {
    const section = form.getValues(`sections.${index}`);
    if (section.photos.length === 0) {
      remove(index);
      showToast('Section removed', {
        label: 'Undo',
        onPress: () => insert(index, section, { shouldFocus: false }),
      });
      return;
    }
    // The server deletes the photos at the next autosave, so Undo could not restore them.
    const isConfirmed = await requestConfirmation({
      title: 'Delete this section?',
      message: 'Its text and photos go with it.',
      confirmLabel: 'Delete section',
      destructive: true,
    });
    if (isConfirmed) remove(index);
  }

  return (
    <>
      {rows.map((row, index) => (
        <SectionFields
          key={row.id}
          form={form}
          index={index}
          isLast={index === rows.length - 1}
          onMove={(targetIndex) => move(index, targetIndex)}
          onRemove={() => removeSection(index)}
        />
      ))}
      <Field
        error={errors.sections?.message ?? errors.sections?.root?.message}
        hint={
          isFull ? `A guide can have at most ${countLimits.guideSections} sections.` : undefined
        }
      >
        <Button
          label="Add a section"
          icon={Plus}
          variant="tonal"
          disabled={isFull}
          onPress={() => append(createEmptySection(createId()))}
        />
      </Field>
    </>
  );
}
