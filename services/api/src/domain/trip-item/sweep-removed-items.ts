import type { Queryable } from '../../postgres/database';
import { insertDeletedIds } from '../../postgres/deleted-ids';
import { deleteRemovedItems } from '../../postgres/trips/trip-items';
import type { Context, Job } from '../context';
import { releasePhotos } from '../photo/release-photos';

const RETENTION_DAYS = 30;
const BATCH_SIZE = 1_000;

async function sweepBatch(transaction: Queryable): Promise<number> {
  const items = await deleteRemovedItems(transaction, RETENTION_DAYS, BATCH_SIZE);
  const itemIds = items.map((item) => item.id);
  const imageKeys = items.flatMap((item) => item.imageKey ?? []);
  await insertDeletedIds(transaction, itemIds);
  await releasePhotos(transaction, imageKeys);
  return items.length;
}

/** A removed item is kept for 30 days, since its Undo may be queued on an offline device. */
async function sweepRemovedItems({ database }: Context): Promise<void> {
  let itemCount: number;
  do {
    itemCount = await database.transaction(sweepBatch);
  } while (itemCount === BATCH_SIZE);
}

export const sweepRemovedItemsJob: Job = {
  name: 'sweep-removed-items',
  cron: '20 3 * * *',
  run: sweepRemovedItems,
};
