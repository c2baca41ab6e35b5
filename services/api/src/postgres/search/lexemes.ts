import { hash } from 'node:crypto';

import { foldText } from '@wayword/contract/text-folding';

/** Scripts in which spaces do not separate words, or particles attach to them. */
const unspacedScripts = ['Han', 'Hiragana', 'Katakana', 'Hangul', 'Thai', 'Lao', 'Khmer', 'Myanmar']
  .map((script) => String.raw`\p{Script=${script}}`)
  .join('');
// The long vowel mark "ー" belongs to no single script.
const unspacedCharacter = `[${unspacedScripts}ー]`;
const spacedWord = String.raw`(?:(?!${unspacedCharacter})[\p{L}\p{N}]\p{M}*)+`;

const apostrophePattern = /['’]/g;
const unspacedPattern = new RegExp(`^${unspacedCharacter}`, 'u');
const tokenPattern = new RegExp(
  String.raw`${unspacedCharacter}+|${spacedWord}(?:['’]${spacedWord})*|\p{Extended_Pictographic}`,
  'gu',
);

/** Documents and queries both cut longer words to this many code points. */
const MAX_WORD_LENGTH = 40;

type FilterName = 'type' | 'budget' | 'category' | 'city' | 'country' | 'month';

/** No token contains "#", so text can never match a filter. */
export function createFilterLexeme(name: FilterName, value: string | number): string {
  const text = String(value);
  // Folding can expand a city key beyond the size of a lexeme.
  return `#${name}:${text.length <= MAX_WORD_LENGTH ? text : hash('sha256', text)}`;
}

/** The UTC month of `instant`. These lexemes sort in time order. */
export function createMonthLexeme(instant: string): string {
  return createFilterLexeme('month', instant.slice(0, 'YYYY-MM'.length));
}

export function isUnspaced(token: string): boolean {
  return unspacedPattern.test(token);
}

function truncateWord(word: string): string {
  return word.length <= MAX_WORD_LENGTH
    ? word
    : Array.from(word).slice(0, MAX_WORD_LENGTH).join('');
}

function splitTokens(text: string): string[] {
  return foldText(text).match(tokenPattern) ?? [];
}

function normalizeWord(token: string): string {
  return truncateWord(token.replace(apostrophePattern, ''));
}

/** Each character with its successor. The last stands alone, so that every one starts a lexeme. */
export function splitBigrams(token: string): string[] {
  const characters = Array.from(token);
  return characters.map((character, index) => character + (characters[index + 1] ?? ''));
}

/** The distinct lexemes under which `text` is found. "l'atelier" also yields its two parts. */
export function extractLexemes(text: string): string[] {
  const lexemes = splitTokens(text).flatMap((token) =>
    isUnspaced(token)
      ? splitBigrams(token)
      : [token, ...token.split(apostrophePattern)].map(normalizeWord),
  );
  return [...new Set(lexemes)];
}

/** The folded words of a query. A run of an unspaced script is one word. */
export function splitQueryWords(text: string): string[] {
  return splitTokens(text).map((token) => (isUnspaced(token) ? token : normalizeWord(token)));
}

/** A document meets a condition if it holds any of `lexemes`, or a lexeme starting with `prefix`. */
export interface LexemeCondition {
  lexemes: string[];
  prefix?: string;
}

function quoteLexeme(lexeme: string): string {
  return `'${lexeme.replace(/['\\]/g, '$&$&')}'`;
}

/** The tsquery text that requires all of `conditions`. */
export function formatTsquery(conditions: LexemeCondition[]): string {
  return conditions
    .map(({ lexemes, prefix }) => {
      const operands = lexemes.map(quoteLexeme);
      if (prefix !== undefined) operands.push(`${quoteLexeme(prefix)}:*`);
      return `(${operands.join(' | ')})`;
    })
    .join(' & ');
}

/** True if `column`, which has the "C" collation, starts with `prefix`. It can use a B-tree. */
export function buildPrefixSql(column: string, prefix: string): string {
  return `(${column} >= ${prefix} AND ${column} < ${prefix} || chr(1114111))`;
}
