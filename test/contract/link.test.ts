import { linkSchema, normalizeLink, optionalLinkSchema } from '@wayword/contract/link';
import { expect, test } from 'vitest';

test.each([
  ['www.example.com/menu', 'https://www.example.com/menu'],
  [' Example.com ', 'https://example.com/'],
  ['example.com:8080/a', 'https://example.com:8080/a'],
  ['HTTP://example.com/Menu', 'http://example.com/Menu'],
  ['//example.com/a', 'https://example.com/a'],
  ['example.com/wiki/Tasca_(Porto)', 'https://example.com/wiki/Tasca_(Porto)'],
  ['example.com/@marta', 'https://example.com/@marta'],
])('%j is stored as %s', (text, expected) => {
  expect(linkSchema.parse(text)).toBe(expected);
});

test.each([
  'javascript:alert(1)',
  ' JavaScript:alert(1)',
  'java\nscript:alert(1)',
  'data:text/html,hello',
  'file:///menu.pdf',
  'mailto:jo@example.com',
  'jo@example.com',
  'https://bank.example@other.example',
  'ask at the bar.',
  'tasca',
])('%j is not a link', (text) => {
  expect(normalizeLink(text)).toBeNull();
});

test('a blank optional link is no link', () => {
  expect(optionalLinkSchema.parse('  ')).toBeNull();
});

test('the length limit applies to the link as it is stored', () => {
  const result = linkSchema.safeParse(`example.com/${'é'.repeat(400)}`);
  expect(result.error?.issues).toMatchObject([
    { message: 'Link can be at most 2,048 characters.' },
  ]);
});

test('text past the length limit is not parsed as a URL', () => {
  expect(normalizeLink(`example.com/${'a'.repeat(2_048)}`)).toBeNull();
});
