import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { sweepRemovedItemsJob } from '../../../services/api/src/domain/trip-item/sweep-removed-items';
import { setUpTestServer } from '../../support/test-server';
import {
  addItem,
  buildItem,
  createSharedTrip,
  createTrip,
  editItem,
  getItemParams,
  listItems,
  removeItem,
} from '../../support/trips';

const server = setUpTestServer();
let owner, editor, trip;

beforeAll(async () => {
  [owner, editor] = await Promise.all([server.createUser(), server.createUser()]);
});

beforeEach(async () => {
  trip = await createSharedTrip(owner, editor);
});

function requestAdd(body) {
  return owner.request('addItem', { params: trip, body });
}

function requestBatch(items) {
  return owner.request('addItems', { params: trip, body: { items } });
}

describe('adding', () => {
  test('an editor’s note is seen by the owner', async () => {
    const item = await addItem(editor, trip, { note: 'Book ahead', day: 2, recommendedBy: 'Dad' });
    expect(item).toMatchObject({
      addedBy: editor.id,
      note: 'Book ahead',
      day: 2,
      recommendedBy: 'Dad',
    });
    expect(await listItems(owner, trip)).toEqual([item]);
  });

  test('two notes with one title are two items, in the order they were added', async () => {
    const items = [await addItem(owner, trip), await addItem(owner, trip)];
    expect(await listItems(owner, trip)).toEqual(items);
  });

  test('concurrent replays make one item', async () => {
    const body = buildItem();
    const [item] = await Promise.all([1, 2, 3].map(() => addItem(owner, trip, body)));
    expect(await listItems(owner, trip)).toEqual([item]);
  });

  test('a replay does not undo a later edit', async () => {
    const body = buildItem();
    await editItem(editor, await addItem(owner, trip, body), { title: 'Dinner' });
    expect((await addItem(owner, trip, body)).title).toBe('Dinner');
  });

  test('the id of an item in another trip is refused', async () => {
    const { id } = await addItem(editor, await createTrip(editor));
    expect((await requestAdd(buildItem({ id }))).body.code).toBe('id_conflict');
  });

  test('a creation timestamp from a fast clock does not lock the item', async () => {
    const item = await addItem(owner, trip, { updatedAt: '2999-01-01T00:00:00Z' });
    expect((await editItem(editor, item, { visited: true })).applied).toBe(true);
  });

  test('a note past its limit is refused with the field and the limit', async () => {
    const reply = await requestAdd(buildItem({ note: '🙂'.repeat(2001) }));
    expect(reply.body.fields).toEqual({ note: 'Note can be at most 2,000 characters.' });
  });
});

describe('a batch', () => {
  test('keeps its order', async () => {
    const titles = ['C', 'A', 'B'];
    await requestBatch(titles.map((title) => buildItem({ title })));
    expect((await listItems(owner, trip)).map((item) => item.title)).toEqual(titles);
  });

  test('adds nothing if one item is refused', async () => {
    const reply = await requestBatch([
      buildItem(),
      buildItem({ sourceType: 'post', sourceId: randomUUID() }),
    ]);
    expect(reply.status).toBe(404);
    expect(await listItems(owner, trip)).toEqual([]);
  });

  test('when replayed, omits the items that were removed since', async () => {
    const inputs = [buildItem(), buildItem()];
    const [removedItem, keptItem] = (await requestBatch(inputs)).body.items;
    await removeItem(editor, removedItem);
    expect((await requestBatch(inputs)).body.items).toEqual([keptItem]);
  });
});

test('of concurrent adds to a trip with 1,999 items, exactly one is accepted', async () => {
  await requestBatch(Array.from({ length: 1999 }, () => buildItem()));
  const replies = await Promise.all([1, 2, 3].map(() => requestAdd(buildItem())));
  const refusals = replies.flatMap((reply) => reply.body.message ?? []);
  expect(refusals).toEqual(Array(2).fill('A trip can hold at most 2,000 items.'));
});

describe('a removed item', () => {
  let body, item;

  beforeEach(async () => {
    body = buildItem({ note: 'Book ahead', day: 2, lat: 0, lng: 0, visited: true });
    item = await addItem(owner, trip, body);
    await removeItem(editor, item);
  });

  test('leaves the trip', async () => {
    expect(await listItems(owner, trip)).toEqual([]);
  });

  test('can be removed again', async () => {
    expect(await removeItem(editor, item)).toEqual({ item: null, applied: true });
  });

  test('is not recreated by a replayed create', async () => {
    expect((await requestAdd(body)).body.code).toBe('item_removed');
  });

  test.each([{ title: 'Dinner' }, { day: 1 }])(
    'is not recreated by the edit %j',
    async (changes) => {
      const edit = { ...changes, updatedAt: new Date().toISOString() };
      const reply = await owner.request('editItem', { params: getItemParams(item), body: edit });
      expect(reply.body.code).toBe('item_removed');
    },
  );

  test('is restored whole under a new id', async () => {
    const restored = await addItem(editor, trip, { sourceType: 'note', restoresItemId: item.id });
    expect(restored).toEqual({ ...item, id: restored.id, updatedAt: restored.updatedAt });
  });

  test('cannot be restored into another trip', async () => {
    trip = await createTrip(owner);
    const reply = await requestAdd(buildItem({ sourceType: 'note', restoresItemId: item.id }));
    expect(reply.status).toBe(404);
  });

  describe('after the sweep', () => {
    async function sweepAfterDays(dayCount) {
      await server.database.execute(
        'UPDATE trip_items SET removed_at = now() - make_interval(days => $2) WHERE id = $1',
        [item.id, dayCount],
      );
      await sweepRemovedItemsJob.run(server.context);
    }

    test.each([
      [29, 1],
      [31, 0],
    ])('on day %i has %i rows', async (dayCount, expectedRowCount) => {
      await sweepAfterDays(dayCount);
      const rowCount = await server.database.execute('SELECT FROM trip_items WHERE id = $1', [
        item.id,
      ]);
      expect(rowCount).toBe(expectedRowCount);
    });

    test('is still not recreated by a replayed create', async () => {
      await sweepAfterDays(31);
      expect((await requestAdd(body)).body.code).toBe('item_removed');
    });
  });
});
