import { budgetLabels, categoryLabels } from '@wayword/contract/fields';
import type { Post } from '@wayword/contract/post';
import { categoryHueNames } from '@wayword/tokens';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { categoryIcons, formatBudgetSymbol } from '@/components/post-labels';
import { Chip } from '@/ui/chip';
import { ChipGroup } from '@/ui/chip-group';

type TipFactsProps = { tip: Post };

/** Static chips for a post's category, budget and whether others can see it. */
export function TipFacts({ tip }: TipFactsProps): ReactNode {
  const { category, budgetBand } = tip;
  return (
    <ChipGroup label="About this tip">
      {category !== 'other' && (
        <Chip
          label={categoryLabels[category]}
          hue={categoryHueNames[category]}
          icon={categoryIcons[category]}
        />
      )}
      {budgetBand && (
        <Chip label={`${formatBudgetSymbol(budgetBand)} ${budgetLabels[budgetBand]}`} />
      )}
      {tip.visibility === 'private' && <Chip label="Only you" icon={Lock} />}
    </ChipGroup>
  );
}
