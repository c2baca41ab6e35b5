import { beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { ServiceUnavailableError } from '../../../services/api/src/service-unavailable-error';
import { openPage, readPage } from '../../support/pages';
import { createAsk, submitAnswerForm, updatePost } from '../../support/posts';
import { setUpTestServer, startTestServer } from '../../support/test-server';

const server = setUpTestServer();
let asker;
let ask;

beforeAll(async () => {
  asker = await server.createUser({ displayName: 'Sam Lee' });
});
beforeEach(async () => {
  ask = await createAsk(asker, { visibility: 'private' });
});

function submitAnswer(fields = {}) {
  return readPage(submitAnswerForm(ask.answerUrl, fields));
}

function submitDistinctAnswers(count) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => submitAnswer({ name: `Friend ${index}` })),
  );
}

async function listAnswers() {
  return (await asker.call('listAnswers', { params: ask })).items;
}

test('an answer is confirmed and reaches the asker', async () => {
  const events = await server.openEvents(asker);
  const page = await submitAnswer({ name: ' <b>Jo</b> ', link: 'www.example.com/menu' });
  const { answerId } = await events.waitForEvent('answer.created');
  expect(page.text).toContain('Sent to Sam');
  expect(await listAnswers()).toMatchObject([
    {
      id: answerId,
      source: 'link',
      author: null,
      guestName: '<b>Jo</b>',
      tips: [{ placeName: 'Cais das Ostras', url: 'https://www.example.com/menu' }],
    },
  ]);
});

test('blank tips are ignored at any index', async () => {
  await submitAnswer({ place: ['', 'A', ' ', 'B', ''], note: ['', 'a', '\r\n', 'b', ''] });
  const [{ tips }] = await listAnswers();
  expect(tips).toMatchObject([
    { placeName: 'A', note: 'a' },
    { placeName: 'B', note: 'b' },
  ]);
});

test.each([
  ['995 letters and 5 line breaks', 'a\r\n'.repeat(5) + 'a'.repeat(990)],
  ['1,000 emoji', '🦪'.repeat(1000)],
])('a note of %s is accepted', async (_name, note) => {
  expect((await submitAnswer({ note })).status).toBe(200);
});

test('sending twice and reloading make one answer', async () => {
  const [first, second] = await Promise.all([submitAnswer(), submitAnswer()]);
  const reloaded = await openPage(first.url);
  expect([first.status, second.status, reloaded.status]).toEqual([200, 200, 200]);
  expect(await listAnswers()).toHaveLength(1);
});

test('sending again does not recreate an answer that the asker removed', async () => {
  await submitAnswer();
  const [answer] = await listAnswers();
  await asker.call('removeAnswer', { params: { id: ask.id, answerId: answer.id } });
  await submitAnswer();
  expect(await listAnswers()).toEqual([]);
});

test('an answered private ask cannot be made public', async () => {
  await submitAnswer();
  const reply = await asker.request('updatePost', { params: ask, body: { visibility: 'public' } });
  expect(Object.keys(reply.body.fields)).toEqual(['visibility']);
});

test('a responder is asked again if the ask became public while they typed', async () => {
  const getShownVisibility = (page) => page.select('[name=visibility]').val();
  const visibility = getShownVisibility(await openPage(ask.answerUrl));
  await updatePost(asker, ask, { visibility: 'public' });
  const refusal = await submitAnswer({ visibility });
  expect(refusal.text).toContain('has just been made public');
  expect(await listAnswers()).toEqual([]);
  expect((await submitAnswer({ visibility: getShownVisibility(refusal) })).status).toBe(200);
});

