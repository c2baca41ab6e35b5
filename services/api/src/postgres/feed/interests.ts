import type { BudgetBand } from '@wayword/contract/fields';

import { prepareStatement, type Queryable } from '../database';

export interface Interests {
  homeCity: string | null;
  /** Trips that are not over, the soonest first. */
  trips: { destination: string; country: string | null }[];
  /** The latest saved posts. */
  saves: { categoryMask: number; budgetBand: BudgetBand | null }[];
}

// A trip that ended yesterday in UTC can still be under way in the traveller's time zone.
const selectInterests = prepareStatement(`
  SELECT (SELECT home_city FROM users WHERE id = $1) AS "homeCity",
    (
      SELECT coalesce(json_agg(trip), '[]') FROM (
        SELECT destination, country FROM trip_members JOIN trips ON trips.id = trip_id
        WHERE user_id = $1 AND (end_date IS NULL OR end_date >= current_date - 1)
        ORDER BY bucket_list, start_date, trips.created_at DESC LIMIT 5
      ) trip
    ) AS trips,
    (
      SELECT coalesce(json_agg(save), '[]') FROM (
        SELECT category_mask AS "categoryMask", budget_band AS "budgetBand"
        FROM (SELECT post_id FROM post_saves WHERE user_id = $1 ORDER BY created_at DESC LIMIT 20) latest
        JOIN listings USING (post_id)
      ) save
    ) AS saves`);

export function readInterests(database: Queryable, userId: string): Promise<Interests> {
  return database.queryRequired(selectInterests, [userId]);
}

/** Rows of `friend_id` and `user_id`: the latest follows of the people whom `$1` followed last. */
export const friendsFollowsSql = `
  SELECT friend.followee_id AS friend_id, followed.followee_id AS user_id
  FROM (
    SELECT followee_id FROM follows WHERE follower_id = $1 ORDER BY created_at DESC LIMIT 20
  ) friend, LATERAL (
    SELECT followee_id FROM follows WHERE follower_id = friend.followee_id
    ORDER BY created_at DESC LIMIT 15
  ) followed
  WHERE followed.followee_id <> $1`;
