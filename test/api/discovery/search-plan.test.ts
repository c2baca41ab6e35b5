import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { readAllPages } from '../../support/lists';
import { setUpTestServer } from '../../support/test-server';

// More posts than one scan covers. Post n is n hours old, and has "by<d>x" for each divisor d.
const POST_COUNT = 6000;
const divisors = [2, 3, 7, 40, 90, 250, 1100, 5900];

const server = setUpTestServer();
let mia;

beforeAll(async () => {
  mia = await server.createUser();
  await server.database.execute(
    `WITH post AS (
       INSERT INTO posts (id, author_id, type, visibility, status, body, city, city_key, country,
         category, revision_id, created_at)
       SELECT gen_random_uuid(), $1, 'tip', 'public', 'published', n, 'Oslo', 'oslo', 'NO',
         'other', gen_random_uuid(), now() - n * interval '1 hour'
       FROM generate_series(1, $2) n RETURNING *
     ), listing AS (
       INSERT INTO listings (id, post_id, author_id, created_at, spread_at, save_count,
         category_mask, type, country, city_key, city)
       SELECT body::integer, id, author_id, created_at, created_at, 0, 64, type, country, city_key, city
       FROM post RETURNING *
     )
     INSERT INTO post_documents
     SELECT id, post_id, created_at, array_to_tsvector(
       ARRAY(SELECT 'by' || d || 'x' FROM unnest($3::integer[]) d WHERE id % d = 0)
         || ARRAY['post' || id, '#month:' || to_char(created_at, 'YYYY-MM')])
     FROM listing`,
    [mia.id, POST_COUNT, divisors],
  );
});

async function searchNumbers(q) {
  const { pages } = await readAllPages(mia, 'search', { query: { q } });
  return pages.flatMap((page) => page.items.map((post) => Number(post.body)));
}

function listNumbers(isExpected) {
  return Array.from({ length: POST_COUNT }, (_value, index) => index + 1).filter(isExpected);
}

test('words of any frequency yield every match once, newest first', async () => {
  const rareDivisor = fc.constantFrom(...divisors.slice(3));
  await fc.assert(
    fc.asyncProperty(
      rareDivisor,
      fc.subarray(divisors, { maxLength: 2 }),
      async (first, others) => {
        const selected = [first, ...others];
        expect(await searchNumbers(selected.map((divisor) => `by${divisor}x`).join(' '))).toEqual(
          listNumbers((number) => selected.every((divisor) => number % divisor === 0)),
        );
      },
    ),
    {
      seed: 1,
      numRuns: 30,
      examples: [
        [40, []],
        [90, []],
        [5900, []],
      ],
    },
  );
});

test('a prefix with too many completions to list yields every match', async () => {
  expect(await searchNumbers('post59')).toEqual(
    listNumbers((number) => String(number).startsWith('59')),
  );
});
