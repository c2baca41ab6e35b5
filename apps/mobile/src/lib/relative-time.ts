import { toCalendarDate } from '@wayword/contract/calendar-date';
import { formatDate } from '@wayword/contract/date-format';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** "just now", "5 min", "2 h" or "1 d". From one week on, the date in the device's time zone. */
export function formatRelativeTime(instant: string, now: Date = new Date()): string {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min`;
  if (minuteCount < MINUTES_PER_DAY) return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h`;
  if (minuteCount < MINUTES_PER_WEEK) return `${Math.floor(minuteCount / MINUTES_PER_DAY)} d`;
  return formatDate(toCalendarDate(instant), now.getFullYear());
}
