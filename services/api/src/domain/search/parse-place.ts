import { countryCodeSchema, findCountryByName } from '@wayword/contract/country';
import { createNameKey } from '@wayword/contract/text-folding';

import type { Place } from '../../postgres/search/place';

const MAX_COUNTRY_NAME_WORDS = 4;

/** "Japan" in Japan is the whole country: an ask stores a country's name as its city. */
function createPlace(name: string, country: string | null): Place {
  const namedCountry = findCountryByName(name)?.code;
  return namedCountry !== undefined && (country === null || country === namedCountry)
    ? { cityKey: null, country: namedCountry }
    : { cityKey: createNameKey(name), country };
}

/** Reads "Lisbon, Portugal", "Lisbon, PT" and "Portland, Oregon". */
function parseCommaSeparatedPlace(text: string): Place[] {
  const name = text.slice(0, text.lastIndexOf(','));
  const firstName = text.slice(0, text.indexOf(','));
  const suffix = text.slice(name.length + 1);
  const namedCountry = findCountryByName(suffix)?.code;
  if (namedCountry) return [createPlace(name, namedCountry), createPlace(firstName, namedCountry)];
  // Two letters may also be a state, as in "San Francisco, CA".
  const countryCode = countryCodeSchema.safeParse(suffix).data;
  return [...(countryCode ? [createPlace(name, countryCode)] : []), createPlace(firstName, null)];
}

/** Reads "Lisbon Portugal". */
function parseSpaceSeparatedPlace(text: string): Place[] {
  const words = text.split(/\s+/);
  for (
    let index = Math.max(1, words.length - MAX_COUNTRY_NAME_WORDS);
    index < words.length;
    index++
  ) {
    const country = findCountryByName(words.slice(index).join(' '));
    if (country) return [createPlace(words.slice(0, index).join(' '), country.code)];
  }
  return [];
}

/** The places that typed `text` could name, the most literal first. */
export function listPlaceInterpretations(text: string): Place[] {
  const country = findCountryByName(text);
  const wholeName: Place = { cityKey: createNameKey(text), country: null };
  if (country) return [{ cityKey: null, country: country.code }, wholeName];
  return [
    wholeName,
    ...(text.includes(',') ? parseCommaSeparatedPlace(text) : parseSpaceSeparatedPlace(text)),
  ];
}

/** The place of a trip. What follows a comma in `destination` only qualifies the name before it. */
export function parseDestination(destination: string, country: string | null): Place {
  const [name = '', ...qualifiers] = destination.split(',');
  return createPlace(name, country ?? findCountryByName(qualifiers.at(-1) ?? '')?.code ?? null);
}
