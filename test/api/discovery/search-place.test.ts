import { beforeAll, expect, test } from 'vitest';

import { getIds } from '../../support/lists';
import { createUsers, followUser } from '../../support/people';
import { createAsk, createTip, createTips } from '../../support/posts';
import { savePosts } from '../../support/saves';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let mia, jo, sam;

beforeAll(async () => {
  [mia, jo, sam] = await createUsers(server, 3);
  await createTips(jo, 2, { city: 'São Paulo', country: 'BR' });
  await createTip(sam, { city: 'sao paulo', country: 'BR' });
  await createTip(jo, { city: 'Salvador', country: 'BR' });
  await createTip(jo, { city: 'Córdoba', country: 'ES' });
  await createTip(jo, { city: 'Córdoba', country: 'AR' });
  await createTip(jo, { city: 'Washington, D.C.', country: 'US' });
  await createTip(jo, { city: 'Oakland', country: 'US' });
});

function searchPlace(place) {
  return mia.call('search', { query: { place } });
}

async function listCities(q) {
  return (await mia.call('listCities', { query: { q } })).items;
}

test.each([
  ['SAO PAULO', ['BR', 'BR', 'BR']],
  ['brazil', ['BR', 'BR', 'BR', 'BR']],
  ['Brazil, Brazil', ['BR', 'BR', 'BR', 'BR']],
  ['cordoba', ['AR', 'ES']],
  ['Córdoba, Spain', ['ES']],
  ['cordoba argentina', ['AR']],
  ['Cordoba, es', ['ES']],
  ['Washington DC', ['US']],
  ['Washington, D.C., United States', ['US']],
  ['Oakland, CA', ['US']],
  ['Oakland, Spain', []],
  ['Atlantis', []],
])('the place "%s" has posts from %o', async (place, countries) => {
  const { items, correctedPlace } = await searchPlace(place);
  expect(items.map((post) => post.country).sort()).toEqual(countries);
  expect(correctedPlace).toBeUndefined();
});

test.each([
  ['sao pa', 'São Paulo', 3],
  ['braz', 'Brazil', 4],
  ['Sao Paolo', 'São Paulo', 3],
  ['Brasil', 'Brazil', 4],
  ['Cordova, Spain', 'Córdoba', 1],
])('the place "%s" is read as %s', async (place, correctedPlace, postCount) => {
  const page = await searchPlace(place);
  expect(page.correctedPlace).toBe(correctedPlace);
  expect(page.items).toHaveLength(postCount);
});

test('a place page has the most saved tips first and asks last', async () => {
  const place = { city: 'Hanoi', country: 'VN' };
  const saved = await createTip(jo, place);
  const newer = await createTip(sam, place);
  const ask = await createAsk(sam, place);
  await savePosts(sam, [saved]);
  expect(getIds((await searchPlace('Hanoi')).items)).toEqual(getIds([saved, newer, ask]));
});

test('a place page boosts the tips of people I follow', async () => {
  const place = { city: 'Quito', country: 'EC' };
  const friend = await server.createUser();
  await followUser(mia, friend);
  const tips = [await createTip(friend, place), await createTip(sam, place)];
  expect(getIds((await searchPlace('Quito')).items)).toEqual(getIds(tips));
});

test('a place page varies the categories', async () => {
  const place = { city: 'Tbilisi', country: 'GE' };
  await createTip(jo, { ...place, category: 'sight' });
  await createTips(sam, 3, { ...place, category: 'food' });
  const { items } = await searchPlace('Tbilisi');
  expect(items.map((post) => post.category)).toEqual(['food', 'sight', 'food', 'food']);
});

test('a place page lists the people with the most tips there', async () => {
  expect((await searchPlace('São Paulo')).people[0]).toMatchObject({
    id: jo.id,
    reason: '2 tips in São Paulo',
  });
  expect((await searchPlace('Brazil')).people).toMatchObject([
    { id: jo.id, reason: '3 tips in Brazil' },
    { id: sam.id, reason: '1 tip in Brazil' },
  ]);
});

test('cities are suggested by prefix, the most used first, under their most used spelling', async () => {
  expect(await listCities('SA')).toEqual([
    { city: 'São Paulo', country: 'BR', postCount: 3 },
    { city: 'Salvador', country: 'BR', postCount: 1 },
  ]);
});

test('cities of one name in two countries are separate suggestions', async () => {
  expect(await listCities('cord')).toMatchObject([{ country: 'AR' }, { country: 'ES' }]);
});

test('without a prefix the most used cities are suggested', async () => {
  await createTips(jo, 5, { city: 'Nairobi', country: 'KE' });
  expect((await listCities(''))[0]).toEqual({ city: 'Nairobi', country: 'KE', postCount: 5 });
});

test('long destinations that differ only at the end are separate places', async () => {
  const region = 'The long and winding coastal road through the villages of the';
  const north = await createAsk(jo, { city: `${region} north` });
  await createAsk(jo, { city: `${region} south` });
  expect(getIds((await searchPlace(north.city)).items)).toEqual([north.id]);
});
