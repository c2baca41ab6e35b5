import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { createUsers } from '../../support/people';
import { buildSection, createAsk, createGuide, createTip } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const namesById = new Map();
let mia;

const tips = {
  tromso: { city: 'Tromsø', country: 'NO', body: 'Northern lights from the cable car.' },
  lodz: { city: 'Łódź', country: 'PL', body: 'Murals and a textile museum.' },
  saoPaulo: { city: 'São Paulo', country: 'BR', body: 'Rooftop bars in every barrio.' },
  belem: {
    placeName: 'Pastéis de Belém',
    body: 'Warm, with cinnamon.',
    category: 'food',
    budgetBand: 1,
  },
  ramen: { city: '東京', country: 'JP', body: '駅前のラーメン屋は朝から並びます。' },
  dumplings: { city: 'Shanghai', country: 'CN', body: '这家店的小笼包非常好吃' },
  fish: {
    placeName: 'Joe’s',
    body: 'Grilled fish by the harbour 🐟',
    category: 'food',
    budgetBand: 4,
  },
  wine: {
    placeName: 'L’Atelier',
    body: 'A restaurant with a barrel room.',
    category: 'drink',
    budgetBand: 2,
  },
};

beforeAll(async () => {
  let jo;
  [mia, jo] = await createUsers(server, 2);
  for (const [name, fields] of Object.entries(tips)) {
    namesById.set((await createTip(jo, { placeName: null, ...fields })).id, name);
  }
  const sections = [buildSection({ body: 'Take the funicular.' })];
  namesById.set((await createGuide(jo, { sections })).id, 'guide');
  namesById.set((await createAsk(jo, { categories: ['stay', 'drink'] })).id, 'ask');
});

async function runSearch(query) {
  const { items, correctedQuery } = await mia.call('search', { query });
  return { names: items.map((post) => namesById.get(post.id)), correctedQuery };
}

test.each([
  ['tromso', 'tromso'],
  ['lodz', 'lodz'],
  ['SAO PAULO', 'saoPaulo'],
  ['belem', 'belem'],
  ['ラーメン', 'ramen'],
  ['ﾗｰﾒﾝ', 'ramen'],
  ['東京 屋', 'ramen'],
  ['小笼包', 'dumplings'],
  ['吃', 'dumplings'],
  ['fish & (', 'fish'],
  ['🐟', 'fish'],
  ["joe's", 'fish'],
  ['atelier', 'wine'],
  ['cinn', 'belem'],
  ['northern l', 'tromso'],
  ['museums in Poland', 'lodz'],
  ['bar rooftop', 'saoPaulo'],
  ['funicular', 'guide'],
])('"%s" finds the post "%s" as typed', async (q, name) => {
  expect(await runSearch({ q })).toEqual({ names: [name], correctedQuery: null });
});

test.each([
  ['resturant', 'restaurant', 'wine'],
  ['cinamonn', 'cinnamon', 'belem'],
  ['fsih', 'fish', 'fish'],
  ['garbour', 'harbour', 'fish'],
  ['Griled fish by the harbor', 'grilled fish by the harbour', 'fish'],
])('"%s" is corrected to "%s"', async (q, correctedQuery, name) => {
  expect(await runSearch({ q })).toEqual({ names: [name], correctedQuery });
});

test.each(['zeppelin', 'fish cinnamon', 'うどん', 'bar room', '& (', 'fish2'])(
  '"%s" finds nothing',
  async (q) => {
    expect(await runSearch({ q })).toEqual({ names: [], correctedQuery: null });
  },
);

test.each([
  [{ place: 'Lisbon', budget: '1' }, ['belem']],
  [{ budget: '1,2' }, ['wine', 'belem']],
  [{ budget: '1,2,3,4' }, ['wine', 'fish', 'belem']],
  [{ budget: '3' }, []],
  [{ type: 'guide' }, ['guide']],
  [{ place: 'Lisbon', type: 'ask' }, ['ask']],
  [{ category: 'drink' }, ['ask', 'wine']],
  [{ q: 'lisbon', type: 'tip', category: 'food', budget: '3,4' }, ['fish']],
  [{ q: 'fish', place: 'Norway' }, []],
])('the filters %o leave %o', async (query, names) => {
  expect((await runSearch(query)).names).toEqual(names);
});

test('an empty search lists every post', async () => {
  expect((await runSearch({ q: ' ', place: '' })).names).toHaveLength(namesById.size);
});

test('no text or place causes a server error', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...`'"\\&|!():*<->%_#, `, 'ﷺ', '㍿', 'ー', '\u0301', 'fish'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  const text = fc.string({ unit, maxLength: 150, size: 'max' });
  await fc.assert(
    fc.asyncProperty(fc.record({ q: text, place: text }, { requiredKeys: [] }), async (query) => {
      expect((await mia.request('search', { query })).status).toBeLessThan(500);
      expect((await mia.request('listCities', { query })).status).toBeLessThan(500);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a guide whose text expands most when folded is indexed and found', async () => {
  // Each of these characters folds to a word of up to six katakana.
  const city = Array.from({ length: 120 }, (_value, index) =>
    String.fromCodePoint(0x3300 + (index % 88)),
  ).join('');
  const ideographs = fc.array(fc.integer({ min: 0x4e00, max: 0x9fff }), {
    minLength: 2000,
    maxLength: 2000,
  });
  const sections = fc
    .sample(fc.noBias(ideographs), { seed: 1, numRuns: 50 })
    .map((codePoints) => buildSection({ body: String.fromCodePoint(...codePoints) }));
  const guide = await createGuide(mia, { city, country: 'JP', sections });
  const { items } = await mia.call('search', {
    query: { q: sections[0].body.slice(10, 14), place: city },
  });
  await mia.call('deletePost', { params: { id: guide.id } });
  expect(items).toMatchObject([{ id: guide.id }]);
});
