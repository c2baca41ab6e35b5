import { expect, test } from 'vitest';

import {
  createTripFormValues,
  getTripFormValues,
  tripFormSchema,
} from '@/components/trip/trip-form-values';
import { describeDisplacedItems, diffTripDetails } from '@/features/trip-form/trip-changes';

import { buildItemModel, buildTripModel } from '../../support/trip-models';

test('a blank title becomes the destination', () => {
  const values = { ...createTripFormValues({ city: ' Lisbon ', country: null }), title: ' ' };
  expect(tripFormSchema.parse(values).title).toBe('Lisbon');
});

test('a title that repeats the destination follows a new destination', () => {
  const values = { ...getTripFormValues(buildTripModel()), destination: 'Porto' };
  expect(tripFormSchema.parse(values).title).toBe('Porto');
});

test('an edit holds only what the user changed, with the dates as a pair', () => {
  const trip = buildTripModel();
  const details = tripFormSchema.parse({ ...getTripFormValues(trip), endDate: '2027-05-05' });
  expect(diffTripDetails(trip, details)).toEqual({
    startDate: '2027-05-03',
    endDate: '2027-05-05',
  });
});

test('shortening a trip reports the items past its new last day', () => {
  const items = [3, 4, 5, null].map((day) => buildItemModel(`day ${day}`, { day }));
  expect(
    describeDisplacedItems(items, { startDate: '2027-05-03', endDate: '2027-05-05' }, 'will move'),
  ).toBe('2 tips planned after day 3 will move to “Not on a day yet”.');
});

test('removing the dates displaces no item', () => {
  const items = [buildItemModel('a', { day: 5 })];
  expect(describeDisplacedItems(items, { startDate: null, endDate: null }, 'moved')).toBeNull();
});
