import { getInitials } from '@wayword/tokens/initials';
import { expect, test } from 'vitest';

test.each([
  ['Inês Rocha', 'IR'],
  ['  maria da  silva ', 'MS'],
  ['Dad', 'D'],
  ['𠮷田', '𠮷'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
