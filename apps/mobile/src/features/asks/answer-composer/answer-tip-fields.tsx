import { countLimits } from '@wayword/contract/limits';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FormTextField } from '@/ui/form-text-field';
import { IconButton } from '@/ui/icon-button';
import { SectionLabel } from '@/ui/section-label';

import { emptyTipValues, type AnswerFormOutput, type AnswerFormValues } from './answer-form-values';
import { useStyles } from './answer-tip-fields.styles';

type AnswerTipFieldsProps = { control: Control<AnswerFormValues, unknown, AnswerFormOutput> };

export function AnswerTipFields({ control }: AnswerTipFieldsProps): ReactNode {
  const styles = useStyles();
  const { fields, append, remove } = useFieldArray({ control, name: 'tips' });
  return (
    <>
      {fields.map((field, index) => (
        <Card key={field.id} role="group" aria-label={`Tip ${index + 1}`} style={styles.card}>
          <View style={styles.titleRow}>
            <SectionLabel>Tip {index + 1}</SectionLabel>
            {fields.length > 1 && (
              <IconButton
                icon={X}
                size="sm"
                color="textMuted"
                label={`Remove tip ${index + 1}`}
                onPress={() => remove(index)}
                style={styles.removeButton}
              />
            )}
          </View>
          <FormTextField
            control={control}
            name={`tips.${index}.placeName`}
            label="Place"
            autoCapitalize="words"
          />
          <FormTextField control={control} name={`tips.${index}.note`} label="Why go?" multiline />
          <FormTextField
            control={control}
            name={`tips.${index}.url`}
            label="Link (optional)"
            placeholder="example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
      ))}
      {fields.length < countLimits.answerTips && (
        <Button
          label="Add another tip"
          icon={Plus}
          variant="tonal"
          onPress={() => append(emptyTipValues)}
        />
      )}
    </>
  );
}
