import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

import { countLimits } from './limits';

/** A day with no time or zone, written as "2027-05-03". Such strings sort chronologically. */
export type CalendarDate = string;

export const calendarDateSchema = z.iso
  .date('Dates are written as year-month-day, like 2027-05-03.')
  .refine((date) => date >= '1900' && date < '2200', 'Dates must be between 1900 and 2199.');

/** The day on which `instant` falls in the local time zone. */
export function toCalendarDate(instant: Date | string): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Counts both ends: a range that starts and ends on one date has one day. */
export function countDays(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

/** Returns the message for an invalid range. A range with a missing end is valid. */
export function findDateRangeError(
  startDate: CalendarDate | null | undefined,
  endDate: CalendarDate | null | undefined,
): string | null {
  if (!startDate || !endDate) return null;
  if (endDate < startDate) return 'The end date can’t be before the start date.';
  if (countDays(startDate, endDate) > countLimits.tripDays) {
    return `A trip can last at most ${countLimits.tripDays} days.`;
  }
  return null;
}
