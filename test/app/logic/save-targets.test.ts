import type { Trip } from '@wayword/contract/trip';
import { expect, test } from 'vitest';

import type { SaveRequest, SaveSource } from '@/components/save-to-trip/save-request';
import {
  describeSaveTarget,
  listSaveTargets,
  shouldOfferBucketListTrip,
} from '@/components/save-to-trip/save-targets';

import { buildItemModel, buildTripModel } from '../../support/trip-models';

const tip: SaveSource = { sourceType: 'answerTip', sourceId: 'tip' };
const request: SaveRequest = { city: 'São Paulo', country: 'BR', sources: [tip] };
const sameCity = { title: 'city', destination: 'sao paulo', country: null };
const tripWithTip = buildTripModel({ items: [buildItemModel('saved', { sourceId: 'tip' })] });

function listTargets(trips: Trip[], sources = [tip]) {
  return listSaveTargets(trips, { ...request, sources }, '2027-01-08');
}

test('lists trips to the city first, then trips to its whole country', () => {
  const targets = listTargets([
    buildTripModel(),
    buildTripModel({ title: 'country', destination: 'Brazil', country: 'BR' }),
    buildTripModel({ ...sameCity, bucketList: true }),
  ]);
  expect(targets.map(describeSaveTarget)).toEqual(['same city', 'same country', null]);
});

test('a city of the same name in another country does not match', () => {
  expect(listTargets([buildTripModel({ ...sameCity, country: 'PT' })])).toMatchObject([
    { match: null },
  ]);
});

test.each<[string, Partial<Trip>, boolean]>([
  ['another city', {}, true],
  ['the city in the past', { ...sameCity, startDate: '2026-01-01', endDate: '2026-01-02' }, true],
  ['the city', sameCity, false],
])('with a trip to %s, the offer of a bucket-list trip follows', (_name, fields, isOffered) => {
  expect(shouldOfferBucketListTrip(listTargets([buildTripModel(fields)]), request)).toBe(isOffered);
});

test('a trip that holds another tip on the same place counts as saved', () => {
  const targets = listTargets(
    [tripWithTip],
    [{ ...tip, sourceId: 'other', equivalentIds: ['tip'] }],
  );
  expect(targets.map(describeSaveTarget)).toEqual(['saved here']);
});

test('of several sources, saves each that the trip lacks once', () => {
  const newTip = { ...tip, sourceId: 'new' };
  const [target] = listTargets([tripWithTip], [tip, newTip, newTip]);
  expect(target!.unsavedSources).toEqual([newTip]);
  expect(describeSaveTarget(target!)).toBe('1 of 2 saved');
});
