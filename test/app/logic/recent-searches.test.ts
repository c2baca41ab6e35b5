import { expect, test } from 'vitest';

import { addRecentSearch } from '@/features/search/search-criteria';

test('a repeated search moves to the front, ignoring case and accents', () => {
  expect(addRecentSearch(['ramen', 'Belém'], 'belem')).toEqual(['belem', 'ramen']);
});

test('the oldest search is dropped after eight', () => {
  expect(addRecentSearch([...'87654321'], '9')).toEqual([...'98765432']);
});
