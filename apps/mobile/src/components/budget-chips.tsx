import { budgetBands, budgetLabels, type BudgetBand } from '@wayword/contract/fields';
import type { ReactNode } from 'react';

import { Chip } from '@/ui/chip';
import { ChipGroup } from '@/ui/chip-group';
import { Field } from '@/ui/field';

type BudgetChipsProps = {
  label: string;
  value: BudgetBand | null;
  /** Receives null when the selected band is pressed again. */
  onChange: (band: BudgetBand | null) => void;
};

export function BudgetChips({ label, value, onChange }: BudgetChipsProps): ReactNode {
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
