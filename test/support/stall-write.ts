import { vi } from 'vitest';

import type { Database } from '../../services/api/src/postgres/database';

export function waitForBlockedStatement(database: Database) {
  const statement = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return vi.waitUntil(() => database.execute(statement), 10_000);
}

/**
 * Holds a write in the middle of its transaction, by locking the row of `userId` that it updates,
 * while `whileStalled` runs. Settles as the write does.
 */
export async function stallWrite<Result>(
  database: Database,
  userId: string,
  steps: { startWrite(): Promise<Result>; whileStalled(): unknown },
) {
  const { write } = await database.transaction(async (transaction) => {
    await transaction.execute('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
    const write = steps.startWrite();
    // The caller handles a rejection once the lock is released.
    write.catch(() => {});
    await waitForBlockedStatement(database);
    await steps.whileStalled();
    return { write };
  });
  return write;
}
