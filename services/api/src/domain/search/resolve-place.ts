import { getCountriesByNameKey } from '@wayword/contract/country';

import type { Queryable } from '../../postgres/database';
import {
  findCitiesByKeys,
  findCitiesByPrefix,
  findSimilarCities,
  type CityRow,
} from '../../postgres/search/cities';
import type { Place } from '../../postgres/search/place';
import { findClosestName, isCorrectable } from '../../postgres/search/spelling';
import { listPlaceInterpretations } from './parse-place';

interface ResolvedPlace {
  place: Place;
  /** Set when the typed name was completed or corrected. */
  correctedName?: string;
}

function selectCity(cities: CityRow[], country: string | null): ResolvedPlace | undefined {
  const city = cities.find((row) => country === null || row.country === country);
  return city && { place: { cityKey: city.cityKey, country }, correctedName: city.city };
}

function selectCountry(nameKey: string | undefined): ResolvedPlace | undefined {
  const country = getCountriesByNameKey().get(nameKey ?? '');
  return (
    country && { place: { cityKey: null, country: country.code }, correctedName: country.name }
  );
}

/** Completes `nameKey` or else corrects its spelling, to a city before a country. */
async function findApproximatePlace(
  database: Queryable,
  viewerId: string,
  nameKey: string,
  country: string | null,
): Promise<ResolvedPlace | undefined> {
  const countryKeys = country === null ? [...getCountriesByNameKey().keys()] : [];
  const completion =
    selectCity(await findCitiesByPrefix(database, viewerId, nameKey), country) ??
    selectCountry(countryKeys.find((key) => key.startsWith(nameKey)));
  if (completion || !isCorrectable(nameKey)) return completion;
  return (
    selectCity(await findSimilarCities(database, viewerId, nameKey), country) ??
    selectCountry(await findClosestName(database, nameKey, countryKeys))
  );
}

/** Finds the place that `text` names. A city counts only if the viewer can see a post in it. */
export async function resolvePlace(
  database: Queryable,
  viewerId: string,
  text: string,
): Promise<ResolvedPlace | undefined> {
  const interpretations = listPlaceInterpretations(text);
  const cities = await findCitiesByKeys(
    database,
    viewerId,
    interpretations.flatMap(({ cityKey }) => cityKey ?? []),
  );
  const place = interpretations.find(
    ({ cityKey, country }) =>
      cityKey === null ||
      selectCity(
        cities.filter((city) => city.cityKey === cityKey),
        country,
      ),
  );
  if (place) return { place };
  const leastSpecific = interpretations.at(-1);
  return leastSpecific?.cityKey
    ? findApproximatePlace(database, viewerId, leastSpecific.cityKey, leastSpecific.country)
    : undefined;
}
