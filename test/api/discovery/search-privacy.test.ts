import { beforeEach, describe, expect, test } from 'vitest';

import { getIds } from '../../support/lists';
import { blockUser, createUsers, deleteAllUsers, setSuspended } from '../../support/people';
import { createGuide, createTip, createTips, updatePost } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const secret = { city: 'Zagora', country: 'MA', body: 'A hidden kasbah.' };
const emptyPage = { items: [], people: [], nextCursor: null, correctedQuery: null };
let mia, jo, sam;

beforeEach(async () => {
  await deleteAllUsers(server);
  [mia, jo, sam] = await createUsers(server, 3);
});

function runSearch(query) {
  return mia.call('search', { query });
}

describe.each([
  ['made private', (tip) => updatePost(jo, tip, { visibility: 'private' })],
  ['deleted', (tip) => jo.call('deletePost', { params: { id: tip.id } })],
  ['by someone I blocked', () => blockUser(mia, jo)],
  ['by someone who blocked me', () => blockUser(jo, mia)],
  ['by a suspended author', () => setSuspended(server, jo, true)],
  ['by a deleted account', () => jo.call('deleteAccount')],
])('a post %s', (_state, hidePost) => {
  test('is in no result, correction or suggestion', async () => {
    await hidePost(await createTip(jo, secret));
    for (const query of [
      {},
      { q: 'kasbah' },
      { q: 'kasbaa' },
      { place: 'Zagor' },
      { place: 'Zagura' },
      { place: 'Morocco' },
    ]) {
      expect(await runSearch(query)).toEqual(emptyPage);
    }
    for (const operationId of ['listCities', 'listSuggestedPeople', 'getFeed']) {
      expect((await mia.call(operationId)).items).toEqual([]);
    }
  });

  test('adds nothing to the count or the spelling of a city', async () => {
    await hidePost(await createTip(jo, { ...secret, city: 'Zagorá!' }));
    await createTip(sam, secret);
    expect((await mia.call('listCities')).items).toEqual([
      { city: 'Zagora', country: 'MA', postCount: 1 },
    ]);
  });
});

test.each([
  ['blocked', () => blockUser(jo, mia)],
  ['suspended', () => setSuspended(server, jo, true)],
])('a %s person is not found', async (_state, hidePerson) => {
  await hidePerson();
  expect(await runSearch({ q: jo.handle })).toEqual(emptyPage);
});

test('a draft is found only once it is published', async () => {
  const guide = await createGuide(jo, { ...secret, status: 'draft' });
  expect(await runSearch({ q: 'kasbah' })).toEqual(emptyPage);
  await updatePost(jo, guide, { status: 'published' });
  expect(getIds((await runSearch({ q: 'kasbah' })).items)).toEqual([guide.id]);
});

test('an edit replaces the words and the city of a post', async () => {
  const tip = await updatePost(jo, await createTip(jo, secret), {
    city: 'Fez',
    body: 'A tannery.',
  });
  expect(await runSearch({ q: 'kasbah' })).toEqual(emptyPage);
  expect(getIds((await runSearch({ q: 'tannery' })).items)).toEqual([tip.id]);
  expect((await mia.call('listCities')).items).toEqual([
    { city: 'Fez', country: 'MA', postCount: 1 },
  ]);
});

test('a blocked person’s words do not change how mine are corrected', async () => {
  await createTips(jo, 2, { body: 'A kasbah.' });
  await createTip(sam, { body: 'A kasbeh.' });
  await blockUser(mia, jo);
  expect((await runSearch({ q: 'kasbah' })).correctedQuery).toBe('kasbeh');
  expect((await runSearch({ q: 'kasboh' })).correctedQuery).toBe('kasbeh');
});

test('the index keeps no word or city after concurrent writes and deletions', async () => {
  await Promise.all(
    [mia, jo, sam].map(async (author) => {
      const tips = await Promise.all([createTip(author, secret), createTip(author)]);
      await Promise.all(
        tips.map((tip) => updatePost(author, tip, { city: 'Fez', body: 'A tannery.' })),
      );
      await author.call('deleteAccount');
    }),
  );
  for (const table of [
    'lexemes',
    'cities',
    'author_cities',
    'post_documents',
    'profile_documents',
  ]) {
    expect(await server.database.query(`SELECT * FROM ${table}`)).toEqual([]);
  }
});
