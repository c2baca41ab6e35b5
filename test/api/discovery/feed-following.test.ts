import { beforeEach, expect, test } from 'vitest';

import { getIds, readAllPages } from '../../support/lists';
import { createUsers, followUser, setSuspended } from '../../support/people';
import { createAsk, createGuide, createTip, createTips, updatePost } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let mia, jo, stranger;

beforeEach(async () => {
  [mia, jo, stranger] = await createUsers(server, 3);
  await followUser(mia, jo);
});

async function readFeedIds(query = {}) {
  return (await readAllPages(mia, 'getFeed', { query: { tab: 'following', ...query } })).ids;
}

async function readCityTipIds(query) {
  return getIds((await mia.call('listFollowedCityTips', { query })).items);
}

test('it holds the posts of followed people only, newest first', async () => {
  const posts = [await createTip(jo), await createAsk(jo), await createGuide(jo)];
  await createTip(stranger);
  expect(await readFeedIds()).toEqual(getIds(posts).reverse());
});

test.each([0, 1000])(
  'it merges more authors than fit on a page, beside %i silent followees',
  async (silentCount) => {
    await server.database.execute(
      `WITH silent AS (
       INSERT INTO users (id) SELECT gen_random_uuid() FROM generate_series(1, $2) RETURNING id
     )
     INSERT INTO follows (follower_id, followee_id) SELECT $1, id FROM silent`,
      [mia.id, silentCount],
    );
    const authors = await createUsers(server, 23);
    await Promise.all(authors.map((author) => followUser(mia, author)));
    const tips = await createTips(jo, 3);
    for (const author of authors) tips.push(await createTip(author));
    tips.push(...(await createTips(jo, 22)));
    await createTip(stranger);
    expect(await readFeedIds()).toEqual(getIds(tips).reverse());
  },
);

test('it leaves out private, draft and deleted posts', async () => {
  await createGuide(jo, { status: 'draft' });
  await updatePost(jo, await createTip(jo), { visibility: 'private' });
  await jo.call('deletePost', { params: { id: (await createTip(jo)).id } });
  expect(await readFeedIds()).toEqual([]);
});

test('a suspended author’s posts leave it until the suspension ends', async () => {
  const tip = await createTip(jo);
  await setSuspended(server, jo, true);
  expect(await readFeedIds()).toEqual([]);
  await setSuspended(server, jo, false);
  expect(await readFeedIds()).toEqual([tip.id]);
});

test('the category filter also matches any category of an ask', async () => {
  await createTip(jo, { category: 'sight' });
  const tip = await createTip(jo, { category: 'drink' });
  const ask = await createAsk(jo, { categories: ['food', 'drink'] });
  expect(await readFeedIds({ category: 'drink' })).toEqual([ask.id, tip.id]);
});

test('city tips are the public tips of followed people in that city', async () => {
  const place = { city: 'Córdoba', country: 'ES' };
  const tip = await createTip(jo, place);
  await Promise.all([
    createAsk(jo, place),
    createTip(stranger, place),
    createTip(jo, { ...place, visibility: 'private' }),
    createTip(jo, { ...place, country: 'AR' }),
  ]);
  expect(await readCityTipIds({ city: 'CORDOBA', country: 'ES' })).toEqual([tip.id]);
  expect(await readCityTipIds({ city: 'Cordoba, Spain' })).toEqual([tip.id]);
});

test('city tips cover the whole country when the destination is one', async () => {
  const kyoto = await createTip(jo, { city: 'Kyoto', country: 'JP' });
  const osaka = await createTip(jo, { city: 'Osaka', country: 'JP' });
  await createTip(jo);
  expect(await readCityTipIds({ city: 'Japan' })).toEqual([osaka.id, kyoto.id]);
});
