// Other tests take paths and schemas from the contract, so they would follow a rename. These spell
// out the names that external scripts rely on, and send only the required fields.
import { randomUUID } from 'node:crypto';

import { beforeAll, expect, test } from 'vitest';

import { createUsers } from '../../support/people';
import { buildPhotoForm, createImage } from '../../support/photos';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let mia;
let jo;

beforeAll(async () => {
  [mia, jo] = await createUsers(server, 2);
});

/** Declares JSON even when there is no body, as many HTTP clients do. */
async function callRoute({ accessToken }, route, body?) {
  const [method, path] = route.split(' ');
  const isForm = body instanceof FormData;
  const response = await fetch(`${server.url}${path}`, {
    method,
    headers: {
      authorization: `Bearer ${accessToken}`,
      ...(!isForm && { 'content-type': 'application/json' }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${route}: ${text}`).toBe(true);
  return response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
}

function publishPost(type, fields = {}) {
  const place = { city: 'Lisbon', country: 'PT' };
  const post = { id: randomUUID(), type, body: 'Clams by the river.', visibility: 'public' };
  return callRoute(mia, 'POST /posts', { ...post, ...place, ...fields });
}

async function createTripWithNote() {
  const details = { id: randomUUID(), title: 'May', destination: 'Lisbon' };
  const trip = await callRoute(mia, 'POST /trips', details);
  const updatedAt = '2020-01-01T00:00:00Z';
  const note = { id: randomUUID(), sourceType: 'note', note: 'Lunch', updatedAt };
  await callRoute(mia, `POST /trips/${trip.id}/items`, note);
  return { trip, itemPath: `/trips/${trip.id}/items/${note.id}` };
}

test.each(['tip', 'ask', 'guide'])('a repeated minimal %s returns the same post', async (type) => {
  const post = await publishPost(type);
  expect(post).toMatchObject({ authorId: mia.id, status: 'published', category: 'other' });
  expect(await publishPost(type, { id: post.id })).toEqual(post);
});

test.each([
  'GET /feed?tab=following&cursor=',
  'GET /feed?tab=discover&cursor=',
  'GET /search?q=&place=&type=&budget=1,2&category=&cursor=',
])('%s lists a followed user’s tip', async (route) => {
  await callRoute(jo, `PUT /users/${mia.id}/follow`);
  const { id } = await publishPost('tip', { budgetBand: 2 });
  expect(await callRoute(jo, route)).toMatchObject({
    items: expect.arrayContaining([expect.objectContaining({ id })]),
    nextCursor: null,
  });
});

test.each(['follow', 'block'])('DELETE /users/:id/%s reverses its PUT', async (relation) => {
  await callRoute(mia, `PUT /users/${jo.id}/${relation}`);
  await callRoute(mia, `DELETE /users/${jo.id}/${relation}`);
  expect(await callRoute(mia, `GET /users/${jo.id}`)).toMatchObject({ followerCount: 0 });
});

test('an answer is listed under its ask', async () => {
  const ask = await publishPost('ask');
  const tips = [{ id: randomUUID(), placeName: 'The tile museum', note: '' }];
  await callRoute(jo, `POST /posts/${ask.id}/answers`, { id: randomUUID(), body: '', tips });
  expect(await callRoute(mia, `GET /posts/${ask.id}/answers`)).toMatchObject({
    items: [{ askId: ask.id, authorId: jo.id, source: 'app', tips }],
  });
});

test('PATCH /posts/:id closes an ask', async () => {
  const { id, answerUrl } = await publishPost('ask');
  await callRoute(mia, `PATCH /posts/${id}`, { closed: true });
  expect(await (await fetch(answerUrl)).text()).toContain('This ask is closed');
});

test('GET /me/points lists the reversal of a deleted tip first', async () => {
  const { id } = await publishPost('tip');
  await callRoute(mia, `DELETE /posts/${id}`);
  const { items, balance } = await callRoute(mia, 'GET /me/points');
  expect(items[0]).toMatchObject({ reason: 'tip_published', amount: -10, refId: id });
  expect(balance).toBe((await callRoute(mia, 'GET /me')).points);
});

test.each([
  ['PATCH', { visited: true }],
  ['DELETE', null],
])('%s on an item returns {item, applied}', async (method, item) => {
  const { itemPath } = await createTripWithNote();
  const body = { visited: true, updatedAt: '2020-01-02T01:00:00+01:00' };
  expect(await callRoute(mia, `${method} ${itemPath}`, body)).toMatchObject({
    item,
    applied: true,
  });
});

test('a member joins and is removed without a request body', async () => {
  const { trip } = await createTripWithNote();
  await callRoute(jo, `POST /trips/join/${trip.inviteToken}`);
  await callRoute(mia, `DELETE /trips/${trip.id}/members/${jo.id}`);
  expect(await callRoute(mia, `GET /trips/${trip.id}`)).toMatchObject({
    members: [{ userId: mia.id, role: 'owner' }],
  });
});

test('POST /imports reads what GET /trips/:id/export writes', async () => {
  const { trip } = await createTripWithNote();
  const form = new FormData();
  form.set('file', new Blob([await callRoute(mia, `GET /trips/${trip.id}/export?format=kml`)]));
  expect(await callRoute(mia, 'POST /imports', form)).toMatchObject({
    items: [{ title: 'Lunch' }],
    skipped: 0,
  });
});

test('POST /photos needs only the file', async () => {
  const form = buildPhotoForm(await createImage(64, 48).jpeg().toBuffer());
  const photo = await callRoute(mia, 'POST /photos', form);
  expect(photo).toMatchObject({
    url: expect.stringContaining(photo.storageKey),
    width: 64,
    height: 48,
  });
});

test('a refreshed token signs out', async () => {
  const session = await server.signIn();
  const body = { refreshToken: session.refreshToken };
  const { refreshToken } = await callRoute(session, 'POST /auth/refresh', body);
  await callRoute(session, 'POST /auth/sign-out', { refreshToken });
  expect((await session.request('getAccount')).status).toBe(401);
});
