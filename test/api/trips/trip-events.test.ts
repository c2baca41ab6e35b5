import { beforeEach, describe, expect, test } from 'vitest';

import { setUpTestServer } from '../../support/test-server';
import {
  addItem,
  buildItem,
  createSharedTrip,
  createTrip,
  editItem,
  joinTrip,
  removeItem,
} from '../../support/trips';

const server = setUpTestServer();
let owner, editor, trip;

beforeEach(async () => {
  [owner, editor] = await Promise.all([server.createUser(), server.createUser()]);
  trip = await createSharedTrip(owner, editor);
});

describe('events', () => {
  test.each([
    ['editing', (item) => editItem(owner, item, { visited: true })],
    ['moving', (item) => editItem(owner, item, { day: 2 })],
    ['removing', (item) => removeItem(owner, item)],
  ])('adding and %s an item each reach the other member', async (_action, changeItem) => {
    const socket = await server.openEvents(editor);
    const item = await addItem(owner, trip);
    await changeItem(item);
    const expected = {
      type: 'trip.item.changed',
      tripId: trip.id,
      itemId: item.id,
      actorId: owner.id,
    };
    expect(await socket.waitForEvent('trip.item.changed')).toEqual(expected);
    expect(await socket.waitForEvent('trip.item.changed')).toEqual(expected);
  });

  test('a batch sends an event without an item id', async () => {
    const socket = await server.openEvents(editor);
    await owner.call('addItems', { params: trip, body: { items: [buildItem(), buildItem()] } });
    expect(await socket.waitForEvent('trip.item.changed')).toMatchObject({ itemId: null });
  });

  test.each([
    ['adding', () => addItem(owner, trip, { position: 1 })],
    ['moving', (item) => editItem(owner, item, { position: 1 })],
  ])(
    're-spacing after %s an item sends an event without an item id',
    async (_action, changeItem) => {
      await addItem(owner, trip, { position: 1 });
      const item = await addItem(owner, trip);
      const socket = await server.openEvents(owner);

      await changeItem(item);

      await expect
        .poll(() => socket.waitForEvent('trip.item.changed'))
        .toMatchObject({ itemId: null });
    },
  );

  test('deleting a trip notifies its members', async () => {
    const socket = await server.openEvents(editor);
    await owner.call('deleteTrip', { params: trip });
    expect(await socket.waitForEvent('trip.removed')).toMatchObject({ tripId: trip.id });
  });

  test('a removed member is notified, and then gets no more of the trip’s events', async () => {
    const socket = await server.openEvents(editor);
    await owner.call('removeMember', { params: { id: trip.id, userId: editor.id } });
    await addItem(owner, trip);
    // Events arrive in order, so one that leaked would come before this trip's.
    const otherTrip = await createTrip(editor);
    await addItem(editor, otherTrip);

    expect(await socket.waitForEvent('trip.removed')).toMatchObject({ tripId: trip.id });
    expect(await socket.waitForEvent('trip.item.changed')).toMatchObject({ tripId: otherTrip.id });
  });
});

describe('notifications', () => {
  async function listNotifications(user) {
    return (await user.call('listNotifications')).items;
  }

  test('a burst of concurrent edits makes one notification', async () => {
    const items = await Promise.all([1, 2, 3, 4].map(() => addItem(editor, trip)));
    await Promise.all(items.map((item) => editItem(owner, item, { visited: true })));
    await removeItem(owner, items[0]);
    expect(await listNotifications(editor)).toMatchObject([
      { type: 'trip.item.changed', tripId: trip.id, actor: { id: owner.id } },
    ]);
  });

  test('the author of an edit is not notified', async () => {
    await editItem(owner, await addItem(owner, trip), { visited: true });
    expect(await listNotifications(owner)).toEqual([]);
  });

  test('an edit that loses notifies nobody', async () => {
    const item = await addItem(editor, trip);
    await editItem(owner, item, { visited: true, updatedAt: '2020-01-01T00:00:00Z' });
    expect(await listNotifications(editor)).toEqual([]);
  });

  test('an edit an hour later starts a new burst', async () => {
    await addItem(owner, trip);
    await server.database.execute(
      `UPDATE trip_members SET edits_notified_at = edits_notified_at - interval '1 hour' WHERE trip_id = $1`,
      [trip.id],
    );
    await addItem(owner, trip);
    expect(await listNotifications(editor)).toHaveLength(2);
  });

  test('someone who joins during a burst is notified of the next edit', async () => {
    const newcomer = await server.createUser();
    await addItem(owner, trip);
    await joinTrip(newcomer, trip);
    await addItem(owner, trip);
    expect(await listNotifications(newcomer)).toHaveLength(1);
  });
});
