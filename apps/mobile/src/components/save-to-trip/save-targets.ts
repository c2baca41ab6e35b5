import type { CalendarDate } from '@wayword/contract/calendar-date';
import type { Trip } from '@wayword/contract/trip';
import type { TripItem } from '@wayword/contract/trip-item';

import { matchDestination, type DestinationMatch } from '../trip/destination-match';
import { getTripGroup, sortTrips } from '../trip/trip-schedule';
import type { SaveRequest, SaveSource } from './save-request';

export type SaveTarget = {
  trip: Trip;
  match: DestinationMatch | null;
  isPast: boolean;
  /** The trip's items that hold one of the request's sources. */
  savedItems: TripItem[];
  unsavedSources: SaveSource[];
};

const matchRanks = { city: 0, country: 1, none: 2 };
const matchLabels = { city: 'same city', country: 'same country' };

/** A guide may link one tip from two sections. */
export function getDistinctSources({ sources }: SaveRequest): SaveSource[] {
  return [...new Map(sources.map((source) => [source.sourceId, source])).values()];
}

function buildSaveTarget(trip: Trip, request: SaveRequest, today: CalendarDate): SaveTarget {
  const itemsBySourceId = new Map(trip.items.map((item) => [item.sourceId, item]));
  const savedItems: TripItem[] = [];
  const unsavedSources: SaveSource[] = [];
  for (const source of getDistinctSources(request)) {
    const sourceIds = [source.sourceId, ...(source.equivalentIds ?? [])];
    const savedItem = sourceIds.map((id) => itemsBySourceId.get(id)).find(Boolean);
    if (savedItem) savedItems.push(savedItem);
    else unsavedSources.push(source);
  }
  const isPast = getTripGroup(trip, today) === 'past';
  return { trip, match: matchDestination(trip, request), isPast, savedItems, unsavedSources };
}

/** Trips to the request's city come first, then trips to its country, then the rest. */
export function listSaveTargets(
  trips: readonly Trip[],
  request: SaveRequest,
  today: CalendarDate,
): SaveTarget[] {
  return sortTrips(trips, today)
    .map((trip) => buildSaveTarget(trip, request, today))
    .sort(
      (first, second) => matchRanks[first.match ?? 'none'] - matchRanks[second.match ?? 'none'],
    );
}

export function shouldOfferBucketListTrip(
  targets: readonly SaveTarget[],
  { city }: SaveRequest,
): boolean {
  return city !== '' && !targets.some(({ match, isPast }) => match === 'city' && !isPast);
}

/** "saved here", "3 of 8 saved", "same city" or null. */
export function describeSaveTarget({
  match,
  savedItems,
  unsavedSources,
}: SaveTarget): string | null {
  if (unsavedSources.length === 0) return 'saved here';
  if (savedItems.length > 0)
    return `${savedItems.length} of ${savedItems.length + unsavedSources.length} saved`;
  return match && matchLabels[match];
}
