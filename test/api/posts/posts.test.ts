import { randomUUID } from 'node:crypto';

import { beforeAll, expect, test } from 'vitest';

import {
  buildAsk,
  buildTip,
  createAnswer,
  createAsk,
  createTip,
  updatePost,
} from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let author;
let stranger;

beforeAll(async () => {
  [author, stranger] = await Promise.all([server.createUser(), server.createUser()]);
});

async function backdatePost({ id }) {
  await server.database.execute(`UPDATE posts SET created_at = '2020-01-01' WHERE id = $1`, [id]);
}

test('a tip reads back with every field', async () => {
  const input = buildTip({
    title: 'Go at six',
    lat: 38.7,
    lng: -9.1,
    category: 'food',
    budgetBand: 2,
  });
  await author.call('createPost', { body: input });
  const tip = await stranger.call('getPost', { params: input });
  expect(tip).toMatchObject({ ...input, status: 'published', author: { handle: author.handle } });
});

test('a longitude of 0 is a pin', async () => {
  expect(await createTip(author, { lat: 51.4779, lng: 0 })).toMatchObject({ lat: 51.4779, lng: 0 });
});

test('text is stored trimmed, composed and with LF line breaks', async () => {
  const tip = await createTip(author, { body: '  Bele\u0301m\r\nat dawn ' });
  expect(tip.body).toBe('Bel\u00e9m\nat dawn');
});

test.each([
  ['body', '2,000', buildTip({ body: 'a'.repeat(2001) })],
  ['title', '120', buildTip({ title: 'a'.repeat(121) })],
  ['placeName', '120', buildTip({ placeName: 'a'.repeat(121) })],
  ['city', '80', buildTip({ city: 'a'.repeat(81) })],
  ['photoIds', '6', buildTip({ photoIds: Array.from({ length: 7 }, () => randomUUID()) })],
  ['lng', 'pair', buildTip({ lat: 1 })],
  ['country', 'country', buildTip({ country: 'ZZ' })],
  ['body', '10', buildAsk({ body: 'Any tips?' })],
  ['body', '500', buildAsk({ body: 'a'.repeat(501) })],
  ['travelTo', 'before', buildAsk({ travelFrom: '2027-05-07', travelTo: '2027-05-03' })],
])('an invalid %s is refused with a message that says "%s"', async (field, phrase, body) => {
  const reply = await author.request('createPost', { body });
  expect(reply.status).toBe(400);
  expect(reply.body.fields[field]).toContain(phrase);
});

test('concurrent creates with one id return one post', async () => {
  const body = buildAsk();
  const posts = await Promise.all([1, 2, 3].map(() => author.call('createPost', { body })));
  expect(posts).toEqual([posts[0], posts[0], posts[0]]);
});

test('a replayed create does not undo a later edit', async () => {
  const body = buildTip();
  await author.call('createPost', { body });
  await updatePost(author, body, { body: 'Edited' });
  expect((await author.call('createPost', { body })).body).toBe('Edited');
});

test('a replayed create does not recreate a deleted post', async () => {
  const body = buildTip();
  await author.call('createPost', { body });
  await author.call('deletePost', { params: body });
  expect((await author.request('createPost', { body })).status).toBe(404);
  expect((await author.request('getPost', { params: body })).status).toBe(404);
});

test('the id of another user’s post is refused', async () => {
  const { id } = await createTip(author, { visibility: 'private' });
  const reply = await stranger.request('createPost', { body: buildTip({ id }) });
  expect(reply.body.code).toBe('id_conflict');
});

test('the id of a deleted account’s post is refused', async () => {
  const formerUser = await server.createUser();
  const { id } = await createTip(formerUser);
  await formerUser.call('deleteAccount');
  const reply = await stranger.request('createPost', { body: buildTip({ id }) });
  expect(reply.body.code).toBe('id_conflict');
});

test('an edit changes only the fields it names', async () => {
  const tip = await createTip(author, { budgetBand: 2, lat: 1, lng: 2 });
  const { revisionId, updatedAt, ...edited } = await updatePost(author, tip, { budgetBand: null });
  expect({ ...tip, budgetBand: null }).toMatchObject(edited);
});

test('an edit is held to the rules of the post’s type', async () => {
  const ask = await createAsk(author, { travelFrom: '2027-05-03' });
  const body = { body: 'Short', travelTo: '2027-05-01' };
  const reply = await author.request('updatePost', { params: ask, body });
  expect(Object.keys(reply.body.fields)).toEqual(['body', 'travelTo']);
});

test('a post is dated from when it first becomes public', async () => {
  const tip = await createTip(author, { status: 'draft' });
  await backdatePost(tip);
  const published = await updatePost(author, tip, { status: 'published' });
  expect(published.createdAt).toBe(published.updatedAt);
});

test('hiding a post and showing it again does not move it up the feed', async () => {
  const tip = await createTip(author);
  await backdatePost(tip);
  await updatePost(author, tip, { visibility: 'private' });
  expect((await updatePost(author, tip, { visibility: 'public' })).createdAt).toMatch(/^2020/);
});

test.each([
  ['updatePost', 'public', 403],
  ['updatePost', 'private', 404],
  ['deletePost', 'public', 403],
  ['deletePost', 'private', 404],
])('%s on another user’s %s post gets %i', async (operation, visibility, status) => {
  const tip = await createTip(author, { visibility });
  const reply = await stranger.request(operation, { params: tip, body: { body: 'Mine now' } });
  expect(reply.status).toBe(status);
  expect(await author.call('getPost', { params: tip })).toEqual(tip);
});

test('a user without a profile cannot post', async () => {
  const newcomer = await server.signIn();
  const reply = await newcomer.request('createPost', { body: buildTip() });
  expect(reply.body.code).toBe('profile_incomplete');
});

test('deleting an ask erases its text and its answers', async () => {
  const ask = await createAsk(author, { body: 'Where is the zeppelin museum?' });
  await createAnswer(stranger, ask, { body: 'The zeppelin has left.' });
  await author.call('deletePost', { params: ask });
  const rows = await server.database.query(
    `SELECT FROM posts WHERE posts::text LIKE $1
     UNION ALL SELECT FROM answers WHERE answers::text LIKE $1`,
    ['%zeppelin%'],
  );
  expect(rows).toEqual([]);
});
