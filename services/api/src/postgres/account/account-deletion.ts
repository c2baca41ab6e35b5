import type { Queryable } from '../database';

interface AffectedTrip {
  tripId: string;
  isOwned: boolean;
  otherMemberIds: string[];
  /** Storage keys of the link preview pictures on the trip's items. */
  imageKeys: string[];
}

/** Locks, in the order that all writers use, the user's trips, then posts, then the user. */
export async function lockAccountForDeletion(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  const statements = [
    `SELECT FROM trips WHERE id IN (SELECT trip_id FROM trip_members WHERE user_id = $1)
     ORDER BY id FOR UPDATE`,
    `SELECT FROM posts WHERE id IN (
       SELECT id FROM posts WHERE author_id = $1
       UNION ALL SELECT post_id FROM post_saves WHERE user_id = $1
     ) ORDER BY id FOR NO KEY UPDATE`,
    'SELECT FROM users WHERE id = $1 FOR UPDATE',
  ];
  for (const statement of statements) await transaction.execute(statement, [userId]);
}

export function listAffectedTrips(database: Queryable, userId: string): Promise<AffectedTrip[]> {
  return database.query(
    `SELECT trip.id AS "tripId", trip.owner_id = $1 AS "isOwned",
       ARRAY(SELECT user_id FROM trip_members WHERE trip_id = trip.id AND user_id <> $1)
         AS "otherMemberIds",
       ARRAY(SELECT image_key FROM trip_items WHERE trip_id = trip.id AND image_key IS NOT NULL)
         AS "imageKeys"
     FROM trips trip JOIN trip_members member ON member.trip_id = trip.id
     WHERE member.user_id = $1`,
    [userId],
  );
}

/** Deletes the user. Foreign keys cascade or anonymize every row that is not handled here. */
export async function deleteUser(transaction: Queryable, userId: string): Promise<void> {
  const statements = [
    // Other users' items still refer to these ids, so nobody may create a post under one.
    'INSERT INTO deleted_ids SELECT id FROM posts WHERE author_id = $1 ON CONFLICT DO NOTHING',
    `DELETE FROM reports WHERE (subject_type, subject_id) IN (
       SELECT 'user', $1::uuid UNION ALL SELECT 'post', id FROM posts WHERE author_id = $1
     )`,
    `UPDATE posts SET save_count = save_count - 1
     WHERE id IN (SELECT post_id FROM post_saves WHERE user_id = $1)`,
    // A followee keeps the point, but not the id of the follower.
    'UPDATE point_entries SET ref_id = gen_random_uuid() WHERE actor_id = $1 AND ref_id = $1',
    'DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1)',
    'DELETE FROM users WHERE id = $1',
    // Last, because a batch of requests waits for this row's lock.
    'DELETE FROM write_counts WHERE user_id = $1',
  ];
  for (const statement of statements) await transaction.execute(statement, [userId]);
}
