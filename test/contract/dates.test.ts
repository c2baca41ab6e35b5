import { calendarDateSchema, countDays, findDateRangeError } from '@wayword/contract/calendar-date';
import { formatDateRange, formatMonth } from '@wayword/contract/date-format';
import { expect, test } from 'vitest';

test.each(['2027-02-29', '2027-5-3', '03/05/2027', '2027-05-03T00:00:00Z', '0000-01-01'])(
  '%s is not a calendar date',
  (text) => {
    expect(calendarDateSchema.safeParse(text).success).toBe(false);
  },
);

test.each([
  ['2027-05-03', '2027-05-03', 1],
  ['2027-10-30', '2027-11-01', 3],
  ['2028-02-28', '2028-03-01', 3],
])('%s to %s has %i days', (startDate, endDate, dayCount) => {
  expect(countDays(startDate, endDate)).toBe(dayCount);
});

test.each([
  ['2027-05-03', '2027-05-02', 'The end date can’t be before the start date.'],
  ['2029-01-01', '2031-01-01', 'A trip can last at most 730 days.'],
  ['2029-01-01', '2030-12-31', null],
  ['2027-05-03', null, null],
])('the error for %s to %s is %j', (startDate, endDate, message) => {
  expect(findDateRangeError(startDate, endDate)).toBe(message);
});

test.each([
  ['2027-05-03', '2027-05-07', '3–7 May'],
  ['2027-05-03', '2027-05-03', '3 May'],
  ['2027-10-30', '2027-11-01', '30 Oct–1 Nov'],
  ['2028-05-03', '2028-05-07', '3–7 May 2028'],
  ['2027-12-30', '2028-01-02', '30 Dec 2027–2 Jan 2028'],
  ['2027-05-03', null, 'From 3 May'],
  [null, '2027-05-07', 'Until 7 May'],
  [null, null, null],
])('in 2027, %s to %s reads %j', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate, 2027)).toBe(expected);
});

test('a month has its year only outside the current one', () => {
  expect([formatMonth('2027-05', 2027), formatMonth('2028-05', 2027)]).toEqual(['May', 'May 2028']);
});
