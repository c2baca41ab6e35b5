import type { BudgetBand } from '@wayword/contract/fields';

import { prepareStatement, type Queryable } from '../database';
import type { Place } from '../search/place';
import { buildBlockedSql } from '../visibility';
import { friendsFollowsSql } from './interests';
import { maxListingIdSql } from './listings';

export type CandidateSource =
  | 'topScore'
  | 'newest'
  | 'savedCategory'
  | 'tripCity'
  | 'tripCountry'
  | 'homeAsk'
  | 'friendsFollow'
  | 'justPublished';

/** A listing appears once for each source that found it. */
export interface DiscoverCandidate {
  source: CandidateSource;
  id: number;
  authorId: string;
  cityKey: string;
  categoryMask: number;
  budgetBand: BudgetBand | null;
  saveCount: number;
  ageDays: number;
  /** True if the viewer has saved the post. */
  isSaved: boolean;
}

interface CandidateQuery {
  filterMask: number;
  /** Zero when the viewer has saved nothing. */
  savedCategoryMask: number;
  tripPlaces: Place[];
  homeCityKeys: string[];
}

function buildSourceSql(
  source: CandidateSource,
  condition: string,
  order: string,
  limit: number,
): string {
  return `(
    SELECT '${source}' AS source, id, author_id, city_key, category_mask, budget_band, save_count,
      created_at, post_id
    FROM listings WHERE category_mask & $2 <> 0 AND ${condition}
    ORDER BY ${order} DESC LIMIT ${limit}
  )`;
}

/** Runs `sourceSql` once for each row of `rowsSql`. */
function buildRepeatedSourceSql(rowsSql: string, sourceSql: string): string {
  return `SELECT listing.* FROM ${rowsSql}, LATERAL ${sourceSql} listing`;
}

// Every source reads a bounded number of rows from one index, whatever the number of posts.
const sourcesSql = [
  buildSourceSql('topScore', 'true', 'score', 60),
  buildSourceSql('newest', 'true', 'spread_at', 20),
  buildSourceSql(
    'savedCategory',
    '$3::smallint & $2 <> 0 AND category_mask & $3 <> 0',
    'score',
    20,
  ),
  buildSourceSql(
    'justPublished',
    `author_id = $1 AND created_at > now() - interval '1 hour'`,
    'created_at',
    1,
  ),
  buildRepeatedSourceSql(
    'unnest($4::text[], $5::text[]) AS trip (city_key, country)',
    buildSourceSql(
      'tripCity',
      'city_key = trip.city_key AND coalesce(country = trip.country, true)',
      'score',
      20,
    ),
  ),
  buildRepeatedSourceSql(
    '(SELECT DISTINCT unnest($5::text[]) AS country) trip',
    buildSourceSql('tripCountry', 'country = trip.country', 'score', 10),
  ),
  buildRepeatedSourceSql(
    'unnest($6::text[]) AS home (city_key)',
    buildSourceSql(
      'homeAsk',
      `type = 'ask' AND city_key = home.city_key AND author_id <> $1
        AND spread_at > now() - interval '90 days'
        AND NOT (SELECT closed FROM asks WHERE asks.post_id = listings.post_id)`,
      'spread_at',
      5,
    ),
  ),
  buildRepeatedSourceSql(
    `(
      SELECT user_id FROM (${friendsFollowsSql}) follow
      GROUP BY user_id ORDER BY count(*) DESC LIMIT 15
    ) author`,
    buildSourceSql('friendsFollow', 'author_id = author.user_id', 'created_at', 2),
  ),
].join(' UNION ALL ');

const selectCandidates = prepareStatement(`
  SELECT ${maxListingIdSql} AS "maxListingId", coalesce(json_agg(candidate), '[]') AS candidates
  FROM (
    SELECT source, id, author_id AS "authorId", city_key AS "cityKey",
      category_mask AS "categoryMask", budget_band AS "budgetBand", save_count AS "saveCount",
      current_date - created_at::date AS "ageDays",
      post_id IN (SELECT post_id FROM post_saves WHERE user_id = $1) AS "isSaved"
    FROM (${sourcesSql}) listing
    WHERE NOT ${buildBlockedSql('author_id', '$1')}
  ) candidate`);

export function readDiscoverCandidates(
  database: Queryable,
  viewerId: string,
  query: CandidateQuery,
): Promise<{ candidates: DiscoverCandidate[]; maxListingId: number }> {
  return database.queryRequired(selectCandidates, [
    viewerId,
    query.filterMask,
    query.savedCategoryMask,
    query.tripPlaces.map((place) => place.cityKey),
    query.tripPlaces.map((place) => place.country),
    query.homeCityKeys,
  ]);
}
