import { expect, test, vi } from 'vitest';

import { setUpSharedTrip } from '../../support/device/test-app';
import { buildTip } from '../../support/posts';
import { addItem, listItems, removeItem } from '../../support/trips';

const note = { sourceType: 'note', title: 'Flat keys' } as const;

test.each(['createTrip', 'addItem', 'editItem'] as const)(
  'five offline edits are applied once when the app is killed during %s',
  async (operationId) => {
    const { app, mia } = await setUpSharedTrip();
    await app.setConnected(false);
    const tripId = app.actions.createTrip({ title: 'Porto', destination: 'Porto' });
    const itemId = app.actions.addItem(tripId, note);
    app.actions.editItem(tripId, itemId, { note: 'Second bell' });
    app.actions.editItem(tripId, itemId, { day: 2 });
    app.actions.editItem(tripId, itemId, { visited: true });
    app.faults.inject(operationId, { type: 'delayReply', delayMs: 5000 }, 1);
    await app.setConnected(true);
    expect(app.getChanges()).not.toEqual([]);

    await app.restart();

    expect(app.getChanges()).toEqual([]);
    expect(await listItems(mia, { id: tripId })).toMatchObject([
      { title: 'Flat keys', note: 'Second bell', day: 2, visited: true },
    ]);
  },
);

test('an offline edit shows at once and after a restart', async () => {
  const { app, trip } = await setUpSharedTrip();
  await app.setConnected(false);

  app.actions.addItem(trip.id, note);
  expect(app.getItems(trip)).toMatchObject([{ title: 'Lunch' }, note]);
  await app.restart();

  expect(app.getItems(trip)).toMatchObject([{ title: 'Lunch' }, note]);
});

test('an acknowledged edit survives a crash before the cache is written', async () => {
  const { app, clock, trip } = await setUpSharedTrip();
  const cacheBeforeEdit = new Map(app.device.disk.cache);
  app.actions.addItem(trip.id, note);
  await clock.advance();
  await app.setConnected(false);

  await app.restart(() => (app.device.disk.cache = cacheBeforeEdit));

  expect(app.getChanges()).toEqual([]);
  expect(app.getItems(trip)).toMatchObject([{ title: 'Lunch' }, note]);
});

test('nothing of an op stays stored once the cache holds its result', async () => {
  const { app, clock, trip } = await setUpSharedTrip();
  const keysBeforeEdit = [...app.device.disk.values.keys()];

  app.actions.addItem(trip.id, note);
  await clock.advance(30_000);

  expect([...app.device.disk.values.keys()]).toEqual(keysBeforeEdit);
});

test('a tip whose reply is lost is published and awarded points once', async () => {
  const { app, clock, mia } = await setUpSharedTrip();
  app.faults.inject('createPost', { type: 'loseReply' }, 1);

  app.actions.createPost(buildTip());
  await clock.advance(5000);

  expect(app.faults.countCalls('createPost')).toBe(2);
  expect((await mia.call('listUserPosts', { params: { id: mia.id } })).items).toHaveLength(1);
  expect(app.getState().session.account?.points).toBe(10);
});

test('two notes with the same title stay two notes', async () => {
  const { app, clock, mia, trip } = await setUpSharedTrip();

  app.actions.addItem(trip.id, note);
  app.actions.addItem(trip.id, note);
  await clock.advance();

  expect(await listItems(mia, trip)).toMatchObject([{ title: 'Lunch' }, note, note]);
});

test('a replayed create does not recreate an item that another member removed', async () => {
  const { app, clock, tom, trip } = await setUpSharedTrip();
  app.faults.inject('addItem', { type: 'loseReply' }, 1);
  const id = app.actions.addItem(trip.id, note);
  await clock.advance();

  await removeItem(tom, { id, tripId: trip.id });
  await clock.advance(5000);

  expect(app.getItems(trip)).toMatchObject([{ title: 'Lunch' }]);
  expect(app.getChanges()).toEqual([]);
});

test('a refetch does not erase a pending edit', async () => {
  const { app, clock, tom, trip, item } = await setUpSharedTrip();
  app.faults.inject('editItem', { type: 'refuse', code: 'unavailable' });
  app.actions.editItem(trip.id, item.id, { title: 'Brunch' });

  await addItem(tom, trip, { title: 'Ferry' });
  await clock.advance();

  expect(app.getItems(trip)).toMatchObject([{ title: 'Brunch' }, { title: 'Ferry' }]);
});

test('a slow refetch that started before an edit does not undo it', async () => {
  const { app, clock, tom, trip, item } = await setUpSharedTrip();
  app.faults.inject('getTrip', { type: 'delayReply', delayMs: 1000 }, 1);
  await addItem(tom, trip);
  await clock.advance();

  app.actions.editItem(trip.id, item.id, { visited: true });
  await clock.advance(1000);

  expect(app.getChanges()).toEqual([]);
  expect(app.getItems(trip)[0].visited).toBe(true);
});

test('untouched items keep their identity through an edit, its reply and a refetch', async () => {
  const { app, clock, tom, trip, item } = await setUpSharedTrip();
  await addItem(tom, trip, { title: 'Ferry' });
  await clock.advance();
  const untouchedItem = app.getItems(trip)[1];

  app.actions.editItem(trip.id, item.id, { visited: true });
  await clock.advance(10_000);

  expect(app.getItems(trip)[1]).toBe(untouchedItem);
});

test('Undo adds a removed item again under a new id', async () => {
  const { app, clock, mia, trip, item } = await setUpSharedTrip();

  app.actions.removeItem(trip.id, item.id);
  const id = app.actions.restoreItem(trip.id, item);
  await clock.advance();

  expect(id).not.toBe(item.id);
  expect(await listItems(mia, trip)).toMatchObject([
    { id, title: 'Lunch', position: item.position },
  ]);
});

test('invalid input is refused with its field and is not queued', async () => {
  const { app, trip } = await setUpSharedTrip();

  expect(() => app.actions.addItem(trip.id, { ...note, title: 'x'.repeat(121) })).toThrow(
    expect.objectContaining({ fields: { title: 'Title can be at most 120 characters.' } }),
  );
  expect(app.getChanges()).toEqual([]);
});

test('a write that cannot be stored is reported and never shown', async () => {
  const { app, trip } = await setUpSharedTrip();
  vi.spyOn(app.services.adapters.keyValueStorage, 'set').mockImplementation(() => {
    throw new Error('Quota exceeded');
  });

  expect(() => app.actions.addItem(trip.id, note)).toThrow('Free up some space');
  expect(app.getItems(trip)).toHaveLength(1);
});

test('a trip is not exported without its unsent edits', async () => {
  const { app, trip } = await setUpSharedTrip();
  app.faults.inject('addItem', { type: 'fail' });
  app.actions.addItem(trip.id, note);

  await expect(app.actions.exportTrip(trip.id, 'kml')).rejects.toThrow('haven’t synced yet');
});
