import {
  deleteUser,
  listAffectedTrips,
  lockAccountForDeletion,
} from '../../postgres/account/account-deletion';
import type { Context } from '../context';
import { requestMediaPurge } from '../photo/purge-media';
import { releasePhotos } from '../photo/release-photos';

/**
 * One transaction removes the user with their posts, photos, memberships and own trips. Their
 * answers, and the items that they added to other people's trips, stay without a name.
 */
export function deleteAccount({ database, events }: Context, userId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockAccountForDeletion(transaction, userId);
    const trips = await listAffectedTrips(transaction, userId);
    await deleteUser(transaction, userId);

    const imageKeys = trips.filter((trip) => trip.isOwned).flatMap((trip) => trip.imageKeys);
    await releasePhotos(transaction, imageKeys);
    await requestMediaPurge(transaction);

    events.closeSockets(transaction, userId);
    for (const { tripId, isOwned, otherMemberIds } of trips) {
      const type = isOwned ? 'trip.removed' : 'trip.changed';
      events.publish(transaction, otherMemberIds, { type, tripId });
    }
  });
}
