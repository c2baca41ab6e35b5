import { getPositionBetween } from '@wayword/contract/item-position';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { setUpTestServer } from '../../support/test-server';
import { addItem, createSharedTrip, editItem, listItems } from '../../support/trips';

const server = setUpTestServer();
let ana, ben, trip, item;

/** An instant `minute` minutes into a day in the past. */
function createInstant(minute) {
  return new Date(Date.UTC(2020, 0, 1, 0, minute)).toISOString();
}

beforeAll(async () => {
  [ana, ben] = await Promise.all([server.createUser(), server.createUser()]);
});

beforeEach(async () => {
  trip = await createSharedTrip(ana, ben);
  item = await addItem(ana, trip, { note: 'Book ahead', updatedAt: createInstant(0) });
});

describe('merging', () => {
  test('the reply to an edit is the item as it is stored', async () => {
    const changes = { title: 'Dinner', category: 'food', lat: 51.4779, lng: 0, visited: true };
    const result = await editItem(ben, item, changes);
    expect(result).toMatchObject({ applied: true, item: changes });
    expect(await listItems(ana, trip)).toEqual([result.item]);
  });

  test('when the earlier rename arrives last, the later name is kept', async () => {
    await editItem(ana, item, { title: 'Later', updatedAt: createInstant(2) });
    const result = await editItem(ben, item, { title: 'Earlier', updatedAt: createInstant(1) });
    expect(result).toMatchObject({
      applied: false,
      conflictingFields: ['title'],
      item: { title: 'Later' },
    });
  });

  test('a restamped tick survives beside a later rename', async () => {
    await editItem(ana, item, { title: 'Later', updatedAt: createInstant(2) });
    await editItem(ben, item, {
      visited: true,
      editedAt: createInstant(1),
      updatedAt: createInstant(3),
    });
    expect(await listItems(ana, trip)).toMatchObject([{ title: 'Later', visited: true }]);
  });

  test('an edit from a fast clock does not beat the next edit', async () => {
    await editItem(ana, item, { title: 'Fast', updatedAt: '2999-01-01T00:00:00Z' });
    expect((await editItem(ben, item, { title: 'Next' })).item.title).toBe('Next');
  });

  test('the item keeps the note that another member replaced', async () => {
    await editItem(ben, item, { note: 'Walk in' });
    expect(await listItems(ana, trip)).toMatchObject([
      { note: 'Walk in', replacedNote: 'Book ahead' },
    ]);
  });

  test('concurrent edits of different fields all survive', async () => {
    const edits = [
      { title: 'Dinner' },
      { note: 'Late' },
      { visited: true },
      { category: 'food' },
      { day: 2 },
    ];
    await Promise.all(
      edits.map((edit) => editItem(ben, item, { ...edit, updatedAt: createInstant(1) })),
    );
    expect(await listItems(ana, trip)).toMatchObject([Object.assign({}, ...edits)]);
  });

  test('of concurrent renames, the one with the latest timestamp is kept', async () => {
    const minutes = [3, 12, 7, 1, 9, 5, 11, 2];
    await Promise.all(
      minutes.map((minute) =>
        editItem(ben, item, { title: `At ${minute}`, updatedAt: createInstant(minute) }),
      ),
    );
    expect(await listItems(ana, trip)).toMatchObject([{ title: 'At 12' }]);
  });
});

describe('moving', () => {
  test('a move changes only the moved item', async () => {
    const second = await addItem(ana, trip);
    const third = await addItem(ana, trip);
    const position = getPositionBetween(item.position, second.position);
    const result = await editItem(ben, third, { position });
    expect(await listItems(ana, trip)).toEqual([item, result.item, second]);
  });

  test('a move to a day that the trip no longer has leaves the item without a day', async () => {
    await editItem(ben, item, { day: 2 });
    expect((await editItem(ben, item, { day: 6 })).item.day).toBeNull();
  });

  test('one gap can be split more often than a double has bits', async () => {
    let second = await addItem(ana, trip);
    let third = await addItem(ana, trip);
    for (let moveCount = 0; moveCount < 60; moveCount++) {
      await editItem(ben, third, { position: getPositionBetween(item.position, second.position) });
      const items = await listItems(ana, trip);
      expect(items.map(({ id }) => id)).toEqual([item.id, third.id, second.id]);
      [, second, third] = items;
    }
  });

  test('items that two devices put at one position are re-spaced with their timestamps unchanged', async () => {
    await addItem(ben, trip, { position: item.position, updatedAt: item.updatedAt });
    const [first, second] = await listItems(ana, trip);
    expect(second.position).toBeGreaterThan(first.position);
    expect([first.updatedAt, second.updatedAt]).toEqual([item.updatedAt, item.updatedAt]);
  });
});
