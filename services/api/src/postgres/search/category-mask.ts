import { categories, type Category } from '@wayword/contract/fields';

/** These values are stored in listings.category_mask: add new ones, and change none. */
const categoryBits: Record<Category, number> = {
  food: 1,
  drink: 2,
  stay: 4,
  sight: 8,
  activity: 16,
  shopping: 32,
  other: 64,
};

export function createCategoryMask(selectedCategories: readonly Category[]): number {
  return selectedCategories.reduce((mask, category) => mask | categoryBits[category], 0);
}

/** The mask that an optional filter accepts: every category when `category` is absent. */
export function createFilterMask(category: Category | undefined): number {
  return createCategoryMask(category ? [category] : categories);
}
