import { gzipSync } from 'node:zlib';

import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import { openPage } from '../../support/pages';
import { setSuspended } from '../../support/people';
import { createAsk, submitAnswerForm, updatePost } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let asker;

beforeAll(async () => {
  asker = await server.createUser({ displayName: 'Sam Lee' });
});

test('the page shows who asks, where, when and for what', async () => {
  const dates = { travelFrom: '2091-05-03', travelTo: '2091-05-07' };
  const ask = await createAsk(asker, { ...dates, budgetBand: 2, categories: ['food', 'sight'] });
  expect((await openPage(ask.answerUrl)).text).toContain(
    `Sam is going to Lisbon 3–7 May 2091 · Moderate budget · Food, Sights ${ask.body}`,
  );
});

test('the page never shows other people’s answers', async () => {
  const { answerUrl } = await createAsk(asker);
  await submitAnswerForm(answerUrl, { name: 'Marta', place: 'Secret cellar' });
  expect((await openPage(answerUrl)).html).not.toMatch(/Marta|Secret cellar/);
  expect((await openPage(`${answerUrl}/sent`)).html).not.toMatch(/Marta|Secret cellar/);
});

test.each([
  ['public', 'other travellers will see your name and tips'],
  ['private', 'Only Sam will see your name and tips, along with the people on any trip'],
])('the page of a %s ask says who will see the answer', async (visibility, sentence) => {
  const { answerUrl } = await createAsk(asker, { visibility });
  expect((await openPage(answerUrl)).text).toContain(sentence);
});

test('a chat app finds a title, the question and a picture whose URL holds no token', async () => {
  const ask = await createAsk(asker);
  const { select } = await openPage(ask.answerUrl);
  const getTag = (name) => select(`meta[property="og:${name}"]`).attr('content');
  expect(['title', 'description', 'image'].map(getTag)).toEqual([
    'Sam is going to Lisbon. Any tips?',
    ask.body,
    `${server.url}/posters/PT.jpg`,
  ]);
  const picture = sharp(await (await fetch(getTag('image'))).arrayBuffer());
  expect(await picture.metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
});

test('the page with the longest question is at most 15 KB compressed', async () => {
  const body = String.fromCodePoint(
    ...Array.from({ length: 500 }, (_, index) => 0x4e00 + index * 37),
  );
  const page = await openPage((await createAsk(asker, { body })).answerUrl);
  expect(page.headers.get('content-encoding')).toMatch(/gzip|br|zstd/);
  expect(gzipSync(page.html).length).toBeLessThanOrEqual(15_000);
});

test('the token is kept from other sites, shared caches and search engines', async () => {
  const { headers, select } = await openPage((await createAsk(asker)).answerUrl);
  expect(headers.get('referrer-policy')).toBe('no-referrer');
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  expect(headers.get('cache-control')).toContain('private');
  expect(select('meta[name=robots]').attr('content')).toBe('noindex');
});

test('markup in an ask stays text', async () => {
  const markup = '"></title><script>alert(1)</script>';
  const author = await server.createUser({ displayName: markup });
  const page = await openPage((await createAsk(author, { body: markup, city: markup })).answerUrl);
  expect(page.select('script')).toHaveLength(0);
  expect(page.select('h1').text()).toBe(`${markup} is going to ${markup}`);
});

test('a closed ask says so and has no form', async () => {
  const ask = await updatePost(asker, await createAsk(asker), { closed: true });
  const page = await openPage(ask.answerUrl);
  expect(page.text).toContain('This ask is closed');
  expect(page.select('form')).toHaveLength(0);
});

test.each(['/', '.', ').'])('a link followed by "%s" opens the ask', async (suffix) => {
  const { answerUrl } = await createAsk(asker);
  expect(await openPage(`${answerUrl}${suffix}`)).toMatchObject({ status: 200, url: answerUrl });
});

test('a link with an extra path segment gets the not-found page', async () => {
  const page = await openPage(`${server.url}/a/one/two`);
  expect(page.status).toBe(404);
  expect(page.text).toContain('This link doesn’t work');
});

test.each(['A'.repeat(22), 'cutShort', '%00'])(
  'the unknown link /a/%s says what to do',
  async (token) => {
    const page = await openPage(`${server.url}/a/${token}`);
    expect(page.status).toBe(404);
    expect(page.text).toContain('Ask your friend to send it again');
  },
);

test.each([
  ['deleted', (author, ask) => author.call('deletePost', { params: ask })],
  ['a draft', (author, ask) => updatePost(author, ask, { status: 'draft' })],
  ['by a suspended user', (author) => setSuspended(server, author, true)],
])('the link of an ask that is %s neither opens nor takes answers', async (_state, hideAsk) => {
  const author = await server.createUser();
  const ask = await createAsk(author);
  await hideAsk(author, ask);
  expect((await openPage(ask.answerUrl)).status).toBe(404);
  expect((await submitAnswerForm(ask.answerUrl)).status).toBe(404);
});
