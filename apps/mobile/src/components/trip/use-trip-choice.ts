import type { Trip } from '@wayword/contract/trip';
import { useState } from 'react';

import { useTrips } from '@/lib/trips/trip-hooks';

import { sortTrips } from './trip-schedule';
import { useToday } from './use-today';

export type TripChoice = {
  trips: Trip[];
  /** Undefined only while there are no trips. */
  selectedTrip: Trip | undefined;
  /** True if the screen was opened from the selected trip, so that there is nothing to choose. */
  isFixed: boolean;
  selectTrip: (tripId: string) => void;
};

/**
 * The trip that a screen saves into: `fixedTripId` or the user's pick, else the first one that
 * `isPreferred`, else their next trip.
 */
export function useTripChoice(
  fixedTripId: string | undefined,
  isPreferred: (trip: Trip) => boolean = () => false,
): TripChoice {
  const trips = sortTrips(useTrips().items, useToday());
  const [selectedId, selectTrip] = useState(fixedTripId);
  const selectedTrip =
    trips.find((trip) => trip.id === selectedId) ?? trips.find(isPreferred) ?? trips[0];
  const isFixed = fixedTripId !== undefined && selectedTrip?.id === fixedTripId;
  return { trips, selectedTrip, isFixed, selectTrip };
}
