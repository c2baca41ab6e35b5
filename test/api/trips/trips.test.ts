import { beforeAll, describe, expect, test } from 'vitest';

import { setUpTestServer } from '../../support/test-server';
import {
  addItem,
  buildItem,
  buildTrip,
  createSharedTrip,
  createTrip,
  listItems,
} from '../../support/trips';

const server = setUpTestServer();
let owner, editor, stranger;

beforeAll(async () => {
  [owner, editor, stranger] = await Promise.all([1, 2, 3].map(() => server.createUser()));
});

describe('creating', () => {
  test('a new trip has its owner as the only member and an invite link', async () => {
    const trip = await createTrip(owner);
    expect(trip).toMatchObject({
      startDate: '2031-05-03',
      endDate: '2031-05-07',
      items: [],
      members: [{ userId: owner.id, role: 'owner', user: { handle: owner.handle } }],
      inviteToken: expect.stringMatching(/^[A-Za-z0-9]{22}$/),
      inviteUrl: `${server.url}/i/${trip.inviteToken}`,
    });
  });

  test('concurrent replays all return the same trip', async () => {
    const body = buildTrip();
    const [first, ...replays] = await Promise.all([1, 2, 3].map(() => createTrip(owner, body)));
    expect(replays).toEqual([first, first]);
  });

  test('another user’s trip id is refused', async () => {
    const { id } = await createTrip(owner);
    const reply = await stranger.request('createTrip', { body: buildTrip({ id }) });
    expect(reply.body.code).toBe('id_conflict');
  });

  test.each([
    ['2031-05-02', 'The end date can’t be before the start date.'],
    ['2033-05-03', 'A trip can last at most 730 days.'],
  ])('the end date %s is refused', async (endDate, message) => {
    const reply = await owner.request('createTrip', { body: buildTrip({ endDate }) });
    expect(reply.body.fields).toEqual({ endDate: message });
  });
});

test('the list pages through own and shared trips, each once', async () => {
  const user = await server.createUser();
  const ownTrips = await Promise.all(Array.from({ length: 21 }, () => createTrip(user)));
  const expectedIds = [...ownTrips, await createSharedTrip(owner, user)].map((trip) => trip.id);

  const firstPage = await user.call('listTrips');
  const secondPage = await user.call('listTrips', { query: { cursor: firstPage.nextCursor } });

  const listedIds = [...firstPage.items, ...secondPage.items].map((trip) => trip.id);
  expect(listedIds.sort()).toEqual(expectedIds.sort());
  expect(secondPage.nextCursor).toBeNull();
});

test.each([
  'getTrip',
  'updateTrip',
  'deleteTrip',
  'listTripPosts',
  'addItem',
  'addItems',
  'editItem',
  'removeItem',
  'exportTrip',
  'resetInviteToken',
  'removeMember',
  'inviteFollower',
  'acceptInvitation',
])('%s answers 404 to a non-member', async (operationId) => {
  const trip = await createSharedTrip(owner, editor);
  const item = await addItem(owner, trip);
  const bodies = {
    updateTrip: { title: 'Mine' },
    addItem: buildItem({ id: item.id }),
    addItems: { items: [buildItem()] },
    editItem: { title: 'Mine', updatedAt: item.updatedAt },
  };
  const reply = await stranger.request(operationId, {
    params: { id: trip.id, itemId: item.id, userId: editor.id },
    query: { format: 'gpx' },
    body: bodies[operationId],
  });
  expect(reply.status).toBe(404);
});

describe('editing', () => {
  test('an editor changes only the fields that they send', async () => {
    const { id } = await createSharedTrip(owner, editor);
    const trip = await editor.call('updateTrip', { params: { id }, body: { title: 'Spring' } });
    expect(trip).toMatchObject({ title: 'Spring', destination: 'Lisbon', endDate: '2031-05-07' });
  });

  test('a start date after the stored end date is refused', async () => {
    const { id } = await createTrip(owner);
    const reply = await owner.request('updateTrip', {
      params: { id },
      body: { startDate: '2031-06-01' },
    });
    expect(reply.body.fields).toHaveProperty('endDate');
  });

  test('shortening a trip takes only the day from items past its end', async () => {
    const trip = await createTrip(owner);
    const earlyItem = await addItem(owner, trip, { day: 3 });
    const lateItem = await addItem(owner, trip, { day: 5 });
    await owner.call('updateTrip', { params: trip, body: { endDate: '2031-05-05' } });
    expect(await listItems(owner, trip)).toEqual([earlyItem, { ...lateItem, day: null }]);
  });

  test('clearing the dates leaves items on their days', async () => {
    const trip = await createTrip(owner);
    const item = await addItem(owner, trip, { day: 5 });
    await owner.call('updateTrip', { params: trip, body: { startDate: null, endDate: null } });
    expect(await listItems(owner, trip)).toEqual([item]);
  });

  test('a trip that ends on its start date has one day that takes items', async () => {
    const trip = await createTrip(owner, { endDate: '2031-05-03' });
    expect((await addItem(owner, trip, { day: 1 })).day).toBe(1);
  });
});

describe('deleting', () => {
  test('an editor cannot delete the trip', async () => {
    const trip = await createSharedTrip(owner, editor);
    expect((await editor.request('deleteTrip', { params: trip })).status).toBe(403);
  });

  test('a deleted trip is gone for its members', async () => {
    const trip = await createSharedTrip(owner, editor);
    await addItem(editor, trip);
    await owner.call('deleteTrip', { params: trip });
    expect((await editor.request('getTrip', { params: trip })).status).toBe(404);
  });

  test('replayed deletions all succeed', async () => {
    const trip = await createTrip(owner);
    const replies = await Promise.all(
      [1, 2, 3].map(() => owner.request('deleteTrip', { params: trip })),
    );
    expect(replies.map((reply) => reply.status)).toEqual([204, 204, 204]);
  });

  test('a replayed create does not recreate a deleted trip', async () => {
    const body = buildTrip();
    await createTrip(owner, body);
    await owner.call('deleteTrip', { params: body });
    await owner.request('createTrip', { body });
    expect((await owner.request('getTrip', { params: body })).status).toBe(404);
  });
});
