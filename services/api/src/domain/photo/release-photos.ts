import type { Queryable } from '../../postgres/database';
import { insertDeletedIds } from '../../postgres/deleted-ids';
import { deleteUnusedPhotos } from '../../postgres/photos/photos';
import { requestMediaPurge } from './purge-media';

/** Deletes the photos that `transaction` stopped using, unless something else still uses them. */
export async function releasePhotos(transaction: Queryable, storageKeys: string[]): Promise<void> {
  if (storageKeys.length === 0) return;
  const photoIds = await deleteUnusedPhotos(transaction, storageKeys);
  if (photoIds.length === 0) return;
  await insertDeletedIds(transaction, photoIds);
  await requestMediaPurge(transaction);
}
