import { textLimits } from '@wayword/contract/limits';
import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';

import { CategoryChips } from '@/components/category-chips';
import { DateRangeField } from '@/components/date-range/date-range-field';
import { FormBudgetField } from '@/components/form/form-budget-field';
import { FormPlaceField } from '@/components/form/form-place-field';
import { FormVisibilityField } from '@/components/form/form-visibility-field';
import { FormTextField } from '@/ui/form-text-field';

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
      <FormBudgetField control={control} name="budgetBand" label="Budget" />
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
      <FormVisibilityField
        control={control}
        name="visibility"
        label="Also post to the feed"
        descriptions={{
          public: 'The feed shows your month, never the days.',
          private: 'Only people with your link see it.',
        }}
      />
    </>
  );
}
