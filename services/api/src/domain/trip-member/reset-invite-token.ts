import type { Trip } from '@wayword/contract/trip';

import { updateInviteToken } from '../../postgres/trips/trip-invites';
import type { Context } from '../context';
import { generateLinkToken } from '../token';
import { getTrip } from '../trip/get-trip';
import { assertTripOwner, lockTripAsMember } from '../trip/trip-access';

/** The old link stops working at once. Members and in-app invitations are unaffected. */
export async function resetInviteToken(
  context: Context,
  userId: string,
  tripId: string,
): Promise<Trip> {
  await context.database.transaction(async (transaction) => {
    const trip = await lockTripAsMember(transaction, userId, tripId);
    assertTripOwner(trip, userId, 'reset its link');
    await updateInviteToken(transaction, tripId, generateLinkToken());
    context.events.publish(transaction, trip.memberIds, { type: 'trip.changed', tripId });
  });
  return getTrip(context, userId, tripId);
}
