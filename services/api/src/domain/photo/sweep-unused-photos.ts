import { deleteUnusedPhotos, listUnusedPhotoKeys } from '../../postgres/photos/photos';
import type { Context, Job } from '../context';
import { requestMediaPurge } from './purge-media';

const RETENTION_DAYS = 30;
const BATCH_SIZE = 1_000;

/** An upload that nothing uses is kept for 30 days: its post may be queued on an offline device. */
async function sweepUnusedPhotos({ database }: Context): Promise<void> {
  let storageKeys: string[];
  do {
    storageKeys = await listUnusedPhotoKeys(database, RETENTION_DAYS, BATCH_SIZE);
    await database.transaction((transaction) => deleteUnusedPhotos(transaction, storageKeys));
  } while (storageKeys.length === BATCH_SIZE);
  await requestMediaPurge(database);
}

export const sweepUnusedPhotosJob: Job = {
  name: 'sweep-unused-photos',
  cron: '40 3 * * *',
  run: sweepUnusedPhotos,
};
