import type { Queryable } from '../database';

export async function scheduleMediaDeletion(
  database: Queryable,
  storageKey: string,
  delayMinutes: number,
): Promise<void> {
  await database.execute(
    `INSERT INTO media_deletions (storage_key, due_at)
     VALUES ($1, now() + make_interval(mins => $2))`,
    [storageKey, delayMinutes],
  );
}

export async function listDueMediaDeletions(database: Queryable, limit: number): Promise<string[]> {
  const rows = await database.query<{ storage_key: string }>(
    'SELECT storage_key FROM media_deletions WHERE due_at <= now() LIMIT $1',
    [limit],
  );
  return rows.map((row) => row.storage_key);
}

export async function clearMediaDeletions(
  database: Queryable,
  storageKeys: string[],
): Promise<void> {
  await database.execute('DELETE FROM media_deletions WHERE storage_key = ANY ($1)', [storageKeys]);
}
