import type { BudgetBand, Category } from '@wayword/contract/fields';
import type { PostType } from '@wayword/contract/post';
import { foldText } from '@wayword/contract/text-folding';

const MAX_RECENT_SEARCH_COUNT = 8;

export type SearchFilters = { type?: PostType; category?: Category; budget: BudgetBand[] };

export const emptyFilters: SearchFilters = { budget: [] };

export function hasActiveFilter({ type, category, budget }: SearchFilters): boolean {
  return type !== undefined || category !== undefined || budget.length > 0;
}

export function toggleBudgetBand(bands: BudgetBand[], band: BudgetBand): BudgetBand[] {
  return bands.includes(band) ? bands.filter((other) => other !== band) : [...bands, band].sort();
}

/** Puts `text` first, and drops an earlier search that differs only in case or accents. */
export function addRecentSearch(searches: string[], text: string): string[] {
  const otherSearches = searches.filter((search) => foldText(search) !== foldText(text));
  return [text, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}
