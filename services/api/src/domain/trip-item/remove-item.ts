import { listUsedItemIds, markItemRemoved } from '../../postgres/trips/trip-items';
import type { Context } from '../context';
import { lockTripAsMember } from '../trip/trip-access';
import { createItemNotFoundError } from './item-errors';
import { notifyItemChange } from './notify-item-change';

/** Removal is final, even against edits with a later `updatedAt`. A replay notifies nobody. */
export function removeItem(
  context: Context,
  userId: string,
  tripId: string,
  itemId: string,
): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const trip = await lockTripAsMember(transaction, userId, tripId);
    if (await markItemRemoved(transaction, tripId, itemId)) {
      await notifyItemChange(context, transaction, trip, { actorId: userId, itemId });
      return;
    }
    const [used] = await listUsedItemIds(transaction, [itemId]);
    const wasRemovedEarlier = used?.tripId === tripId || used?.tripId === null;
    if (!wasRemovedEarlier) throw createItemNotFoundError();
  });
}
