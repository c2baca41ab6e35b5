import { expect, test } from 'vitest';

import { formatRelativeTime } from '@/lib/relative-time';

const now = new Date(2027, 4, 20, 12);

test.each([
  [-60, 'just now'],
  [0.9, 'just now'],
  [59, '59 min'],
  [60, '1 h'],
  [24 * 60, '1 d'],
  [7 * 24 * 60, '13 May'],
  [365 * 24 * 60, '20 May 2026'],
])('an age of %d minutes reads %j', (minuteCount, expected) => {
  const instant = new Date(now.getTime() - minuteCount * 60_000).toISOString();
  expect(formatRelativeTime(instant, now)).toBe(expected);
});
