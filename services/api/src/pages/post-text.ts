import { getCountryName } from '@wayword/contract/country';
import { formatDateRange, formatMonth } from '@wayword/contract/date-format';
import { budgetLabels, type Category } from '@wayword/contract/fields';
import type { Post } from '@wayword/contract/post';

const askCategoryLabels: Record<Category, string> = {
  food: 'Food',
  drink: 'Drinks',
  stay: 'Stays',
  sight: 'Sights',
  activity: 'Activities',
  shopping: 'Shopping',
  other: 'Anything else',
};

/** "3–7 May · Moderate budget · Food, Sights", with the month alone if `ask` has no exact dates. */
export function formatAskSummary(ask: Post): string {
  const dates = formatDateRange(ask.travelFrom ?? null, ask.travelTo ?? null);
  const month = ask.travelMonth && formatMonth(ask.travelMonth);
  const budget = ask.budgetBand && `${budgetLabels[ask.budgetBand]} budget`;
  const categories = ask.categories?.map((category) => askCategoryLabels[category]).join(', ');
  return [dates ?? month, budget, categories].filter(Boolean).join(' · ');
}

/** "Lisbon, Portugal", or "Portugal" if the destination is the whole country. */
export function formatLocation({ city, country }: Post): string {
  const countryName = country && getCountryName(country);
  return countryName && countryName !== city ? `${city}, ${countryName}` : city;
}
