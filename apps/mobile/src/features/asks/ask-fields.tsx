import { textLimits } from '@wayword/contract/limits';
import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';

import { BudgetChips } from '@/components/budget-chips';
import { CategoryChips } from '@/components/category-chips';
import { DateRangeField } from '@/components/date-range-field';
import { FormPlaceField } from '@/components/form-place-field';
import { FormTextField } from '@/ui/form-text-field';
import { SwitchRow } from '@/ui/switch-row';

import type { AskFormOutput, AskFormValues } from './ask-form-values';

type AskFieldsProps = {
  control: Control<AskFormValues, unknown, AskFormOutput>;
  autoFocusQuestion: boolean;
};

export function AskFields({ control, autoFocusQuestion }: AskFieldsProps): ReactNode {
  return (
    <>
      <FormPlaceField control={control} name="place" label="Destination" />
      <FormTextField
        control={control}
        name="body"
        label="Your question"
        hideLabel
        placeholder="Who’s going, what do you love, and what would you like to know?"
        variant="airmail"
        multiline
        limit={textLimits.question}
        autoFocus={autoFocusQuestion}
      />
      <Controller
        control={control}
        name="dates"
        render={({ field, fieldState }) => (
          <DateRangeField
            label="Dates (optional)"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="budgetBand"
        render={({ field }) => (
          <BudgetChips label="Budget" value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="categories"
        render={({ field: { value, onChange } }) => (
          <CategoryChips
            label="Looking for"
            selected={value}
            onToggle={(category) =>
              onChange(
                value.includes(category)
                  ? value.filter((other) => other !== category)
                  : [...value, category],
              )
            }
          />
        )}
      />
      <Controller
        control={control}
        name="visibility"
        render={({ field }) => (
          <SwitchRow
            label="Also post to the feed"
            description={
              field.value === 'public'
                ? 'The feed shows your month, never the days.'
                : 'Only people with your link see it.'
            }
            value={field.value === 'public'}
            onValueChange={(isPublic) => field.onChange(isPublic ? 'public' : 'private')}
          />
        )}
      />
    </>
  );
}
