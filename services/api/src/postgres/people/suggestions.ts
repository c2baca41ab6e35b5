import { prepareStatement, type Queryable } from '../database';
import { friendsFollowsSql } from '../feed/interests';
import type { Place } from '../search/place';
import {
  buildTipSummarySql,
  isFollowingSql,
  mainCityKeySql,
  personColumnsSql,
  personVisibleSql,
  type PersonRow,
  type TipSummary,
} from './person-row';

/** In the order in which they are suggested. */
const suggestionSources = ['destination', 'friends', 'follower', 'popular', 'active'] as const;

export interface SuggestionRow extends PersonRow {
  source: (typeof suggestionSources)[number];
  /** For `friends`: one of the viewer's followees who follows this person. */
  friendName: string | null;
  /** For `destination`, the tips in that city. */
  tips: TipSummary | null;
}

const selectSuggestions = prepareStatement(`
  WITH candidate (source, user_id, weight, city_key, friend_ids) AS (
    SELECT 'destination', author_id, tip_count::bigint, author.city_key, NULL::uuid[]
    FROM unnest($2::text[], $3::text[]) AS place (city_key, country), LATERAL (
      (
        SELECT author_id, tip_count, city_key FROM author_cities
        WHERE city_key = place.city_key AND coalesce(country = place.country, true)
          AND tip_count > 0
        ORDER BY tip_count DESC LIMIT 4
      ) UNION ALL (
        SELECT author_id, tip_count, city_key FROM author_cities
        WHERE place.city_key IS NULL AND country = place.country AND tip_count > 0
        ORDER BY tip_count DESC LIMIT 4
      )
    ) author
    UNION ALL (
      SELECT 'friends', user_id, count(*), NULL, array_agg(friend_id) FROM (${friendsFollowsSql}) follow
      GROUP BY user_id ORDER BY count(*) DESC LIMIT 30
    ) UNION ALL (
      SELECT 'follower', follower_id, 0, NULL, NULL FROM follows WHERE followee_id = $1
      ORDER BY created_at DESC LIMIT 10
    ) UNION ALL (
      SELECT 'popular', id, follower_count, NULL, NULL FROM users WHERE follower_count > 0
      ORDER BY follower_count DESC LIMIT 40
    ) UNION ALL (
      SELECT 'active', author_id, save_count, NULL, NULL FROM listings ORDER BY score DESC LIMIT 60
    )
  ), ranked AS (
    SELECT DISTINCT ON (user_id) *,
      array_position('{${suggestionSources.join(',')}}'::text[], source) AS priority
    FROM candidate WHERE user_id <> $1 ORDER BY user_id, priority, weight DESC
  )
  SELECT ${personColumnsSql}, suggestion.source,
    (
      SELECT display_name FROM users WHERE id = ANY (suggestion.friend_ids) AND suspended_at IS NULL
      LIMIT 1
    ) AS "friendName",
    CASE
      WHEN suggestion.source = 'destination' THEN ${buildTipSummarySql('suggestion.city_key')}
      WHEN suggestion.source IN ('popular', 'active') THEN ${buildTipSummarySql(mainCityKeySql)}
    END AS tips
  FROM (SELECT * FROM ranked ORDER BY priority, weight DESC, user_id) suggestion, LATERAL (
    SELECT * FROM users person
    WHERE id = suggestion.user_id AND ${personVisibleSql} AND NOT ${isFollowingSql} OFFSET 0
  ) person
  ORDER BY priority, weight DESC, suggestion.user_id LIMIT 12`);

/** Reads people whom the viewer does not follow yet. `places` are the viewer's destinations. */
export function readSuggestions(
  database: Queryable,
  viewerId: string,
  places: Place[],
): Promise<SuggestionRow[]> {
  return database.query(selectSuggestions, [
    viewerId,
    places.map((place) => place.cityKey),
    places.map((place) => place.country),
  ]);
}
