import { expect, test } from 'vitest';

import { isolateDirection, joinFacts } from '@/lib/text-direction';

test.each(['Inês', '京都'])('leaves the left-to-right text %s unchanged', (text) => {
  expect(isolateDirection(text)).toBe(text);
});

test.each(['القاهرة', 'חיפה'])('isolates %s from the date that follows it', (city) => {
  expect(joinFacts([city, '3–7 May'])).toBe(`\u200e\u2068${city}\u2069 · 3–7 May`);
});

test('omits missing facts', () => {
  expect(joinFacts(['Lisbon', null, '', false, 'Moderate'])).toBe('Lisbon · Moderate');
});
