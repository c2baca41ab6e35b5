import type { Trip } from '@wayword/contract/trip';
import { useMemo } from 'react';

import { buildItinerary, type ItineraryEntry } from '@/components/trip/itinerary';
import { countAvailableDays, type Day } from '@/components/trip/trip-days';
import { getCurrentDay } from '@/components/trip/trip-schedule';
import { useToday } from '@/components/trip/use-today';

/** A trip with what its views and sheets derive from it. */
export type Plan = { trip: Trip; itinerary: ItineraryEntry[]; dayCount: number; currentDay: Day };

export function usePlan(trip: Trip): Plan {
  const currentDay = getCurrentDay(trip, useToday());
  return useMemo(
    () => ({
      trip,
      itinerary: buildItinerary(trip),
      dayCount: countAvailableDays(trip, currentDay),
      currentDay,
    }),
    [trip, currentDay],
  );
}
