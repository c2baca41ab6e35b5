import { createTextSchema, normalizeText, truncateText } from '@wayword/contract/text';
import { createNameKey, foldText } from '@wayword/contract/text-folding';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const noteSchema = createTextSchema({ label: 'Note', min: 1, max: 3, multiline: true });

test.each([
  ['an emoji', '🦪🦪🦪', '🦪🦪🦪'],
  ['a decomposed accent', 'e\u0301te\u0301', '\u00e9t\u00e9'],
  ['a CRLF', 'a\r\nb', 'a\nb'],
  ['a letter among outer spaces', ' \n abc\u00a0', 'abc'],
])('%s counts as one character', (_name, input, expected) => {
  expect(noteSchema.parse(input)).toBe(expected);
});

test.each([
  ['abcd', 'Note can be at most 3 characters.'],
  [' \n', 'Note is required.'],
  [undefined, 'Note is required.'],
  [3, 'Note must be text.'],
  ['a\u0000', 'Note has a character that can’t be saved.'],
  ['a\ud83e', 'Note has a character that can’t be saved.'],
])('%j is refused with "%s"', (input, message) => {
  expect(noteSchema.safeParse(input).error?.issues).toMatchObject([{ message }]);
});

test('line breaks pasted into a single-line field become a space', () => {
  expect(createTextSchema({ label: 'Name', max: 9 }).parse('Jo\r\n\tLee')).toBe('Jo Lee');
});

test('text that the app normalized is unchanged by the server', () => {
  const property = fc.property(fc.string({ unit: 'binary' }).map(normalizeText), (text) => {
    expect(normalizeText(text)).toBe(text);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('truncation does not split an emoji', () => {
  expect(truncateText('🦪🦪🦪🦪', 3)).toBe('🦪🦪…');
});

test.each([
  ['Tromsø', 'tromso'],
  ['Łódź', 'lodz'],
  ['SÃO PAULO', 'sao paulo'],
  ['İstanbul', 'istanbul'],
  ['Gießen', 'giessen'],
  ['ﾗｰﾒﾝ', 'ラーメン'],
  ['パン', 'パン'],
  ['서울', '서울'],
])('%s folds to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  ['Pastéis de Belém!', 'pasteis de belem'],
  ['St. John’s', "st john's"],
  ['Aix-en-Provence', 'Aix en Provence'],
])('%s and %s name the same place', (left, right) => {
  expect(createNameKey(left)).toBe(createNameKey(right));
});

test('names made only of punctuation stay distinct', () => {
  expect(createNameKey('?')).not.toBe(createNameKey('!'));
});

test('a run of combining marks is split every 30, which bounds the cost of normalizing it', () => {
  const run = '\u0316'.repeat(30);
  expect(normalizeText(`x${run}${run}`)).toBe(`x${run}\u034F${run}`);
});

test('a run of combining marks that is already split is unchanged', () => {
  const text = normalizeText(`x${'\u0316'.repeat(100)}`);
  expect(normalizeText(text)).toBe(text);
});
