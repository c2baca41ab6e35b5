import { budgetBands, budgetLabels, type BudgetBand } from '@wayword/contract/fields';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { Chip } from '@/ui/chip';
import { ChipGroup } from '@/ui/chip-group';
import { Field } from '@/ui/field';

type FormBudgetFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, BudgetBand | null>;
  label: string;
};

/** Pressing the selected band again sets the field `name` to null. */
export function FormBudgetField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FormBudgetFieldProps<Values, Output>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Field label={label}>
      <ChipGroup label={label} role="radiogroup">
        {budgetBands.map((band) => (
          <Chip
            key={band}
            role="radio"
            label={budgetLabels[band]}
            selected={band === value}
            onPress={() => onChange(band === value ? null : band)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
