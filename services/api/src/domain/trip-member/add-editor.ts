import { countLimits } from '@wayword/contract/limits';

import type { Queryable } from '../../postgres/database';
import { insertEditor } from '../../postgres/trips/trip-members';
import type { LockedTrip } from '../../postgres/trips/trips';
import type { Context } from '../context';
import { createFieldError } from '../domain-error';

export function assertBelowMemberLimit(trip: LockedTrip): void {
  if (trip.memberIds.length < countLimits.tripMembers) return;
  const message = `A trip can have at most ${countLimits.tripMembers} members.`;
  throw createFieldError('members', message, 'limit_reached');
}

/** A user who is already a member keeps their role. */
export async function addEditor(
  { events }: Context,
  transaction: Queryable,
  trip: LockedTrip,
  userId: string,
): Promise<void> {
  if (trip.memberIds.includes(userId)) return;
  assertBelowMemberLimit(trip);
  await insertEditor(transaction, trip.id, userId);
  events.publish(transaction, [...trip.memberIds, userId], {
    type: 'trip.changed',
    tripId: trip.id,
  });
}
