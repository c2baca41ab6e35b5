import type { Queryable } from '../database';
import { acquireAdvisoryLock } from '../locks';

interface IdentityKey {
  issuer: string;
  subject: string;
}

/** Returns the identity's user, if any. Concurrent sign-ins with one identity are serialized. */
export async function lockIdentityUserId(
  transaction: Queryable,
  { issuer, subject }: IdentityKey,
): Promise<string | undefined> {
  await acquireAdvisoryLock(transaction, `identity:${issuer} ${subject}`);
  const identity = await transaction.queryOne<{ userId: string }>(
    'SELECT user_id AS "userId" FROM social_identities WHERE issuer = $1 AND subject = $2',
    [issuer, subject],
  );
  return identity?.userId;
}

export async function insertIdentity(
  database: Queryable,
  { issuer, subject }: IdentityKey,
  userId: string,
): Promise<void> {
  await database.execute(
    'INSERT INTO social_identities (issuer, subject, user_id) VALUES ($1, $2, $3)',
    [issuer, subject, userId],
  );
}
