import type { Trip } from '@wayword/contract/trip';

import { listItems } from '../../postgres/trip-items';
import { findTripHeader } from '../../postgres/trips';
import type { Context } from '../context';
import { createTripNotFoundError } from './trip-access';

/** Every member gets every item, but only the sources and profiles that they may see. */
export async function getTrip(
  { database, settings: { publicUrl } }: Context,
  viewerId: string,
  tripId: string,
): Promise<Trip> {
  const header = await findTripHeader(database, publicUrl, viewerId, tripId);
  if (!header) throw createTripNotFoundError();
  const items = await listItems(database, publicUrl, viewerId, tripId);
  return { ...header, inviteUrl: `${publicUrl}/i/${header.inviteToken}`, items };
}
