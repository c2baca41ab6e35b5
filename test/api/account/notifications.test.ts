import { MAX_UNREAD_COUNT } from '@wayword/contract/notification';
import { beforeEach, expect, test } from 'vitest';

import { createAnswer, createAsk, submitAnswerForm } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';
import { createTrip } from '../../support/trips';

const server = setUpTestServer();
let mia;
let jo;

beforeEach(async () => {
  [mia, jo] = await Promise.all([server.createUser(), server.createUser()]);
});

function listNotifications(cursor?) {
  return mia.call('listNotifications', { query: { cursor } });
}

function insertNotifications(count) {
  return server.database.execute(
    `INSERT INTO notifications (user_id, actor_id, type)
     SELECT $1, $2, 'follower.added' FROM generate_series(1, $3)`,
    [mia.id, jo.id, count],
  );
}

async function inviteMia() {
  const { id } = await createTrip(jo, { title: 'Porto in May' });
  await mia.call('followUser', { params: { id: jo.id } });
  await jo.call('inviteFollower', { params: { id, userId: mia.id } });
  return { id };
}

test('an answer by link names its guest and opens the ask', async () => {
  const ask = await createAsk(mia);
  await submitAnswerForm(ask.answerUrl, { name: 'Marta' });
  expect(await listNotifications()).toMatchObject({
    unreadCount: 1,
    items: [{ actor: null, actorName: 'Marta', postId: ask.id, subjectName: 'Lisbon' }],
  });
});

test('a new follower is the actor of the notification', async () => {
  await jo.call('followUser', { params: { id: mia.id } });
  expect((await listNotifications()).items).toMatchObject([
    { type: 'follower.added', actor: { id: jo.id }, actorName: jo.displayName },
  ]);
});

test('an invitation is pending until it is accepted', async () => {
  const trip = await inviteMia();
  expect((await listNotifications()).items).toMatchObject([
    { tripId: trip.id, subjectName: 'Porto in May', invitationPending: true },
  ]);
  await mia.call('acceptInvitation', { params: trip });
  expect((await listNotifications()).items).toMatchObject([{ invitationPending: false }]);
});

test('a former member no longer sees the trip’s notifications', async () => {
  const trip = await inviteMia();
  await mia.call('acceptInvitation', { params: trip });
  await jo.call('removeMember', { params: { ...trip, userId: mia.id } });
  expect(await listNotifications()).toMatchObject({ items: [], unreadCount: 0 });
});

test('a block hides the other user’s notifications', async () => {
  await createAnswer(jo, await createAsk(mia));
  await jo.call('blockUser', { params: { id: mia.id } });
  expect(await listNotifications()).toMatchObject({ items: [], unreadCount: 0 });
});

test('deleting an ask removes its notifications', async () => {
  const ask = await createAsk(mia);
  await createAnswer(jo, ask);
  await mia.call('deletePost', { params: ask });
  expect(await listNotifications()).toMatchObject({ items: [], unreadCount: 0 });
});

test('marking one ask as read leaves the others unread', async () => {
  const asks = [await createAsk(mia), await createAsk(mia)];
  for (const ask of asks) await createAnswer(jo, ask);
  await mia.call('markNotificationsRead', { body: { postId: asks[0].id } });
  expect((await listNotifications()).items).toMatchObject([{ read: false }, { read: true }]);
});

test('marking as read up to an instant leaves later notifications unread', async () => {
  await insertNotifications(1);
  const [seen] = (await listNotifications()).items;
  await createAnswer(jo, await createAsk(mia));
  await mia.call('markNotificationsRead', { body: { upTo: seen.createdAt } });
  expect((await listNotifications()).items).toMatchObject([{ read: false }, { read: true }]);
});

test('marking as read does not affect another user', async () => {
  await insertNotifications(1);
  await jo.call('markNotificationsRead', { body: {} });
  expect((await listNotifications()).unreadCount).toBe(1);
});

test('notifications with one timestamp are each listed once across pages', async () => {
  await insertNotifications(25);
  const first = await listNotifications();
  const second = await listNotifications(first.nextCursor);
  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([20, 5, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(25);
});

test('the unread count stops at its maximum', async () => {
  await insertNotifications(MAX_UNREAD_COUNT + 1);
  expect((await listNotifications()).unreadCount).toBe(MAX_UNREAD_COUNT);
});
