import type { CalendarDate } from './calendar-date';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

function getMonthName(date: string): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

/** "3 May", or "3 May 2028" outside `currentYear`. */
export function formatDate(date: CalendarDate, currentYear = new Date().getFullYear()): string {
  const dayAndMonth = `${getDayOfMonth(date)} ${getMonthName(date).slice(0, 3)}`;
  return getYear(date) === currentYear ? dayAndMonth : `${dayAndMonth} ${getYear(date)}`;
}

/** "May", or "May 2028" outside `currentYear`. Takes a month ("2027-05") or a date. */
export function formatMonth(month: string, currentYear = new Date().getFullYear()): string {
  const name = getMonthName(month);
  return getYear(month) === currentYear ? name : `${name} ${getYear(month)}`;
}

/** "3–7 May" or "30 Oct–1 Nov", with the year outside `currentYear`. Null without dates. */
export function formatDateRange(
  startDate: CalendarDate | null,
  endDate: CalendarDate | null,
  currentYear = new Date().getFullYear(),
): string | null {
  if (startDate === null) return endDate && `Until ${formatDate(endDate, currentYear)}`;
  if (endDate === null) return `From ${formatDate(startDate, currentYear)}`;

  const endLabel = formatDate(endDate, currentYear);
  if (startDate === endDate) return endLabel;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  if (isSameMonth) return `${getDayOfMonth(startDate)}–${endLabel}`;
  return `${formatDate(startDate, getYear(endDate))}–${endLabel}`;
}
