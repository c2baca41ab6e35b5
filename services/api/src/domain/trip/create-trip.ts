import type { NewTrip, Trip } from '@wayword/contract/trip';

import { isDeletedId } from '../../postgres/deleted-ids';
import { insertTrip, lockTrip } from '../../postgres/trips/trips';
import type { Context } from '../context';
import { createIdConflictError } from '../domain-error';
import { generateLinkToken } from '../token';
import { getTrip } from './get-trip';
import { createTripNotFoundError } from './trip-access';

/** Repeating `input.id` returns the trip as it is now, and never recreates a deleted one. */
export async function createTrip(context: Context, ownerId: string, input: NewTrip): Promise<Trip> {
  const fields = { country: null, startDate: null, endDate: null, bucketList: false, ...input };
  await context.database.transaction(async (transaction) => {
    await insertTrip(transaction, { ...fields, ownerId, inviteToken: generateLinkToken() });
    // Checked after the insert and the lock, which wait for a concurrent deletion to commit.
    const trip = await lockTrip(transaction, input.id);
    if (!trip || (await isDeletedId(transaction, input.id))) throw createTripNotFoundError();
    if (trip.ownerId !== ownerId) {
      throw createIdConflictError();
    }
  });
  return getTrip(context, ownerId, input.id);
}
