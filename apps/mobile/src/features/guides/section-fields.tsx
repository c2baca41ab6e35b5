import { countLimits, textLimits } from '@wayword/contract/limits';
import { getPostHeading, type Post } from '@wayword/contract/post';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { PhotoListField } from '@/components/photos/photo-list-field';
import { Card } from '@/ui/card';
import { FormTextField } from '@/ui/form-text-field';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';

import type { GuideForm } from './guide-form-values';
import { LinkedTipField } from './linked-tip-field';
import { useStyles } from './section-fields.styles';

type SectionFieldsProps = {
  form: GuideForm;
  index: number;
  isLast: boolean;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
};

export function SectionFields({
  form,
  index,
  isLast,
  onMove,
  onRemove,
}: SectionFieldsProps): ReactNode {
  const styles = useStyles();
  const { control } = form;
  const label = `Section ${index + 1}`;

  function fillEmptyHeading(tip: Post): void {
    if (form.getValues(`sections.${index}.heading`).trim() !== '') return;
    form.setValue(`sections.${index}.heading`, getPostHeading(tip));
  }

  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <View style={styles.toolbar}>
        <Text variant="overline" style={styles.label}>
          {label}
        </Text>
        {index > 0 && (
          <IconButton icon={ArrowUp} size="sm" label="Move up" onPress={() => onMove(index - 1)} />
        )}
        {!isLast && (
          <IconButton
            icon={ArrowDown}
            size="sm"
            label="Move down"
            onPress={() => onMove(index + 1)}
          />
        )}
        <IconButton icon={Trash} size="sm" label="Remove section" onPress={onRemove} />
      </View>
      <FormTextField control={control} name={`sections.${index}.heading`} label="Heading" />
      <FormTextField
        control={control}
        name={`sections.${index}.body`}
        label="Text"
        multiline
        limit={textLimits.sectionBody}
      />
      <Controller
        control={control}
        name={`sections.${index}.photos`}
        render={({ field }) => (
          <PhotoListField
            photos={field.value}
            maxCount={countLimits.sectionPhotos}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name={`sections.${index}.tip`}
        render={({ field }) => (
          <LinkedTipField
            tip={field.value}
            onChange={(tip) => {
              field.onChange(tip);
              if (tip) fillEmptyHeading(tip);
            }}
          />
        )}
      />
    </Card>
  );
}
