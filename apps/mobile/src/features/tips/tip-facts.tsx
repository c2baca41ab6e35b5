import type { Post } from '@wayword/contract/post';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { FactChips } from '@/components/post/fact-chips';
import { Chip } from '@/ui/chip';
import { ChipGroup } from '@/ui/chip-group';

type TipFactsProps = { tip: Post };

/** Static chips for a post's category, budget and whether others can see it. */
export function TipFacts({ tip }: TipFactsProps): ReactNode {
  const { category, budgetBand } = tip;
  return (
    <ChipGroup label="About this tip">
      <FactChips category={category} budgetBand={budgetBand} />
      {tip.visibility === 'private' && <Chip label="Only you" icon={Lock} />}
    </ChipGroup>
  );
}
