import {
  compareItemPositions,
  getPositionBetween,
  POSITION_STEP,
  respaceItems,
} from '@wayword/contract/item-position';
import fc from 'fast-check';
import { expect, test } from 'vitest';

function createItems(positions) {
  return positions.map((position, index) => ({ id: `item-${index}`, day: 1, position }));
}

test('items with room between them are not re-spaced', () => {
  expect(respaceItems(createItems([1, 1.5, POSITION_STEP]))).toEqual([]);
});

test('equal positions on different days are not re-spaced', () => {
  const items = createItems([1, 1]).map((item, index) => ({ ...item, day: index + 1 }));
  expect(respaceItems(items)).toEqual([]);
});

test('a tie moves only the second of the two items', () => {
  const items = createItems([POSITION_STEP, POSITION_STEP, 2 * POSITION_STEP]);
  expect(respaceItems(items).map((item) => item.id)).toEqual(['item-1']);
});

test('re-spacing keeps the order and leaves room between all siblingItems', () => {
  const position = fc.oneof(
    fc.constantFrom(0, 1e-9, 1, 1024, 1e15),
    fc.double({ min: -1e15, max: 1e15, noNaN: true }),
  );
  const property = fc.property(fc.array(position, { minLength: 2 }), (positions) => {
    const items = createItems(positions).sort(compareItemPositions);
    const changes = new Map(respaceItems(items).map((item) => [item.id, item.position]));
    const respaced = items.map((item) => changes.get(item.id) ?? item.position);
    for (let index = 1; index < respaced.length; index++) {
      expect(respaced[index]).toBeGreaterThan(respaced[index - 1]);
    }
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [undefined, undefined, POSITION_STEP],
  [10, undefined, 10 + POSITION_STEP],
  [undefined, 10, 10 - POSITION_STEP],
  [10, 11, 10.5],
])('the position between %s and %s is %s', (previous, next, expected) => {
  expect(getPositionBetween(previous, next)).toBe(expected);
});
