import { compareItemPositions } from '@wayword/contract/item-position';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createItemDraft } from '@/lib/trips/item-draft';

import { buildItemModel } from '../../support/trip-models';

const idArbitrary = fc.constantFrom(...'abcdefgh');
// Few positions, so that many items share one.
const itemArbitrary = fc
  .tuple(idArbitrary, fc.integer({ min: -2, max: 2 }))
  .map(([id, position]) => buildItemModel(id, { position }));

test('a draft lists the same items as sorting after every change', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(itemArbitrary, { selector: ({ id }) => id }),
      fc.array(fc.oneof(itemArbitrary, idArbitrary)),
      (items, changes) => {
        const draft = createItemDraft(items);
        const expectedItems = new Map(items.map((item) => [item.id, item]));
        for (const change of changes) {
          if (typeof change === 'string') {
            draft.removeItem(change);
            expectedItems.delete(change);
          } else {
            draft.setItem(change);
            expectedItems.set(change.id, change);
          }
          expect(draft.listItems()).toEqual([...expectedItems.values()].sort(compareItemPositions));
        }
      },
    ),
    { seed: 1 },
  );
});

test('a draft does not change another draft of the same items', () => {
  const items = [buildItemModel('lunch')];
  const draft = createItemDraft(items);
  draft.removeItem('lunch');
  draft.listItems();

  expect(createItemDraft(items).listItems()).toMatchObject([{ id: 'lunch' }]);
});
