import { afterEach, describe, expect, test, vi } from 'vitest';

import { countAvailableDays, formatDay } from '@/components/trip/trip-days';
import {
  formatCountdown,
  formatSchedule,
  getCurrentDay,
  getToday,
  getTripGroup,
  sortTrips,
} from '@/components/trip/trip-schedule';
import { buildTripListRows } from '@/features/trips/trip-list-rows';

import { buildItemModel, buildTripModel } from '../../support/trip-models';

const undated = { startDate: null, endDate: null };

function setDeviceClock(timeZone: string, instant: string) {
  vi.stubEnv('TZ', timeZone);
  vi.setSystemTime(instant);
}

afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

describe('trip groups', () => {
  test('a trip is upcoming at 23:30 on its last day in the device’s time zone', () => {
    setDeviceClock('America/Los_Angeles', '2027-05-07T23:30:00-07:00');
    expect(getTripGroup(buildTripModel(), getToday())).toBe('upcoming');
  });

  test('a trip is past at 00:30 on the day after its end in the device’s time zone', () => {
    setDeviceClock('Asia/Kolkata', '2027-05-08T00:30:00+05:30');
    expect(getTripGroup(buildTripModel(), getToday())).toBe('past');
  });

  test('a bucket-list trip is past once it has ended', () => {
    const trip = buildTripModel({ bucketList: true });
    expect(getTripGroup(trip, '2027-05-07')).toBe('bucketList');
    expect(getTripGroup(trip, '2027-05-08')).toBe('past');
  });

  test('sorts upcoming trips soonest first with undated ones last, and past trips latest first', () => {
    const trips = [
      buildTripModel({ title: 'older past', startDate: '2025-01-01', endDate: '2025-01-02' }),
      buildTripModel({ title: 'bucket list', ...undated, bucketList: true }),
      buildTripModel({ title: 'undated', ...undated }),
      buildTripModel({ title: 'later', startDate: '2027-09-01', endDate: '2027-09-02' }),
      buildTripModel({ title: 'recent past', startDate: '2026-10-01', endDate: '2026-10-02' }),
      buildTripModel({ title: 'next' }),
    ];
    expect(sortTrips(trips, '2027-01-08').map(({ title }) => title)).toEqual([
      'next',
      'later',
      'undated',
      'bucket list',
      'recent past',
      'older past',
    ]);
  });

  test('the list has no heading for a group without trips', () => {
    const rows = buildTripListRows([buildTripModel({ bucketList: true })], '2027-01-08');
    expect(rows).toMatchObject([{ label: 'Bucket list' }, { kind: 'ticket' }]);
  });
});

describe('trip dates', () => {
  test.each(['Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
    'read the same in %s',
    (timeZone) => {
      setDeviceClock(timeZone, '2027-05-01T12:00:00Z');
      expect(formatSchedule(buildTripModel())).toBe('3–7 May');
      expect(formatDay(1, '2027-05-03')).toBe('Day 1 · Mon 3 May');
    },
  );

  test('a trip across the end of summer time has one day per date', () => {
    setDeviceClock('Europe/Berlin', '2027-10-01T12:00:00Z');
    const trip = buildTripModel({ startDate: '2027-10-30', endDate: '2027-11-01' });
    expect(countAvailableDays(trip, null)).toBe(3);
    expect(formatDay(3, trip.startDate)).toBe('Day 3 · Mon 1 Nov');
  });

  test('a trip whose start is its end has one day', () => {
    expect(countAvailableDays(buildTripModel({ endDate: '2027-05-03' }), null)).toBe(1);
  });

  test('an undated trip offers one day more than it has used, up to the limit', () => {
    const countDaysAfter = (day: number) =>
      countAvailableDays(
        buildTripModel({ ...undated, items: [buildItemModel('a', { day })] }),
        null,
      );
    expect(countDaysAfter(3)).toBe(4);
    expect(countDaysAfter(730)).toBe(730);
  });

  test.each([
    ['2027-04-21', null, 'In 12 days'],
    ['2027-05-02', null, 'Tomorrow'],
    ['2027-05-03', 1, 'Day 1 of 5'],
    ['2027-05-07', 5, 'Day 5 of 5'],
    ['2027-05-08', null, null],
  ])('on %s the current day is %s and the countdown is %s', (today, day, countdown) => {
    expect(getCurrentDay(buildTripModel(), today)).toBe(day);
    expect(formatCountdown(buildTripModel(), today)).toBe(countdown);
  });
});
