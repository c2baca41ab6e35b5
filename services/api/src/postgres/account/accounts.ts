import type { Account, AccountChanges } from '@wayword/contract/user';

import type { Queryable } from '../database';

type AccountRow = Omit<Account, 'avatarUrl'> & { avatarKey: string | null };

/** An `undefined` property leaves its column unchanged. */
type AccountUpdate = Omit<AccountChanges, 'avatarPhotoId'> & { avatarKey?: string | null };

export function findAccount(database: Queryable, userId: string): Promise<AccountRow | undefined> {
  return database.queryOne(
    `SELECT id, email, handle, display_name AS "displayName", bio, home_city AS "homeCity",
       avatar_key AS "avatarKey", points, follower_count AS "followerCount",
       following_count AS "followingCount", email_on_answers AS "emailOnAnswers",
       handle IS NOT NULL AS "profileComplete", created_at AS "createdAt"
     FROM users WHERE id = $1`,
    [userId],
  );
}

/** Locks the user's row against concurrent changes, suspension and deletion. */
export function lockAccount(
  transaction: Queryable,
  userId: string,
): Promise<{ avatarKey: string | null; isSuspended: boolean } | undefined> {
  return transaction.queryOne(
    `SELECT avatar_key AS "avatarKey", suspended_at IS NOT NULL AS "isSuspended"
     FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
}

/** Returns the id of the user with `email`, creating one if there is none or `email` is null. */
export async function findOrInsertUser(
  database: Queryable,
  { email, displayName }: { email: string | null; displayName?: string },
): Promise<string> {
  const { id } = await database.queryRequired<{ id: string }>(
    `INSERT INTO users (id, email, display_name) VALUES (gen_random_uuid(), $1, $2)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id`,
    [email, displayName],
  );
  return id;
}

/** A user with a handle always has a display name, which defaults to that handle. */
export async function updateAccountRow(
  database: Queryable,
  userId: string,
  { handle, displayName, bio, emailOnAnswers, homeCity, avatarKey }: AccountUpdate,
): Promise<void> {
  await database.execute(
    `UPDATE users SET
       handle = coalesce($2, handle),
       display_name = coalesce($3, display_name, $2),
       bio = coalesce($4, bio),
       email_on_answers = coalesce($5, email_on_answers),
       home_city = CASE WHEN $6 THEN $7 ELSE home_city END,
       avatar_key = CASE WHEN $8 THEN $9 ELSE avatar_key END
     WHERE id = $1`,
    [
      userId,
      handle,
      displayName,
      bio,
      emailOnAnswers,
      homeCity !== undefined,
      homeCity || null,
      avatarKey !== undefined,
      avatarKey,
    ],
  );
}
