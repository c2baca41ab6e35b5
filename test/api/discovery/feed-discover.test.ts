import { subDays } from 'date-fns/subDays';
import { beforeEach, expect, test } from 'vitest';

import { indexAccount } from '../../../services/api/src/postgres/search/indexing';
import { backdatePosts } from '../../support/backdate-posts';
import { getIds, readAllPages } from '../../support/lists';
import { blockUser, createUsers, deleteAllUsers, followUser } from '../../support/people';
import { createAsk, createTip, createTips, updatePost } from '../../support/posts';
import { savePosts } from '../../support/saves';
import { setUpTestServer } from '../../support/test-server';
import { createTrip } from '../../support/trips';

const server = setUpTestServer();
const kyoto = { city: 'Kyoto', country: 'JP' };
let mia, jo, sam, tom;

beforeEach(async () => {
  await deleteAllUsers(server);
  [mia, jo, sam, tom] = await createUsers(server, 4);
});

async function readFirstPage(query = {}) {
  return (await mia.call('getFeed', { query: { tab: 'discover', ...query } })).items;
}

/** Publishes an unrelated tip, which leads the feed unless something personal outranks it. */
async function isRankedAboveNewerTip(post) {
  await createTip(tom, { city: 'Oslo', country: 'NO' });
  return (await readFirstPage())[0].id === post.id;
}

test('it is empty when nobody has posted', async () => {
  expect(await mia.call('getFeed')).toEqual({ items: [], nextCursor: null });
});

test('a brand-new account sees the newest posts', async () => {
  const tips = [await createTip(jo), await createTip(sam, kyoto)];
  expect(getIds(await readFirstPage())).toEqual(getIds(tips).reverse());
});

test.each([
  { destination: 'KYŌTO' },
  { destination: 'Kyoto, Japan' },
  { destination: 'Japan' },
  { destination: 'Kansai', country: 'JP' },
])('a trip to $destination boosts a year-old Kyoto tip', async (trip) => {
  const tip = await createTip(jo, kyoto);
  await backdatePosts(server, jo, subDays(new Date(), 365));
  await createTrip(mia, trip);
  expect(await isRankedAboveNewerTip(tip)).toBe(true);
});

test('a past trip boosts nothing', async () => {
  const tip = await createTip(jo, kyoto);
  await createTrip(mia, { destination: 'Kyoto', startDate: '2020-04-01', endDate: '2020-04-05' });
  expect(await isRankedAboveNewerTip(tip)).toBe(false);
});

test.each([{ category: 'stay' }, { budgetBand: 4 }])(
  'saving a post with %o boosts others like it',
  async (fields) => {
    await savePosts(mia, [await createTip(sam, fields)]);
    const similar = await createTip(jo, { ...kyoto, ...fields });
    const newer = await createTip(tom, { city: 'Oslo', country: 'NO', budgetBand: 1 });
    expect(getIds(await readFirstPage()).slice(0, 2)).toEqual([similar.id, newer.id]);
  },
);

test('people whom my friends follow are boosted', async () => {
  await Promise.all([followUser(mia, sam), followUser(sam, jo)]);
  expect(await isRankedAboveNewerTip(await createTip(jo))).toBe(true);
});

test('a post that others saved is boosted', async () => {
  const tip = await createTip(jo);
  await savePosts(sam, [tip]);
  expect(await isRankedAboveNewerTip(tip)).toBe(true);
});

test('a post that I have saved comes last', async () => {
  const tips = await createTips(jo, 3);
  const saved = await createTip(sam, kyoto);
  await savePosts(mia, [saved]);
  expect(getIds(await readFirstPage())).toEqual(getIds([saved, ...tips]).reverse());
});

test.each([false, true])(
  'an ask about my home city is boosted unless closed (%s)',
  async (closed) => {
    await mia.call('updateAccount', { body: { homeCity: 'kyoto, Japan' } });
    const ask = await updatePost(jo, await createAsk(jo, kyoto), { closed });
    expect(await isRankedAboveNewerTip(ask)).toBe(!closed);
  },
);

test('a tip that I have just published comes first', async () => {
  expect(await isRankedAboveNewerTip(await createTip(mia))).toBe(true);
});

test('an author with a burst of new posts gets two positions on the first page', async () => {
  for (const author of await createUsers(server, 9)) {
    await createTips(author, 2);
    await backdatePosts(server, author, subDays(new Date(), 60));
  }
  await createTips(jo, 90, kyoto);
  const page = await readFirstPage();
  expect(page).toHaveLength(20);
  expect(page.filter((post) => post.authorId === jo.id)).toHaveLength(2);
});

test('it continues past the ranking until every post has been shown once', async () => {
  const tips = (await Promise.all([jo, sam, tom].map((author) => createTips(author, 40)))).flat();
  await backdatePosts(server, jo, new Date('2019-01-01'));
  const { ids, pageSizes } = await readAllPages(mia, 'getFeed', {});
  expect(pageSizes).toEqual([20, 20, 20, 20, 20, 20]);
  expect(ids.sort()).toEqual(getIds(tips).sort());
});

test('past the ranking, a burst of new posts does not bury older ones', async () => {
  const older = await createTips(sam, 70);
  // One a week, so that they are no burst.
  for (const [index, { id }] of older.entries()) {
    const createdAt = subDays(new Date(), 7 * index);
    await server.database.execute('UPDATE posts SET created_at = $2 WHERE id = $1', [
      id,
      createdAt,
    ]);
  }
  await server.database.transaction((transaction) => indexAccount(transaction, sam.id));
  await createTips(jo, 70);
  const { pages } = await readAllPages(mia, 'getFeed', {});
  const firstUnrankedPage = pages[3].items;
  expect(firstUnrankedPage.filter((post) => post.authorId === jo.id).length).toBeLessThan(10);
});

test('later pages drop what was hidden or blocked after the first', async () => {
  const [hiddenTip] = await createTips(jo, 12);
  await createTips(sam, 12);
  const { pages } = await readAllPages(mia, 'getFeed', {}, () =>
    Promise.all([blockUser(sam, mia), updatePost(jo, hiddenTip, { visibility: 'private' })]),
  );
  expect(pages[1].items).toMatchObject([{ authorId: jo.id, visibility: 'public' }]);
});

test('it can be filtered by category', async () => {
  const [tip] = await Promise.all([
    createTip(jo, { category: 'food' }),
    createTip(sam, { category: 'stay' }),
  ]);
  expect(getIds(await readFirstPage({ category: 'food' }))).toEqual([tip.id]);
});
