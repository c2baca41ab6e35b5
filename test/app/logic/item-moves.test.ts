import { compareItemPositions } from '@wayword/contract/item-position';
import type { TripItem } from '@wayword/contract/trip-item';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildItinerary } from '@/components/trip/itinerary';
import {
  findAdjacentTarget,
  findDropTarget,
  planMove,
} from '@/features/trip-detail/plan/item-moves';
import { buildDayRows, type PlanRowData } from '@/features/trip-detail/plan/plan-rows';

import { buildItemModel, buildTripModel } from '../../support/trip-models';

const first = buildItemModel('first', { day: 1, position: 10 });
const second = buildItemModel('second', { day: 1, position: 20 });
const unscheduled = buildItemModel('unscheduled', { position: 30 });

function buildPlan(items: TripItem[] = [first, second, unscheduled]) {
  const itinerary = buildItinerary(buildTripModel({ items: items.toSorted(compareItemPositions) }));
  return {
    itinerary,
    rows: buildDayRows(itinerary, { dayCount: 3, currentDay: null, showsAllDays: false }),
  };
}

function getRowName(row: PlanRowData) {
  return row.kind === 'item' ? row.item.id : row.kind;
}

test('a move to another day changes only the moved item', () => {
  expect(planMove(buildPlan().itinerary, unscheduled, { day: 1, index: 1 })).toEqual([
    { itemId: 'unscheduled', changes: { day: 1, position: 15 } },
  ]);
});

test('a move within a day leaves the day out of the edit', () => {
  expect(planMove(buildPlan().itinerary, first, { day: 1, index: Infinity })).toEqual([
    { itemId: 'first', changes: { position: expect.toSatisfy((position) => position > 20) } },
  ]);
});

test('a drop above the first heading targets the top of day 1', () => {
  expect(findDropTarget(buildPlan().rows, 2, 0)).toEqual({ day: 1, index: 0 });
});

test('the first item of a day can move down but not up', () => {
  const { itinerary } = buildPlan();
  expect(findAdjacentTarget(itinerary, itinerary[0]!, -1)).toBeNull();
  expect(findAdjacentTarget(itinerary, itinerary[0]!, 1)).toEqual({ day: 1, index: 1 });
});

test('a dropped row stays where it was dropped, also among equal positions', () => {
  const placement = fc.record({ day: fc.constantFrom(1, 2, 3, null), position: fc.nat(3) });
  fc.assert(
    fc.property(
      fc.array(placement, { minLength: 1 }),
      fc.nat(),
      fc.nat(),
      (placements, itemChoice, slotChoice) => {
        const items = placements.map((fields, index) => buildItemModel(`item ${index}`, fields));
        const { itinerary, rows } = buildPlan(items);
        const item = items[itemChoice % items.length]!;
        const expectedNames = rows.map(getRowName);
        const from = expectedNames.indexOf(item.id);
        const to = 1 + (slotChoice % (rows.length - 1));
        expectedNames.splice(to, 0, ...expectedNames.splice(from, 1));

        const moves = planMove(itinerary, item, findDropTarget(rows, from, to));

        const movedItems = items.map((each) => ({
          ...each,
          ...moves.find(({ itemId }) => itemId === each.id)?.changes,
        }));
        expect(buildPlan(movedItems).rows.map(getRowName)).toEqual(expectedNames);
      },
    ),
    { seed: 4, numRuns: 500 },
  );
});
