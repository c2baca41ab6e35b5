import {
  budgetLabels,
  categoryLabels,
  type BudgetBand,
  type Category,
} from '@wayword/contract/fields';
import { categoryHueNames } from '@wayword/tokens';
import type { ReactNode } from 'react';

import { Chip } from '@/ui/chip';

import { categoryIcons, formatBudgetSymbol } from './post-labels';

type FactChipsProps = { category: Category | null; budgetBand: BudgetBand | null };

/** Static chips for a place's category and budget band, either of which may be absent. */
export function FactChips({ category, budgetBand }: FactChipsProps): ReactNode {
  return (
    <>
      {category && category !== 'other' && (
        <Chip
          label={categoryLabels[category]}
          hue={categoryHueNames[category]}
          icon={categoryIcons[category]}
        />
      )}
      {budgetBand && (
        <Chip label={`${formatBudgetSymbol(budgetBand)} ${budgetLabels[budgetBand]}`} />
      )}
    </>
  );
}
