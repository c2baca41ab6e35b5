import { buildObjectName, photoSizes } from '../../media/photo-url';
import type { Queryable } from '../../postgres/database';
import { enqueueJob } from '../../postgres/job-queue';
import { clearMediaDeletions, listDueMediaDeletions } from '../../postgres/photos/media-deletions';
import type { Context, Job } from '../context';

const BATCH_SIZE = 16;

/** A key leaves `media_deletions` only after its bytes are gone, so an outage only delays them. */
async function purgeMedia({ database, mediaStore }: Context): Promise<void> {
  let storageKeys: string[];
  do {
    storageKeys = await listDueMediaDeletions(database, BATCH_SIZE);
    const names = storageKeys.flatMap((key) =>
      photoSizes.map((size) => buildObjectName(key, size)),
    );
    await Promise.all(names.map((name) => mediaStore.deleteObject(name)));
    await clearMediaDeletions(database, storageKeys);
  } while (storageKeys.length === BATCH_SIZE);
}

export const purgeMediaJob: Job = { name: 'purge-media', cron: '*/5 * * * *', run: purgeMedia };

/** Deletes the bytes of the photos that `transaction` deleted, as soon as it commits. */
export function requestMediaPurge(transaction: Queryable): Promise<void> {
  return enqueueJob(transaction, purgeMediaJob, undefined);
}
