import type { Queryable } from '../../postgres/database';
import { updateInviteToken } from '../../postgres/trips/trip-invites';
import { deleteMember } from '../../postgres/trips/trip-members';
import { lockTrip, type LockedTrip } from '../../postgres/trips/trips';
import type { Context } from '../context';
import { DomainError } from '../domain-error';
import { generateLinkToken } from '../token';
import { assertTripOwner, lockTripAsMember } from '../trip/trip-access';

async function endMembership(
  { events }: Context,
  transaction: Queryable,
  { id: tripId, memberIds }: LockedTrip,
  userId: string,
): Promise<void> {
  await deleteMember(transaction, tripId, userId);
  const remainingIds = memberIds.filter((memberId) => memberId !== userId);
  events.publish(transaction, remainingIds, { type: 'trip.changed', tripId });
  if (memberIds.includes(userId)) {
    events.publish(transaction, [userId], { type: 'trip.removed', tripId });
  }
}

/** A trip always has its owner. Leaving a trip that one is not on succeeds, so a replay does. */
export function leaveTrip(context: Context, userId: string, tripId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const trip = await lockTrip(transaction, tripId);
    if (!trip?.memberIds.includes(userId)) return;
    if (trip.ownerId === userId) {
      throw new DomainError('forbidden', 'You own this trip, so you can delete it but not leave.');
    }
    await endMembership(context, transaction, trip, userId);
  });
}

/**
 * Removing a member replaces the invite link, so that they cannot rejoin with it. For a user who is
 * only invited, it withdraws the invitation.
 */
export function removeMember(
  context: Context,
  ownerId: string,
  tripId: string,
  userId: string,
): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const trip = await lockTripAsMember(transaction, ownerId, tripId);
    assertTripOwner(trip, ownerId, 'remove members');
    await endMembership(context, transaction, trip, userId);
    if (trip.memberIds.includes(userId)) {
      await updateInviteToken(transaction, tripId, generateLinkToken());
    }
  });
}
