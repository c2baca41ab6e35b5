import englishNames from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import * as z from 'zod';

import { createNameKey } from './text-folding';

export type Country = { code: string; name: string; aliases: string[] };

/** Common names for countries whose first ISO name is the formal one. */
const COMMON_NAMES: Record<string, string> = {
  CI: 'Côte d’Ivoire',
  CN: 'China',
  CZ: 'Czechia',
  FM: 'Micronesia',
  GM: 'Gambia',
  IR: 'Iran',
  LA: 'Laos',
  MD: 'Moldova',
  MK: 'North Macedonia',
  PS: 'Palestine',
  RU: 'Russia',
  SY: 'Syria',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
  VA: 'Vatican City',
  VG: 'British Virgin Islands',
  VI: 'U.S. Virgin Islands',
};

export const countries: Country[] = Object.entries(englishNames.countries).map(([code, names]) => {
  const aliases = [names].flat();
  return { code, name: COMMON_NAMES[code] ?? aliases[0] ?? code, aliases };
});

const countriesByCode = new Map(countries.map((country) => [country.code, country]));

export function getCountryName(code: string): string {
  return countriesByCode.get(code)?.name ?? code;
}

let countriesByNameKey: Map<string, Country> | undefined;

/** Every name of every country, by `createNameKey`. It is built on first use, not at app start. */
export function getCountriesByNameKey(): ReadonlyMap<string, Country> {
  countriesByNameKey ??= new Map(
    countries.flatMap((country) =>
      [country.name, ...country.aliases].map((name) => [createNameKey(name), country] as const),
    ),
  );
  return countriesByNameKey;
}

/** Finds a country by any of its names, ignoring case, accents and punctuation. */
export function findCountryByName(name: string): Country | undefined {
  return getCountriesByNameKey().get(createNameKey(name));
}

export const countryCodeSchema = z
  .string('Choose a country.')
  .trim()
  .toUpperCase()
  .refine((code) => countriesByCode.has(code), 'Choose a country.')
  .meta({ description: 'ISO 3166-1 alpha-2 code, or XK.' });
