import { beforeAll, expect, test } from 'vitest';

import { getIds, readAllPages } from '../../support/lists';
import { followUser } from '../../support/people';
import { createTip, createTips } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let mia, ines, yui;

beforeAll(async () => {
  [mia, ines, yui] = await Promise.all([
    server.createUser(),
    server.createUser({ handle: 'sunset_ines', displayName: 'Inês Rocha' }),
    server.createUser({ displayName: '佐藤結衣' }),
  ]);
  await createTips(ines, 21, { body: 'A sunset spot.' });
  await createTip(ines, { city: 'Porto' });
});

async function findPeople(q, place?) {
  return (await mia.call('search', { query: { q, place } })).people;
}

test.each(['INES', 'rocha i', 'suns', '@sunset_ines', 'sunsetines'])(
  '"%s" finds Inês',
  async (q) => {
    expect(getIds(await findPeople(q))).toEqual([ines.id]);
  },
);

test('a part of a Japanese name finds its owner', async () => {
  expect(getIds(await findPeople('結衣'))).toEqual([yui.id]);
});

test('a person comes with their tips in the searched city, or else in their main city', async () => {
  expect(await findPeople('ines', 'Porto')).toMatchObject([{ reason: '1 tip in Porto' }]);
  expect(await findPeople('ines')).toMatchObject([{ reason: '21 tips in Lisbon' }]);
});

test('the exact handle comes first, then people I follow, then the most followed', async () => {
  const [exact, followed, popular, other] = await Promise.all(
    ['kim', 'kim_z', 'kim_y', 'kim_x'].map((handle) => server.createUser({ handle })),
  );
  await Promise.all([
    followUser(mia, followed),
    followUser(ines, popular),
    followUser(yui, popular),
  ]);
  expect(getIds(await findPeople('kim'))).toEqual(getIds([exact, followed, popular, other]));
});

test('a renamed person is found under the new name only', async () => {
  const person = await server.createUser({ displayName: 'Ottoline' });
  await person.call('updateAccount', { body: { displayName: 'Wilhelmina' } });
  expect(await findPeople('ottoline')).toEqual([]);
  expect(getIds(await findPeople('wilhelmina'))).toEqual([person.id]);
});

test('people are listed on the first page only', async () => {
  const { pages } = await readAllPages(mia, 'search', { query: { q: 'sunset' } });
  expect(pages.map((page) => getIds(page.people))).toEqual([[ines.id], []]);
});
