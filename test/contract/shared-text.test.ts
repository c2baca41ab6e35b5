import { parseSharedLink } from '@wayword/contract/shared-text';
import { expect, test } from 'vitest';

const LINK = 'https://blog.example/t';

test('a link keeps its own bracket and loses the full stop', () => {
  const text = 'Lunch idea: https://food.example/wiki/Tasca_(Porto).';
  expect(parseSharedLink({ text })).toEqual({
    url: 'https://food.example/wiki/Tasca_(Porto)',
    title: 'Lunch idea',
  });
});

test.each([
  [{ text: `Best tascas ${LINK}` }, 'Best tascas'],
  [{ text: `${LINK} - Best tascas` }, 'Best tascas'],
  [{ text: `Best tascas (${LINK}) in town` }, 'Best tascas in town'],
  [{ text: `Casa Azul\nRua Verde 1\n${LINK}` }, 'Casa Azul'],
  [{ text: `Seen on Blog.com ${LINK}` }, 'Seen on Blog.com'],
  [{ title: 'Best tascas', text: LINK }, 'Best tascas'],
  [{ url: LINK, text: 'Best tascas' }, 'Best tascas'],
  [{ title: LINK, url: LINK }, ''],
])('finds the link and title in %j', (content, title) => {
  expect(parseSharedLink(content)).toEqual({ url: LINK, title });
});

test.each([
  ['www.example.com/menu', 'https://www.example.com/menu'],
  ['example.com', 'https://example.com/'],
  ['http://127.0.0.1:8080/menu', 'http://127.0.0.1:8080/menu'],
])('reads %s as a link', (text, url) => {
  expect(parseSharedLink({ text })).toEqual({ url, title: '' });
});

test.each([
  { text: 'Go to Casa Azul' },
  { text: 'write to jo@example.com' },
  { text: 'ftp://example.com/menu' },
  { url: 'javascript:alert(1)' },
  {},
])('finds no link in %j', (content) => {
  expect(parseSharedLink(content)).toBeNull();
});
