import { categories, categoryLabels, type Category } from '@wayword/contract/fields';
import { categoryHueNames } from '@wayword/tokens';
import type { ReactNode } from 'react';

import { Chip } from '@/ui/chip';
import { ChipGroup } from '@/ui/chip-group';
import { Field } from '@/ui/field';

type CategoryChipListProps = {
  selected: readonly Category[];
  onToggle: (category: Category) => void;
  role?: 'checkbox' | 'radio';
};

/** One chip per category, for a `ChipGroup` or a `ChipRail`. */
export function CategoryChipList({ selected, onToggle, role }: CategoryChipListProps): ReactNode {
  return categories.map((category) => (
    <Chip
      key={category}
      label={categoryLabels[category]}
      hue={categoryHueNames[category]}
      role={role}
      selected={selected.includes(category)}
      onPress={() => onToggle(category)}
    />
  ));
}

type CategoryChipsProps = CategoryChipListProps & { label: string; error?: string };

export function CategoryChips({ label, error, ...listProps }: CategoryChipsProps): ReactNode {
  return (
    <Field label={label} error={error}>
      <ChipGroup label={label} role={listProps.role === 'radio' ? 'radiogroup' : 'group'}>
        <CategoryChipList {...listProps} />
      </ChipGroup>
    </Field>
  );
}
