import type { Trip } from '@wayword/contract/trip';

import { deleteInvitation, hasOpenInvitation } from '../../postgres/trips/trip-invites';
import { listMemberIds, lockTrip } from '../../postgres/trips/trips';
import type { Context } from '../context';
import { DomainError } from '../domain-error';
import { getTrip } from '../trip/get-trip';
import { addEditor } from './add-editor';

/** A block with the owner voids the invitation. Accepting again returns the trip. */
export async function acceptInvitation(
  context: Context,
  userId: string,
  tripId: string,
): Promise<Trip> {
  await context.database.transaction(async (transaction) => {
    const trip = await lockTrip(transaction, tripId);
    if (trip?.memberIds.includes(userId)) return;
    if (!trip || !(await hasOpenInvitation(transaction, tripId, userId))) {
      throw new DomainError('not_found', 'This invitation is no longer open.');
    }
    await addEditor(context, transaction, trip, userId);
  });
  return getTrip(context, userId, tripId);
}

/** Succeeds whether or not the invitation is still open. */
export async function declineInvitation(
  { database, events }: Context,
  userId: string,
  tripId: string,
): Promise<void> {
  if (!(await deleteInvitation(database, tripId, userId))) return;
  events.publish(database, await listMemberIds(database, tripId), { type: 'trip.changed', tripId });
}
