import { prepareStatement, type PreparedStatement } from '../database';

/** A city in one country or in any, or a whole country. */
export type Place =
  { cityKey: string; country: string | null } | { cityKey: null; country: string };

/**
 * Prepares a statement once for cities and once for countries, because they use different indexes.
 * `buildSql` receives a condition on `city_key` and `country`, whose values are `$2` and `$3`.
 */
export function prepareForPlace(
  buildSql: (placeSql: string) => string,
): (place: Place) => PreparedStatement {
  const forCity = prepareStatement(buildSql('city_key = $2 AND coalesce(country = $3, true)'));
  const forCountry = prepareStatement(buildSql('$2::text IS NULL AND country = $3'));
  return (place) => (place.cityKey === null ? forCountry : forCity);
}
