import type { Trip } from '@wayword/contract/trip';

import { readItemsJson } from '../../postgres/trips/trip-items';
import { findTripHeader } from '../../postgres/trips/trips';
import type { Context } from '../context';
import { SerializedJson } from '../serialized-json';
import { createTripNotFoundError } from './trip-access';

/** Every member gets every item, but only the sources and profiles that they may see. */
export async function getSerializedTrip(
  { database, settings: { publicUrl } }: Context,
  viewerId: string,
  tripId: string,
): Promise<SerializedJson<Trip>> {
  const header = await findTripHeader(database, publicUrl, viewerId, tripId);
  if (!header) throw createTripNotFoundError();
  const fields: Omit<Trip, 'items'> = {
    ...header,
    inviteUrl: `${publicUrl}/i/${header.inviteToken}`,
  };
  const fieldsJson = JSON.stringify(fields).slice(1, -1);
  const itemsJson = await readItemsJson(database, publicUrl, viewerId, tripId);
  return new SerializedJson(
    Buffer.concat([Buffer.from(`{${fieldsJson},"items":`), itemsJson, Buffer.from('}')]),
  );
}

export async function getTrip(context: Context, viewerId: string, tripId: string): Promise<Trip> {
  return (await getSerializedTrip(context, viewerId, tripId)).parse();
}
