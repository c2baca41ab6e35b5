import { expect, test } from 'vitest';

import { getWallColumnCount } from '@/components/post/wall-columns';

test.each([
  { width: 320, fontScale: 1, expected: 2 },
  { width: 430, fontScale: 1, expected: 2 },
  { width: 820, fontScale: 1, expected: 3 },
  { width: 2560, fontScale: 1, expected: 4 },
  { width: 390, fontScale: 2, expected: 1 },
])(
  'a $width px window at font scale $fontScale has $expected columns',
  ({ width, fontScale, expected }) => {
    expect(getWallColumnCount(width, fontScale)).toBe(expected);
  },
);
