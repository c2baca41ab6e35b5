import { getCoordinates } from '@wayword/contract/coordinates';
import { countTripDays, type Trip } from '@wayword/contract/trip';
import type { TripItem } from '@wayword/contract/trip-item';

import type { MapPin } from '../map/map-canvas-props';
import { isPlace } from './item-kind';
import type { Day } from './trip-days';

/** `number` is the same in every view and on the map. Only a place has one. */
export type ItineraryEntry = { kind: 'item'; item: TripItem; day: Day; number: number | null };

/**
 * Groups the items by day, unscheduled ones last, and numbers the places. `trip.items` must be
 * sorted by position, as the store's are.
 */
export function buildItinerary(
  trip: Pick<Trip, 'startDate' | 'endDate' | 'items'>,
): ItineraryEntry[] {
  const lastDay = countTripDays(trip) ?? Infinity;
  const entriesByDay: ItineraryEntry[][] = [];
  const unscheduledEntries: ItineraryEntry[] = [];
  for (const item of trip.items) {
    const day = item.day !== null && item.day <= lastDay ? item.day : null;
    const dayEntries = day === null ? unscheduledEntries : (entriesByDay[day] ??= []);
    dayEntries.push({ kind: 'item', item, day, number: null });
  }

  const entries: ItineraryEntry[] = [];
  for (const dayEntries of [...Object.values(entriesByDay), unscheduledEntries]) {
    entries.push(...dayEntries);
  }
  let placeCount = 0;
  for (const entry of entries) {
    if (isPlace(entry.item)) entry.number = ++placeCount;
  }
  return entries;
}

export function listPins(itinerary: readonly ItineraryEntry[]): MapPin[] {
  return itinerary.flatMap(({ item, number }) => {
    const coordinates = getCoordinates(item);
    if (coordinates === null) return [];
    return {
      ...coordinates,
      id: item.id,
      label: item.title,
      number: number ?? undefined,
      category: item.category,
    };
  });
}
