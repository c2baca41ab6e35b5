import type { City } from '@wayword/contract/discovery';

import { prepareStatement, type PreparedStatement, type Queryable } from '../database';
import { buildBlockedIdsSql } from '../visibility';
import { buildPrefixSql } from './lexemes';
import { buildDistanceSql, buildSimilarSql, listSpellingValues } from './spelling';

export interface CityRow extends City {
  cityKey: string;
}

/**
 * Selects the most used cities that meet `condition`, each under its most used spelling. Posts by
 * people in a block with the viewer `$1` add neither a city, a spelling nor a count.
 */
function prepareCityQuery(condition: string, order = '"postCount" DESC'): PreparedStatement {
  return prepareStatement(`
    WITH hidden AS MATERIALIZED (
      SELECT city_key, country, city, sum(post_count) AS post_count FROM author_cities
      WHERE author_id = ANY (${buildBlockedIdsSql('$1')}) GROUP BY 1, 2, 3
    ), spelling AS (
      SELECT city_key, country, city, used.post_count - coalesce(hidden.post_count, 0) AS post_count
      FROM (
        SELECT DISTINCT city_key, country FROM (
          SELECT city_key, country FROM cities WHERE ${condition} ORDER BY post_count DESC LIMIT 40
        ) most_used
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
    GROUP BY city_key, country ORDER BY ${order}, city_key, country LIMIT 12`);
}

const selectMostUsed = prepareCityQuery('true');
const selectByPrefix = prepareCityQuery(buildPrefixSql('city_key', '$2'));
const selectByKeys = prepareCityQuery('city_key = ANY (ARRAY(SELECT unnest($2::text[])))');
const selectSimilar = prepareCityQuery(
  buildSimilarSql('city_key'),
  `${buildDistanceSql('city_key')}, "postCount" DESC`,
);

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
