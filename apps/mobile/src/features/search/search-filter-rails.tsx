import { budgetBands, budgetLabels } from '@wayword/contract/fields';
import { postTypeLabels, postTypes } from '@wayword/contract/post';
import type { ReactNode } from 'react';

import { CategoryChipList } from '@/components/category-chips';
import { formatBudgetSymbol } from '@/components/post/post-labels';
import { Chip } from '@/ui/chip';
import { ChipRail } from '@/ui/chip-group';

import { toggleBudgetBand, type SearchFilters } from './search-criteria';

type SearchFilterRailsProps = {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
};

export function SearchFilterRails({ filters, onChange }: SearchFilterRailsProps): ReactNode {
  return (
    <>
      <ChipRail label="Type and budget">
        {postTypes.map((type) => (
          <Chip
            key={type}
            label={postTypeLabels[type]}
            selected={type === filters.type}
            onPress={() => onChange({ ...filters, type: type === filters.type ? undefined : type })}
          />
        ))}
        {budgetBands.map((band) => (
          <Chip
            key={band}
            label={formatBudgetSymbol(band)}
            accessibilityLabel={budgetLabels[band]}
            selected={filters.budget.includes(band)}
            onPress={() => onChange({ ...filters, budget: toggleBudgetBand(filters.budget, band) })}
          />
        ))}
      </ChipRail>
      <ChipRail label="Category">
        <CategoryChipList
          selected={filters.category ? [filters.category] : []}
          onToggle={(category) =>
            onChange({ ...filters, category: category === filters.category ? undefined : category })
          }
        />
      </ChipRail>
    </>
  );
}