describe('a refusal', () => {
  const typed = {
    name: '<b>"Jo"</b>',
    place: 'Tasca & Co',
    note: '</textarea>\nGo',
    link: 'a.example',
  };

  function readFirstValues({ select }) {
    return Object.fromEntries(
      Object.keys(typed).map((name) => [name, select(`[name=${name}]`).val()]),
    );
  }

  test.each([
    ['name', ' ', 'required'],
    ['name', 'a'.repeat(61), '60'],
    ['place', '', 'required'],
    ['place', 'a'.repeat(121), '120'],
    ['note', 'a'.repeat(1001), '1,000'],
    ['link', 'javascript:alert(1)', 'web address'],
  ])(
    'of an invalid %s is shown beside the field and keeps the form (%#)',
    async (name, value, phrase) => {
      const page = await submitAnswer({ ...typed, [name]: value });
      expect(page.status).toBe(400);
      expect(page.select(`[name=${name}][aria-invalid] + .field-error`).text()).toContain(phrase);
      expect(readFirstValues(page)).toEqual({ ...typed, [name]: value });
    },
  );

  test('of six tips names the limit and shows the sixth', async () => {
    const page = await submitAnswer({ place: ['A', 'B', 'C', 'D', 'E', 'The sixth'] });
    expect(page.text).toMatch(/at most 5 tips.*The sixth/);
    expect(await listAnswers()).toEqual([]);
  });

  test('past the hourly limit says when to try again and keeps the form', async () => {
    await submitDistinctAnswers(20);
    const page = await submitAnswer(typed);
    expect(page.text).toMatch(/Too many answers.*Try again in/);
    expect(Number(page.headers.get('retry-after'))).toBeGreaterThan(3000);
    expect(readFirstValues(page)).toEqual(typed);
  });

  test('during a database outage keeps the form', async () => {
    const outage = new ServiceUnavailableError('database', undefined);
    const queryOne = vi.spyOn(server.database, 'queryOne').mockRejectedValue(outage);
    onTestFinished(() => queryOne.mockRestore());
    const page = await submitAnswer(typed);
    expect(page.status).toBe(503);
    expect(readFirstValues(page)).toEqual(typed);
  });

  test.each([
    ['closed', 409, () => updatePost(asker, ask, { closed: true })],
    ['deleted', 404, () => asker.call('deletePost', { params: ask })],
  ])('by a %s ask (%i) shows what was typed', async (_state, status, endAsk) => {
    await endAsk();
    const page = await submitAnswer(typed);
    expect(page.status).toBe(status);
    for (const value of Object.values(typed)) expect(page.select('main').text()).toContain(value);
  });
});

describe('the hourly limit', () => {
  test('admits exactly 20 of 30 answers sent at once to two servers', async () => {
    const secondServer = await startTestServer({ services: server.services });
    onTestFinished(() => secondServer.stop());
    const urls = [ask.answerUrl, ask.answerUrl.replace(server.url, secondServer.url)];
    const pages = await Promise.all(
      Array.from({ length: 30 }, (_, index) =>
        readPage(submitAnswerForm(urls[index % 2], { name: `Friend ${index}` })),
      ),
    );
    const statuses = pages.map((page) => page.status).sort();
    expect(statuses).toEqual([...Array(20).fill(200), ...Array(10).fill(429)]);
    expect((await asker.call('getPost', { params: ask })).answerCount).toBe(20);
  });

  test('does not count previews, refusals or repeats', async () => {
    await submitDistinctAnswers(19);
    await Promise.all(Array.from({ length: 25 }, () => openPage(ask.answerUrl)));
    await fetch(ask.answerUrl, { method: 'HEAD' });
    await submitAnswer({ name: '' });
    await submitAnswer({ name: 'Friend 0' });
    expect((await submitAnswer({ name: 'The twentieth' })).status).toBe(200);
  });

  test('admits one more answer for each that is over an hour old', async () => {
    await submitDistinctAnswers(20);
    await server.database.execute(
      `UPDATE asks SET link_answer_times[20] = now() - interval '61 minutes' WHERE post_id = $1`,
      [ask.id],
    );
    expect((await submitAnswer({ name: 'In time' })).status).toBe(200);
    expect((await submitAnswer({ name: 'Too soon' })).status).toBe(429);
  });
});
