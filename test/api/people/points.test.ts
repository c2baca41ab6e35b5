import { beforeEach, expect, test } from 'vitest';

import {
  buildTip,
  createAnswer,
  createAsk,
  createGuide,
  createTip,
  updatePost,
} from '../../support/posts';
import { saveToNewTrip } from '../../support/saves';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let user;
let friend;

beforeEach(async () => {
  [user, friend] = await Promise.all([server.createUser(), server.createUser()]);
});

async function getBalance() {
  return (await user.call('listPoints')).balance;
}

async function listAmounts() {
  const { items } = await user.call('listPoints');
  return items.map((entry) => entry.amount).sort((left, right) => left - right);
}

test.each([
  ['tip_published', 10, createTip, 'Cais das Ostras'],
  ['guide_published', 25, createGuide, 'Lisbon without the queues'],
])('%s earns %i and links to the post', async (reason, amount, createPost, name) => {
  const { id } = await createPost(user);
  expect(await user.call('listPoints')).toMatchObject({
    balance: amount,
    items: [{ reason, amount, refId: id, subject: { kind: 'post', id, name } }],
  });
});

test('an ask, a private tip and a draft earn nothing', async () => {
  await createAsk(user);
  await createTip(user, { visibility: 'private' });
  await createGuide(user, { status: 'draft' });
  expect(await listAmounts()).toEqual([]);
});

test('neither a replay nor an edit earns again', async () => {
  const body = buildTip();
  await Promise.all([1, 2].map(() => user.call('createPost', { body })));
  await updatePost(user, body, { body: 'Edited', visibility: 'public' });
  expect(await listAmounts()).toEqual([10]);
});

test('publishing a draft earns its points', async () => {
  await updatePost(user, await createGuide(user, { status: 'draft' }), { status: 'published' });
  expect(await getBalance()).toBe(25);
});

test('deleting a tip, even twice, adds one negative entry', async () => {
  const tip = await createTip(user);
  await Promise.all([1, 2].map(() => user.call('deletePost', { params: tip })));
  expect([await listAmounts(), await getBalance()]).toEqual([[-10, 10], 0]);
});

test('hiding and then deleting reverses the points once', async () => {
  const tip = await updatePost(user, await createTip(user), { visibility: 'private' });
  await user.call('deletePost', { params: tip });
  expect(await listAmounts()).toEqual([-10, 10]);
});

test('an answer awards points once per ask, even after the first one is removed', async () => {
  const ask = await createAsk(friend);
  const answer = await createAnswer(user, ask);
  await user.call('removeAnswer', { params: { id: ask.id, answerId: answer.id } });
  await createAnswer(user, ask);
  expect(await listAmounts()).toEqual([5]);
});

test('answering one’s own ask awards no points', async () => {
  await createAnswer(user, await createAsk(user));
  expect(await getBalance()).toBe(0);
});

test('a save awards points and counts once per saver, and never for the author', async () => {
  const tip = await createTip(user);
  await Promise.all([friend, friend, user].map((saver) => saveToNewTrip(saver, 'post', [tip])));
  expect(await listAmounts()).toEqual([2, 10]);
  expect((await user.call('getPost', { params: tip })).saveCount).toBe(1);
});

test('a saved guide is counted but awards no points', async () => {
  const guide = await createGuide(user);
  await saveToNewTrip(friend, 'post', [guide]);
  expect(await listAmounts()).toEqual([25]);
  expect((await user.call('getPost', { params: guide })).saveCount).toBe(1);
});

test('a saved answer tip awards points once and links to its ask', async () => {
  const ask = await createAsk(friend);
  const { tips } = await createAnswer(user, ask);
  await Promise.all([friend, friend, user].map((saver) => saveToNewTrip(saver, 'answerTip', tips)));
  const { items } = await user.call('listPoints');
  expect(items.filter((entry) => entry.reason === 'tip_saved_by_other')).toMatchObject([
    { amount: 2, subject: { id: ask.id, name: tips[0].placeName } },
  ]);
});

test('a follow awards its point once per pair', async () => {
  for (const operation of ['followUser', 'unfollowUser', 'followUser']) {
    await friend.call(operation, { params: user });
  }
  expect((await user.call('listPoints')).items).toMatchObject([
    { amount: 1, subject: { kind: 'user', id: friend.id, name: friend.displayName } },
  ]);
});

test('a block keeps the points but hides their causes', async () => {
  await friend.call('followUser', { params: user });
  await createAnswer(user, await createAsk(friend));
  await friend.call('blockUser', { params: user });
  expect(await user.call('listPoints')).toMatchObject({
    balance: 6,
    items: [{ subject: null }, { subject: null }],
  });
});
