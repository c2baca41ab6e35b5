import type { Queryable } from '../../postgres/database';
import { lockTrip, type LockedTrip } from '../../postgres/trips/trips';
import { DomainError } from '../domain-error';

/** Also the reply to a non-member, who must not learn that the trip exists. */
export function createTripNotFoundError(): DomainError {
  return new DomainError('not_found', 'This trip was deleted, or you’re not on it.');
}

export async function lockTripAsMember(
  transaction: Queryable,
  userId: string,
  tripId: string,
): Promise<LockedTrip> {
  const trip = await lockTrip(transaction, tripId);
  if (!trip?.memberIds.includes(userId)) throw createTripNotFoundError();
  return trip;
}

/** `action` completes the sentence "Only the trip's owner can". */
export function assertTripOwner(trip: LockedTrip, userId: string, action: string): void {
  if (trip.ownerId === userId) return;
  throw new DomainError('forbidden', `Only the trip’s owner can ${action}.`);
}
