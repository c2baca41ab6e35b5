import {
  countries,
  findCountryByName,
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
  return countries
    .map((country) => ({ country, keys: [country.name, ...country.aliases].map(createNameKey) }))
    .filter(({ keys }) => keys.some((key) => key.includes(queryKey)))
    .map(({ country, keys }) => ({
      country,
      rank: keys.some((key) => key.startsWith(queryKey)) ? 0 : 1,
    }))
    .sort(
      (left, right) =>
        left.rank - right.rank || left.country.name.localeCompare(right.country.name),
    )
    .map(({ country }) => country);
}

/** "Lisbon, Portugal", or "Singapore" where the city and the country share a name. */
export function formatPlace({ city, country }: Place): string {
  const countryName = country === null ? city : getCountryName(country);
  return createNameKey(countryName) === createNameKey(city) ? city : `${city}, ${countryName}`;
}
