import { randomUUID } from 'node:crypto';

import { beforeAll, expect, test } from 'vitest';

import { openPage, readPage } from '../../support/pages';
import { uploadPhoto } from '../../support/photos';
import {
  buildSection,
  createAsk,
  createGuide,
  createTip,
  submitAnswerForm,
} from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ environment: { CONTACT_EMAIL: 'help@wayword.test' } });
const markup = '"></title><script>alert(1)</script>';
let author;

beforeAll(async () => {
  author = await server.createUser({ displayName: 'Inês Rocha' });
});

function openPostPage({ id }) {
  return openPage(`${server.url}/p/${id}`);
}

function createTrip(fields = {}) {
  const body = { id: randomUUID(), title: 'Long weekend', destination: 'Porto', ...fields };
  return author.call('createTrip', { body });
}

function listLinks({ select }) {
  return select('main a')
    .toArray()
    .map((link) => link.attribs.href);
}

test('a tip’s page has its text and author, and previews with its photo', async () => {
  const photo = await uploadPhoto(author);
  const page = await openPostPage(await createTip(author, { photoIds: [photo.id] }));
  expect(page.text).toMatch(/Inês Rocha.*Lisbon, Portugal.*Cais das Ostras.*Clams first/);
  expect(page.select('meta[property="og:image"]').attr('content')).toBe(photo.url);
});

test('a guide’s page has its sections in order and links to its tips', async () => {
  const tip = await createTip(author);
  const sections = [
    buildSection({ heading: 'Up' }),
    buildSection({ heading: 'Down', tipId: tip.id }),
  ];
  const page = await openPostPage(await createGuide(author, { sections }));
  expect(page.text).toMatch(/Stop 1 of 2 Up.*Stop 2 of 2 Down/);
  expect(listLinks(page)).toContain(`/p/${tip.id}`);
});

test('an ask’s page has the month, but not the days, the answer link or the answers', async () => {
  const ask = await createAsk(author, { travelFrom: '2091-05-03', travelTo: '2091-05-07' });
  await submitAnswerForm(ask.answerUrl, { name: 'Marta' });
  const page = await openPostPage(ask);
  expect(page.text).toContain('May 2091');
  expect(page.html).not.toMatch(/7 May|\/a\/|Marta/);
});

test('markup in a guide stays text', async () => {
  const photoIds = [(await uploadPhoto(author)).id];
  const tip = await createTip(author, { title: markup });
  const sections = [buildSection({ heading: markup, body: markup, photoIds, tipId: tip.id })];
  const fields = { title: markup, placeName: markup, body: markup, city: markup };
  const page = await openPostPage(await createGuide(author, { ...fields, photoIds, sections }));
  expect(page.select('script')).toHaveLength(0);
  expect(page.select('h1').text()).toBe(markup);
});

test('a malformed post id gets the not-found page', async () => {
  const page = await openPostPage({ id: 'nothing' });
  expect([page.status, page.select('h1').text()]).toEqual([404, 'This link doesn’t work']);
});

test('an invite says whose trip it is and opens the web app or the phone app', async () => {
  const trip = await createTrip({ startDate: '2091-05-03', endDate: '2091-05-07' });
  const page = await openPage(trip.inviteUrl);
  expect(page.text).toContain('Join Inês Rocha’s trip Long weekend Porto · 3–7 May 2091');
  expect(listLinks(page)).toEqual([
    `/app/join/${trip.inviteToken}`,
    `wayword://join/${trip.inviteToken}`,
  ]);
});

test('markup in a trip stays text on its invite', async () => {
  const page = await openPage((await createTrip({ title: markup, destination: markup })).inviteUrl);
  expect(page.select('script')).toHaveLength(0);
  expect(page.select('h2').text()).toBe(markup);
});

test('the invite to a deleted trip is not found', async () => {
  const trip = await createTrip();
  await author.call('deleteTrip', { params: trip });
  expect((await openPage(trip.inviteUrl)).status).toBe(404);
});

test.each(['/terms', '/privacy'])('%s gives the operator’s contact address', async (path) => {
  expect(listLinks(await openPage(server.url + path))).toContain('mailto:help@wayword.test');
});

test('every font that the pages name is served', async () => {
  const { html } = await openPage(`${server.url}/terms`);
  const responses = await Promise.all(
    html.match(/\/fonts\/[^)]+/g).map((path) => fetch(server.url + path)),
  );
  for (const response of responses) expect(await response.text()).toMatch(/^wOF2/);
});

test('a guide with a body needs no title, and its page is headed by its city', async () => {
  const guide = await createGuide(author, { title: undefined, body: 'Three slow days.' });
  expect((await openPostPage(guide)).select('h1').text()).toBe('Guide to Lisbon');
});

test('an unknown address shows a browser the error page', async () => {
  const headers = { accept: 'text/html' };
  const page = await readPage(fetch(`${server.url}/no-such-page`, { headers }));
  expect(page.status).toBe(404);
  expect(page.text).toContain('This link doesn’t work');
});
