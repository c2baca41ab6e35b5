import type { City } from '@wayword/contract/discovery';

import { prepareStatement, type PreparedStatement, type Queryable } from '../database';
import { buildBlockedIdsSql } from '../visibility';
import { buildPrefixSql } from './lexemes';
import { buildSimilarRowsSql, listSpellingValues } from './spelling';

export interface CityRow extends City {
  cityKey: string;
}

/**
 * Selects the closest and most used cities of `rowsSql`, which yields rows of `cities` with a
 * `distance`. Each appears under its most used spelling. Posts by people in a block with the viewer
 * `$1` add neither a city, a spelling nor a count.
 */
function prepareCityQuery(rowsSql: string): PreparedStatement {
  return prepareStatement(`
    WITH hidden AS MATERIALIZED (
      SELECT city_key, country, city, sum(post_count) AS post_count FROM author_cities
      WHERE author_id = ANY (${buildBlockedIdsSql('$1')}) GROUP BY 1, 2, 3
    ), spelling AS (
      SELECT city_key, country, city, distance,
        used.post_count - coalesce(hidden.post_count, 0) AS post_count
      FROM (
        SELECT city_key, country, min(distance) AS distance
        FROM (${rowsSql} ORDER BY distance, post_count DESC LIMIT 40) most_used
        GROUP BY city_key, country
      ) candidate
      CROSS JOIN LATERAL (
        SELECT city, post_count FROM cities
        WHERE city_key = candidate.city_key AND country = candidate.country OFFSET 0
      ) used
      LEFT JOIN hidden USING (city_key, country, city)
    )
    SELECT city_key AS "cityKey", country, sum(post_count)::integer AS "postCount",
      (array_agg(city ORDER BY post_count DESC, city IN (lower(city), upper(city)),
        octet_length(city) DESC))[1] AS city
    FROM spelling WHERE post_count > 0
    GROUP BY city_key, country ORDER BY min(distance), "postCount" DESC, city_key, country LIMIT 12`);
}

const allCitiesSql = 'SELECT *, 0 AS distance FROM cities';

const selectMostUsed = prepareCityQuery(allCitiesSql);
const selectByPrefix = prepareCityQuery(
  `${allCitiesSql} WHERE ${buildPrefixSql('city_key', '$2')}`,
);
const selectByKeys = prepareCityQuery(`${allCitiesSql} WHERE city_key = ANY ($2)`);
const selectSimilar = prepareCityQuery(buildSimilarRowsSql('cities', 'city_key'));

export function findCitiesByPrefix(
  database: Queryable,
  viewerId: string,
  keyPrefix: string,
): Promise<CityRow[]> {
  return keyPrefix === ''
    ? database.query(selectMostUsed, [viewerId])
    : database.query(selectByPrefix, [viewerId, keyPrefix]);
}

export function findCitiesByKeys(
  database: Queryable,
  viewerId: string,
  cityKeys: string[],
): Promise<CityRow[]> {
  return database.query(selectByKeys, [viewerId, cityKeys]);
}

export function findSimilarCities(
  database: Queryable,
  viewerId: string,
  cityKey: string,
): Promise<CityRow[]> {
  return database.query(selectSimilar, [viewerId, ...listSpellingValues(cityKey)]);
}
