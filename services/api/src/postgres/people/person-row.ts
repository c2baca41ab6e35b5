import { buildUserSummaryColumnsSql, type UserSummaryRow } from '../user-summary';
import { buildBlockedSql } from '../visibility';

// These fragments read `users` under the alias `person`, for the viewer `$1`.

export interface PersonRow extends UserSummaryRow {
  isFollowing: boolean;
}

/** A number of public tips in one city, or in the whole country when `city` is null. */
export interface TipSummary {
  tipCount: number;
  city: string | null;
  country: string;
}

export const isFollowingSql = `(
  SELECT count(*) > 0 FROM follows own_follow
  WHERE own_follow.follower_id = $1 AND own_follow.followee_id = person.id
)`;

export const personColumnsSql = `${buildUserSummaryColumnsSql('person')}, ${isFollowingSql} AS "isFollowing"`;

export const personVisibleSql = `person.handle IS NOT NULL AND person.suspended_at IS NULL
  AND NOT ${buildBlockedSql('person.id', '$1')}`;

/** The key of the city with most of the person's tips. */
export const mainCityKeySql = `(
  SELECT city_key FROM author_cities WHERE author_id = person.id AND tip_count > 0
  ORDER BY tip_count DESC LIMIT 1
)`;

/** The person's `TipSummary` in the city with the SQL expression `cityKey`, or NULL for no tips. */
export function buildTipSummarySql(cityKey: string): string {
  return `(
    SELECT json_build_object(
      'tipCount', sum(tip_count), 'country', country,
      'city', (array_agg(city ORDER BY tip_count DESC))[1]
    )
    FROM author_cities WHERE author_id = person.id AND city_key = ${cityKey}
    GROUP BY country HAVING sum(tip_count) > 0 ORDER BY sum(tip_count) DESC LIMIT 1
  )`;
}
