import { insertDeletedIds, isDeletedId } from '../../postgres/deleted-ids';
import { deleteTripRows, lockTrip } from '../../postgres/trips/trips';
import type { Context } from '../context';
import { releasePhotos } from '../photo/release-photos';
import { assertTripOwner, createTripNotFoundError } from './trip-access';

/** Only the owner deletes a trip. Its id is kept, so that repeating the deletion succeeds. */
export function deleteTrip(context: Context, userId: string, tripId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const trip = await lockTrip(transaction, tripId);
    if (!trip && (await isDeletedId(transaction, tripId))) return;
    if (!trip?.memberIds.includes(userId)) throw createTripNotFoundError();
    assertTripOwner(trip, userId, 'delete it');

    const imageKeys = await deleteTripRows(transaction, tripId);
    await insertDeletedIds(transaction, [tripId]);
    await releasePhotos(transaction, imageKeys);
    context.events.publish(transaction, trip.memberIds, { type: 'trip.removed', tripId });
  });
}
