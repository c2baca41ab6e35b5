import { beforeAll, expect, test } from 'vitest';

import {
  buildAnswer,
  buildAnswerTip,
  createAnswer,
  createAsk,
  createTip,
  updatePost,
} from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let asker;
let friend;
let stranger;

beforeAll(async () => {
  [asker, friend, stranger] = await Promise.all([1, 2, 3].map(() => server.createUser()));
});

async function listAnswers(ask) {
  return (await asker.call('listAnswers', { params: ask })).items;
}

function countNotifications(answer) {
  return server.database.execute('SELECT FROM notifications WHERE answer_id = $1', [answer.id]);
}

test('the asker gets a link with a token of 22 letters and digits', async () => {
  const { answerUrl } = await createAsk(asker);
  expect(answerUrl.replace(server.url, '')).toMatch(/^\/a\/[A-Za-z0-9]{22}$/);
});

test('an edit keeps the link', async () => {
  const ask = await createAsk(asker);
  expect((await updatePost(asker, ask, { city: 'Porto' })).answerUrl).toBe(ask.answerUrl);
});

test('others see the month of travel, but neither the days nor the link', async () => {
  const ask = await createAsk(asker, { travelFrom: '2031-05-03', travelTo: '2031-05-07' });
  const strangerView = await stranger.call('getPost', { params: ask });
  expect(ask).toMatchObject({ travelFrom: '2031-05-03', travelTo: '2031-05-07' });
  expect(strangerView.travelMonth).toBe('2031-05');
  expect(JSON.stringify(strangerView)).not.toMatch(/2031-05-0|\/a\//);
});

test('an answer is listed with its author and its tips in order', async () => {
  const ask = await createAsk(asker);
  const tips = [buildAnswerTip({ placeName: 'Z', url: 'www.example.com/menu' }), buildAnswerTip()];
  await createAnswer(friend, ask, { tips });
  expect(await listAnswers(ask)).toMatchObject([
    {
      source: 'app',
      author: { id: friend.id },
      tips: [{ placeName: 'Z', url: 'https://www.example.com/menu' }, tips[1]],
    },
  ]);
});

test('an answer reaches the asker as an event and a notification', async () => {
  const ask = await createAsk(asker);
  const events = await server.openEvents(asker);
  const answer = await createAnswer(friend, ask);
  const event = await events.waitForEvent('answer.created');
  expect(event).toMatchObject({ postId: ask.id, answerId: answer.id });
  expect(await countNotifications(answer)).toBe(1);
});

test('the asker is not notified of their own answer', async () => {
  expect(await countNotifications(await createAnswer(asker, await createAsk(asker)))).toBe(0);
});

test('answers come in pages of 20, each once', async () => {
  const ask = await createAsk(asker);
  await Promise.all(Array.from({ length: 21 }, () => createAnswer(friend, ask)));
  const first = await asker.call('listAnswers', { params: ask });
  const second = await asker.call('listAnswers', {
    params: ask,
    query: { cursor: first.nextCursor },
  });
  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([20, 1, null]);
  expect(first.items).not.toContainEqual(second.items[0]);
});

test('an answer with six tips is refused', async () => {
  const body = buildAnswer({ tips: Array.from({ length: 6 }, () => buildAnswerTip()) });
  const reply = await friend.request('createAnswer', { params: await createAsk(asker), body });
  expect(reply.body.fields.tips).toContain('5');
});

test('a tip cannot be answered', async () => {
  const params = await createTip(asker);
  expect((await friend.request('createAnswer', { params, body: buildAnswer() })).status).toBe(404);
});

test('a closed ask takes no answer until it is reopened', async () => {
  const ask = await createAsk(asker);
  const input = { params: ask, body: buildAnswer() };
  await updatePost(asker, ask, { closed: true });
  expect((await friend.request('createAnswer', input)).body.code).toBe('ask_closed');
  await updatePost(asker, ask, { closed: false });
  expect((await friend.request('createAnswer', input)).status).toBe(200);
});

test('a replayed answer is returned even after the ask has closed', async () => {
  const ask = await createAsk(asker);
  const input = { params: ask, body: buildAnswer() };
  const answer = await friend.call('createAnswer', input);
  await updatePost(asker, ask, { closed: true });
  expect(await friend.call('createAnswer', input)).toEqual(answer);
  expect(await listAnswers(ask)).toEqual([answer]);
});

test.each(['id', 'tips'])('reusing the %s of another user’s answer is refused', async (field) => {
  const ask = await createAsk(asker);
  const answer = await createAnswer(friend, ask);
  const body = buildAnswer({ [field]: answer[field] });
  expect((await stranger.request('createAnswer', { params: ask, body })).body.code).toBe(
    'id_conflict',
  );
});

test('a private ask cannot be answered in the app', async () => {
  const params = await createAsk(asker, { visibility: 'private' });
  expect((await friend.request('createAnswer', { params, body: buildAnswer() })).status).toBe(404);
});

test.each([
  ['the asker', () => asker, 204, 0],
  ['its author', () => friend, 204, 0],
  ['anyone else', () => stranger, 404, 1],
])('removing an answer as %s', async (_role, getUser, status, remainingCount) => {
  const ask = await createAsk(asker);
  const answer = await createAnswer(friend, ask);
  const params = { id: ask.id, answerId: answer.id };
  expect((await getUser().request('removeAnswer', { params })).status).toBe(status);
  expect(await listAnswers(ask)).toHaveLength(remainingCount);
});

test('owning one ask gives no right to remove the answers of another', async () => {
  const answer = await createAnswer(friend, await createAsk(asker));
  const params = { id: (await createAsk(stranger)).id, answerId: answer.id };
  expect((await stranger.request('removeAnswer', { params })).status).toBe(404);
});

test('a replay does not recreate a removed answer', async () => {
  const ask = await createAsk(asker);
  const input = { params: ask, body: buildAnswer() };
  await friend.call('createAnswer', input);
  await asker.call('removeAnswer', { params: { id: ask.id, answerId: input.body.id } });
  expect((await friend.request('createAnswer', input)).status).toBe(404);
  expect(await listAnswers(ask)).toEqual([]);
});

test('the id of a tip deleted with its ask cannot be used again', async () => {
  const ask = await createAsk(asker);
  const { tips } = await createAnswer(friend, ask);
  await asker.call('deletePost', { params: ask });
  const input = { params: await createAsk(stranger), body: buildAnswer({ tips }) };
  expect((await stranger.request('createAnswer', input)).body.code).toBe('id_conflict');
});
