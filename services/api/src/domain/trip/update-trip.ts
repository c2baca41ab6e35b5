import { findDateRangeError } from '@wayword/contract/calendar-date';
import { countTripDays, type Trip, type TripChanges } from '@wayword/contract/trip';

import { clearDaysAfter } from '../../postgres/trips/trip-items';
import { updateTripFields } from '../../postgres/trips/trips';
import type { Context } from '../context';
import { createFieldError } from '../domain-error';
import { getTrip } from './get-trip';
import { lockTripAsMember } from './trip-access';

/**
 * Changing dates never loses an item: those past the last day lose only their day. They keep their
 * `updatedAt`, so that edits queued on other devices still apply.
 */
export async function updateTrip(
  context: Context,
  userId: string,
  tripId: string,
  changes: TripChanges,
): Promise<Trip> {
  await context.database.transaction(async (transaction) => {
    const trip = { ...(await lockTripAsMember(transaction, userId, tripId)), ...changes };
    const dateError = findDateRangeError(trip.startDate, trip.endDate);
    if (dateError !== null) throw createFieldError('endDate', dateError);

    await updateTripFields(transaction, trip);
    const dayCount = countTripDays(trip);
    if (dayCount !== null) await clearDaysAfter(transaction, tripId, dayCount);
    context.events.publish(transaction, trip.memberIds, { type: 'trip.changed', tripId });
  });
  return getTrip(context, userId, tripId);
}
