import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Trip } from '@wayword/contract/trip';
import type { TripItem } from '@wayword/contract/trip-item';

import type { TripChange } from '../store/server-change';

export type TripsById = Record<string, Trip>;

export function indexItems(items: TripItem[]): Map<string, TripItem> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Keeps the identity of every unchanged item, so that only changed rows render again. */
function shareUnchangedParts(previous: Trip | undefined, trip: Trip): Trip {
  if (!previous) return trip;
  const { items: previousItems, ...previousFields } = previous;
  const { items: nextItems, ...nextFields } = trip;
  const previousItemsById = indexItems(previousItems);
  const fields = copyWithStructuralSharing(previousFields, nextFields);
  const items = nextItems.map((item) =>
    copyWithStructuralSharing(previousItemsById.get(item.id), item),
  );
  const hasSameItems =
    items.length === previousItems.length &&
    items.every((item) => item === previousItemsById.get(item.id));
  return fields === previousFields && hasSameItems ? previous : { ...fields, items };
}

export function applyTripChange(trips: TripsById, change: TripChange): TripsById {
  const { [change.tripId]: previous, ...otherTrips } = trips;

  if (change.kind === 'trip') {
    if (!change.trip) return previous ? otherTrips : trips;
    const trip = shareUnchangedParts(previous, change.trip);
    return trip === previous ? trips : { ...trips, [trip.id]: trip };
  }

  if (!previous) return trips;
  const itemsById = indexItems(previous.items);
  for (const item of change.items) {
    itemsById.set(item.id, copyWithStructuralSharing(itemsById.get(item.id), item));
  }
  for (const itemId of change.removedItemIds) itemsById.delete(itemId);
  return { ...trips, [previous.id]: { ...previous, items: [...itemsById.values()] } };
}
