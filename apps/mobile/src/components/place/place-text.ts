import {
  findCountryByName,
  getCountriesByNameKey,
  getCountryName,
  type Country,
} from '@wayword/contract/country';
import { createNameKey } from '@wayword/contract/text-folding';

export type Place = { city: string; country: string | null };

/** Reads "Lisbon, Portugal" as a city and its country, and "Japan" as a place in Japan. */
export function parsePlaceText(text: string): Place {
  const [, city = '', countryName = ''] = /^(.*\S)\s*[,，、،](.+)$/.exec(text) ?? [];
  const country = findCountryByName(countryName);
  if (country) return { city, country: country.code };
  return { city: text, country: findCountryByName(text)?.code ?? null };
}

/** Returns the countries with a name that contains `query`: prefix matches first, then A to Z. */
export function searchCountries(query: string): Country[] {
  const queryKey = createNameKey(query);
  // On Android, `localeCompare` would construct a collator for every comparison.
  const collator = new Intl.Collator('en');
  const entries = [...getCountriesByNameKey()];

  function listMatches(isMatch: (key: string) => boolean): Country[] {
    return entries
      .filter(([key]) => isMatch(key))
      .map(([, country]) => country)
      .sort((left, right) => collator.compare(left.name, right.name));
  }

  const prefixMatches = listMatches((key) => key.startsWith(queryKey));
  const innerMatches = listMatches((key) => key.indexOf(queryKey) > 0);
  return [...new Set([...prefixMatches, ...innerMatches])];
}

/** "Lisbon, Portugal", or "Singapore" where the city and the country share a name. */
export function formatPlace({ city, country }: Place): string {
  const countryName = country === null ? city : getCountryName(country);
  return createNameKey(countryName) === createNameKey(city) ? city : `${city}, ${countryName}`;
}
