import type { CalendarDate } from '@wayword/contract/calendar-date';
import type { Trip } from '@wayword/contract/trip';

import {
  getTripGroup,
  sortTrips,
  tripGroups,
  type TripGroup,
} from '@/components/trip/trip-schedule';

export type TripListRow =
  | { kind: 'heading'; id: string; label: string }
  | { kind: 'nextTrip' | 'ticket'; id: string; trip: Trip };

const groupLabels: Record<TripGroup, string> = {
  upcoming: 'Upcoming',
  bucketList: 'Bucket list',
  past: 'Past',
};

/** A heading and its trips for each group that has any. */
export function buildTripListRows(trips: readonly Trip[], today: CalendarDate): TripListRow[] {
  const sortedTrips = sortTrips(trips, today);
  return tripGroups.flatMap((group): TripListRow[] => {
    const tripRows = sortedTrips
      .filter((trip) => getTripGroup(trip, today) === group)
      .map((trip, index): TripListRow => ({
        kind: group === 'upcoming' && index === 0 ? 'nextTrip' : 'ticket',
        id: trip.id,
        trip,
      }));
    return tripRows.length === 0
      ? []
      : [{ kind: 'heading', id: group, label: groupLabels[group] }, ...tripRows];
  });
}
