import { countDays, toCalendarDate, type CalendarDate } from '@wayword/contract/calendar-date';
import { formatDateRange } from '@wayword/contract/date-format';
import { countLimits } from '@wayword/contract/limits';
import type { TripSummary } from '@wayword/contract/trip';

export const tripGroups = ['upcoming', 'bucketList', 'past'] as const;
export type TripGroup = (typeof tripGroups)[number];

type TripDates = Pick<TripSummary, 'startDate' | 'endDate'>;
type ScheduledTrip = TripDates & Pick<TripSummary, 'bucketList'>;

/** The date in the device's time zone. */
export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

/** A trip is past from the day after its end, whether or not it is on the bucket list. */
export function getTripGroup(trip: ScheduledTrip, today: CalendarDate): TripGroup {
  if (trip.endDate !== null && trip.endDate < today) return 'past';
  return trip.bucketList ? 'bucketList' : 'upcoming';
}

/** Ascending, with null last. */
function compareDates(first: string | null, second: string | null): number {
  if (first === second) return 0;
  return second === null || (first !== null && first < second) ? -1 : 1;
}

/** Sorts by group: upcoming trips soonest first, past trips latest first, the rest newest first. */
export function sortTrips<Item extends TripSummary>(
  trips: readonly Item[],
  today: CalendarDate,
): Item[] {
  function compareSchedules(first: Item, second: Item): number {
    const group = getTripGroup(first, today);
    const groupOrder = tripGroups.indexOf(group) - tripGroups.indexOf(getTripGroup(second, today));
    if (groupOrder !== 0 || group === 'bucketList') return groupOrder;
    if (group === 'past') return compareDates(second.endDate, first.endDate);
    return compareDates(first.startDate ?? first.endDate, second.startDate ?? second.endDate);
  }
  return [...trips].sort(
    (first, second) =>
      compareSchedules(first, second) || compareDates(second.createdAt, first.createdAt),
  );
}

/** The day of the trip that `today` is, counted from 1, or null outside the trip. */
export function getCurrentDay(
  { startDate, endDate }: TripDates,
  today: CalendarDate,
): number | null {
  if (startDate === null || today < startDate || (endDate !== null && today > endDate)) return null;
  const day = countDays(startDate, today);
  return day <= countLimits.tripDays ? day : null;
}

/** "In 12 days", "Tomorrow" or "Day 2 of 5". Null for a trip that is undated or over. */
export function formatCountdown(trip: TripDates, today: CalendarDate): string | null {
  const { startDate, endDate } = trip;
  if (startDate === null) return null;
  if (today < startDate) {
    const daysLeft = countDays(today, startDate) - 1;
    return daysLeft === 1 ? 'Tomorrow' : `In ${daysLeft} days`;
  }
  const day = getCurrentDay(trip, today);
  if (day === null) return null;
  return endDate === null ? `Day ${day}` : `Day ${day} of ${countDays(startDate, endDate)}`;
}

/** "3–7 May", "Bucket list" or "No dates yet". */
export function formatSchedule({ startDate, endDate, bucketList }: ScheduledTrip): string {
  return formatDateRange(startDate, endDate) ?? (bucketList ? 'Bucket list' : 'No dates yet');
}
