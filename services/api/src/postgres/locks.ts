// To avoid deadlocks, every transaction locks in this order: trips by id, posts by id, users by id.
import { prepareStatement, type Queryable } from './database';

const selectUsersForUpdate = prepareStatement(
  'SELECT FROM users WHERE id = ANY ($1::uuid[]) AND handle IS NOT NULL ORDER BY id FOR NO KEY UPDATE',
);

/** Locks those of `userIds` that have a profile, and returns their number. */
export function lockUsers(transaction: Queryable, userIds: string[]): Promise<number> {
  return transaction.execute(selectUsersForUpdate, [userIds]);
}

/** Serializes the transactions that use the same `key`, where there is no row to lock. */
export async function acquireAdvisoryLock(transaction: Queryable, key: string): Promise<void> {
  await transaction.execute('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}
