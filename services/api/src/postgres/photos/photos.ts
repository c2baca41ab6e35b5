import type { StoredPhoto } from '../../media/photo-url';
import type { Queryable } from '../database';

export type OwnedPhoto = StoredPhoto & { ownerId: string };

const storedPhotoColumnsSql = 'id, storage_key AS "storageKey", width, height';

const photoUnusedSql = `NOT EXISTS (SELECT FROM post_photos WHERE photo_id = photos.id)
  AND NOT EXISTS (SELECT FROM users WHERE avatar_key = photos.storage_key)
  AND NOT EXISTS (SELECT FROM trip_items WHERE image_key = photos.storage_key)`;

export function findPhoto(database: Queryable, photoId: string): Promise<OwnedPhoto | undefined> {
  return database.queryOne(
    `SELECT ${storedPhotoColumnsSql}, owner_id AS "ownerId" FROM photos WHERE id = $1`,
    [photoId],
  );
}

/** Returns false if the id is taken. */
export async function insertPhoto(database: Queryable, photo: OwnedPhoto): Promise<boolean> {
  const rowCount = await database.execute(
    `INSERT INTO photos (id, owner_id, storage_key, width, height) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING`,
    [photo.id, photo.ownerId, photo.storageKey, photo.width, photo.height],
  );
  return rowCount === 1;
}

/** Returns those of `photoIds` that `ownerId` owns, locked against deletion. */
export async function lockOwnPhotos(
  transaction: Queryable,
  ownerId: string,
  photoIds: string[],
): Promise<StoredPhoto[]> {
  if (photoIds.length === 0) return [];
  return transaction.query(
    `SELECT ${storedPhotoColumnsSql} FROM photos WHERE id = ANY ($2::uuid[]) AND owner_id = $1
     ORDER BY id FOR KEY SHARE`,
    [ownerId, photoIds],
  );
}

/** Deletes the photos among `storageKeys` that nothing uses, and returns their ids. */
export async function deleteUnusedPhotos(
  transaction: Queryable,
  storageKeys: string[],
): Promise<string[]> {
  // Locking in its own statement lets the next one see a use that was committed during the wait.
  await transaction.execute(
    'SELECT FROM photos WHERE storage_key = ANY ($1) ORDER BY id FOR UPDATE',
    [storageKeys],
  );
  const rows = await transaction.query<{ id: string }>(
    `DELETE FROM photos WHERE storage_key = ANY ($1) AND ${photoUnusedSql} RETURNING id`,
    [storageKeys],
  );
  return rows.map((row) => row.id);
}

export async function listUnusedPhotoKeys(
  database: Queryable,
  minAgeDays: number,
  limit: number,
): Promise<string[]> {
  const rows = await database.query<{ storage_key: string }>(
    `SELECT storage_key FROM photos
     WHERE created_at < now() - make_interval(days => $1) AND ${photoUnusedSql} LIMIT $2`,
    [minAgeDays, limit],
  );
  return rows.map((row) => row.storage_key);
}

/** Makes `photoIds` the photos that the post uses. Returns the storage keys that it stopped using. */
export async function replacePostPhotos(
  transaction: Queryable,
  postId: string,
  photoIds: string[],
): Promise<string[]> {
  const rows = await transaction.query<{ storage_key: string }>(
    `WITH added AS (
       INSERT INTO post_photos (post_id, photo_id) SELECT $1, unnest($2::uuid[])
       ON CONFLICT DO NOTHING
     )
     DELETE FROM post_photos USING photos
     WHERE post_id = $1 AND photo_id <> ALL ($2::uuid[]) AND photos.id = photo_id
     RETURNING storage_key`,
    [postId, photoIds],
  );
  return rows.map((row) => row.storage_key);
}
