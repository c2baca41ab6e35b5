import type { Queryable } from '../../postgres/database';
import { insertEditNotifications } from '../../postgres/trips/trip-edit-notifications';
import type { LockedTrip } from '../../postgres/trips/trips';
import type { Context } from '../context';

/** Every member gets the event, the actor's other devices too. Only the others are notified. */
export async function notifyItemChange(
  { events }: Context,
  transaction: Queryable,
  trip: LockedTrip,
  change: { actorId: string; itemId: string | null },
): Promise<void> {
  await insertEditNotifications(transaction, change.actorId, trip.id);
  events.publish(transaction, trip.memberIds, {
    type: 'trip.item.changed',
    tripId: trip.id,
    ...change,
  });
}
