import type { TripItem } from '@wayword/contract/trip-item';
import { describe, expect, test } from 'vitest';

import { buildItinerary, listPins } from '@/components/trip/itinerary';
import { summarizeItem } from '@/features/trip-detail/plan/item-text';
import {
  buildCategoryRows,
  buildDayRows,
  buildMapRows,
  findRowIndex,
  type PlanRowData,
} from '@/features/trip-detail/plan/plan-rows';

import { buildItemModel, buildItemSource, buildTripModel } from '../../support/trip-models';

function describeRow(row: PlanRowData) {
  if (row.kind === 'day') return `day ${row.day}`;
  if (row.kind === 'emptyDays') return `days ${row.day}–${row.lastDay}`;
  if (row.kind === 'section') return row.label;
  return row.missingField ? `${row.item.title} without ${row.missingField}` : row.item.title;
}

function buildUndatedItinerary(items: TripItem[]) {
  return buildItinerary({ startDate: null, endDate: null, items });
}

function buildRows(items: TripItem[], options: Partial<Parameters<typeof buildDayRows>[1]>) {
  return buildDayRows(buildUndatedItinerary(items), {
    dayCount: 2,
    currentDay: null,
    showsAllDays: false,
    ...options,
  });
}

describe('itinerary', () => {
  test('numbers places by day, and skips plain notes', () => {
    const itinerary = buildUndatedItinerary([
      buildItemModel('unscheduled'),
      buildItemModel('second day', { day: 2 }),
      buildItemModel('first day', { day: 1 }),
      buildItemModel('keys', { day: 1, sourceType: 'note' }),
    ]);
    expect(itinerary.map(({ item, number }) => `${number} ${item.title}`)).toEqual([
      '1 first day',
      'null keys',
      '2 second day',
      '3 unscheduled',
    ]);
  });

  test('an item on day 5 of a trip shortened to 3 days is unscheduled', () => {
    const trip = buildTripModel({
      endDate: '2027-05-05',
      items: [buildItemModel('a', { day: 5 })],
    });
    expect(buildItinerary(trip)).toMatchObject([{ day: null }]);
  });

  test('a pin has its row’s number, and longitude 0 is a pin', () => {
    const itinerary = buildUndatedItinerary([
      buildItemModel('a'),
      buildItemModel('b', { lat: 51.4779, lng: 0 }),
    ]);
    expect(listPins(itinerary)).toMatchObject([{ label: 'b', number: 2, lng: 0 }]);
  });
});

describe('rows by day', () => {
  test('lists every day, then the unscheduled items', () => {
    const rows = buildRows([buildItemModel('a'), buildItemModel('b', { day: 2 })], { dayCount: 3 });
    expect(rows.map(describeRow)).toEqual(['day 1', 'day 2', 'b', 'day 3', 'day null', 'a']);
  });

  test('collapses long runs of empty days', () => {
    const rows = buildRows([buildItemModel('a', { day: 400 })], { dayCount: 730 });
    expect(rows.map(describeRow)).toEqual([
      'day 1',
      'days 2–399',
      'day 400',
      'a',
      'day 401',
      'days 402–730',
      'day null',
    ]);
  });

  test('never collapses the current day', () => {
    expect(buildRows([], { dayCount: 100, currentDay: 50 }).map(describeRow)).toContain('day 50');
  });

  test('shows all days on request', () => {
    expect(buildRows([], { dayCount: 730, showsAllDays: true })).toHaveLength(731);
  });

  test('scrolls to the collapsed row that holds a day', () => {
    const rows = buildRows([buildItemModel('a', { day: 400 })], { dayCount: 730 });
    expect(describeRow(rows[findRowIndex(rows, { day: 500 })!]!)).toBe('days 402–730');
  });
});

describe('rows by category and for the map', () => {
  const itinerary = buildUndatedItinerary([
    buildItemModel('clams', { category: 'food', lat: 38.7, lng: -9.1 }),
    buildItemModel('keys', { sourceType: 'note' }),
    buildItemModel('museum'),
  ]);

  test('offers to add a missing category', () => {
    expect(buildCategoryRows(itinerary).map(describeRow)).toEqual([
      'Food · 1',
      'clams',
      'No category yet · 1',
      'museum without category',
      'Notes · 1',
      'keys',
    ]);
  });

  test('offers to add a missing pin', () => {
    expect(buildMapRows(itinerary).map(describeRow)).toEqual([
      'No pin yet · 1',
      'museum without pin',
      'On the map · 1',
      'clams',
      'Notes · 1',
      'keys',
    ]);
  });
});

describe('row summary', () => {
  const guest = { name: 'Aunt Rosa', userId: null, text: 'Go at six.\nAsk for upstairs.' };
  const wordless = { name: 'Inês Rocha', userId: 'ines', text: '' };

  test.each<[string, Partial<TripItem>]>([
    ['Inês: “Walk down, not up.”', { source: buildItemSource() }],
    [
      'Aunt Rosa +1: “Go at six. Ask for upstairs.”',
      { source: buildItemSource({ recommendations: [guest, wordless] }) },
    ],
    [
      'From Inês · Low cost',
      { source: buildItemSource({ recommendations: [wordless], budgetBand: 1 }) },
    ],
    ['Marta: “Cash only”', { sourceType: 'note', recommendedBy: 'Marta', note: 'Cash only' }],
    ['example.com · added by Tom', { sourceType: 'web', url: 'https://www.example.com/bars' }],
    ['Note · added by Tom', { sourceType: 'note' }],
  ])('reads %s', (expected, fields) => {
    expect(summarizeItem(buildItemModel('a', fields), 'Tom Okafor')).toBe(expected);
  });
});
