import { toCalendarDate } from '@wayword/contract/calendar-date';
import { formatDate, formatDateRange } from '@wayword/contract/date-format';
import { countLimits } from '@wayword/contract/limits';
import { countTripDays, type Trip } from '@wayword/contract/trip';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

/** A day of a trip, counted from 1. Null is "not on a day yet". */
export type Day = number | null;

export const UNSCHEDULED_LABEL = 'Not on a day yet';
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** The days that take items. A trip of unknown length has one more than it has used. */
export function countAvailableDays(
  trip: Pick<Trip, 'startDate' | 'endDate' | 'items'>,
  currentDay: Day,
): number {
  const dayCount = countTripDays(trip);
  if (dayCount !== null) return dayCount;
  const lastUsedDay = Math.max(0, ...trip.items.map((item) => item.day ?? 0));
  return Math.min(Math.max(lastUsedDay + 1, currentDay ?? 0), countLimits.tripDays);
}

function getDayDate(startDate: string, day: number): string {
  return toCalendarDate(addDays(parseISO(startDate), day - 1));
}

/** "Day 1 · Mon 3 May", "Day 1" without `startDate`, and with " · Today" on `currentDay`. */
export function formatDay(day: Day, startDate: string | null, currentDay: Day = null): string {
  if (day === null) return UNSCHEDULED_LABEL;
  if (startDate === null) return `Day ${day}`;
  const date = getDayDate(startDate, day);
  const startYear = parseISO(startDate).getFullYear();
  const label = `Day ${day} · ${WEEKDAY_NAMES[parseISO(date).getDay()]} ${formatDate(date, startYear)}`;
  return day === currentDay ? `${label} · Today` : label;
}

/** "Days 2–14 · 4–16 May". */
export function formatDayRange(
  firstDay: number,
  lastDay: number,
  startDate: string | null,
): string {
  const label = `Days ${firstDay}–${lastDay}`;
  if (startDate === null) return label;
  const startYear = parseISO(startDate).getFullYear();
  return `${label} · ${formatDateRange(getDayDate(startDate, firstDay), getDayDate(startDate, lastDay), startYear)}`;
}
