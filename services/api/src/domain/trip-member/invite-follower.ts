import { insertInvitation, isInvitable } from '../../postgres/trips/trip-invites';
import type { Context } from '../context';
import { DomainError } from '../domain-error';
import { notifyUser } from '../notification/notify-user';
import { lockTripAsMember } from '../trip/trip-access';
import { assertBelowMemberLimit } from './add-editor';

/** Any member may invite their own followers. A pending invitation notifies only once. */
export function inviteFollower(
  context: Context,
  invitedBy: string,
  tripId: string,
  userId: string,
): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const trip = await lockTripAsMember(transaction, invitedBy, tripId);
    if (trip.memberIds.includes(userId)) return;
    const invitation = { tripId, userId, invitedBy };
    if (!(await isInvitable(transaction, invitation))) {
      throw new DomainError(
        'forbidden',
        'This traveller doesn’t follow you, or can’t join this trip.',
      );
    }
    assertBelowMemberLimit(trip);
    if (!(await insertInvitation(transaction, invitation))) return;

    const event = { type: 'trip.invited', tripId } as const;
    await notifyUser(context, transaction, { userId, actorId: invitedBy, event });
    context.events.publish(transaction, trip.memberIds, { type: 'trip.changed', tripId });
  });
}
