import { countLimits, textLimits } from '@wayword/contract/limits';
import type { ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';

import { CategoryChips } from '@/components/category-chips';
import { FormBudgetField } from '@/components/form/form-budget-field';
import { FormPlaceField } from '@/components/form/form-place-field';
import { FormVisibilityField } from '@/components/form/form-visibility-field';
import { PinField } from '@/components/map/pin-field';
import { PhotoListField } from '@/components/photos/photo-list-field';
import { FormTextField } from '@/ui/form-text-field';

import type { TipFields, TipFormValues } from './tip-form-values';

type TipFormFieldsProps = { control: Control<TipFormValues, unknown, TipFields> };

export function TipFormFields({ control }: TipFormFieldsProps): ReactNode {
  const place = useWatch({ control, name: 'place' });
  return (
    <>
      <FormTextField
        control={control}
        name="placeName"
        label="Place name"
        placeholder="The café, the beach, the viewpoint"
        autoCapitalize="words"
      />
      <FormPlaceField control={control} name="place" label="City" />
      <FormTextField
        control={control}
        name="body"
        label="Your tip"
        hideLabel
        placeholder="Why go, when, and what shouldn’t they miss?"
        variant="note"
        multiline
        limit={textLimits.postBody}
      />
      <Controller
        control={control}
        name="photos"
        render={({ field }) => (
          <PhotoListField
            label="Photos (optional)"
            photos={field.value}
            maxCount={countLimits.postPhotos}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <CategoryChips
            label="Category"
            role="radio"
            selected={field.value ? [field.value] : []}
            onToggle={field.onChange}
          />
        )}
      />
      <FormBudgetField control={control} name="budgetBand" label="Budget (optional)" />
      <Controller
        control={control}
        name="pin"
        render={({ field }) => (
          <PinField value={field.value} onChange={field.onChange} place={place} />
        )}
      />
      <FormTextField
        control={control}
        name="title"
        label="Headline (optional)"
        hint="Shown on the card in place of the name."
      />
      <FormVisibilityField control={control} name="visibility" />
    </>
  );
}
