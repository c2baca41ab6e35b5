import { postTypes } from '@wayword/contract/post';

import {
  createFilterLexeme,
  isUnspaced,
  splitBigrams,
  splitQueryWords,
  type LexemeCondition,
} from '../../postgres/search/lexemes';
import type { Place } from '../../postgres/search/place';
import type { SearchFilters } from '../../postgres/search/place-candidates';

/** A finished word shorter than this is no prefix: "bar madrid" does not find "barrio". */
const MIN_PREFIX_LENGTH = 4;

const stopWords = new Set([
  'a',
  'an',
  'and',
  'at',
  'for',
  'in',
  'near',
  'of',
  'on',
  'the',
  'to',
  'with',
]);

/** The words that a post must contain. "ramen in Tokyo" does not require "in". */
export function listRequiredWords(text: string): string[] {
  const words = [...new Set(splitQueryWords(text))];
  const requiredWords = words.filter((word) => !stopWords.has(word));
  return requiredWords.length > 0 ? requiredWords : words;
}

function buildUnspacedConditions(word: string): LexemeCondition[] {
  const bigrams = splitBigrams(word).slice(0, -1);
  if (bigrams.length === 0) return [{ lexemes: [], prefix: word }];
  return bigrams.map((bigram) => ({ lexemes: [bigram] }));
}

/** A word also matches its English singular or plural, and whatever it begins. */
export function buildWordConditions(word: string, isFinished: boolean): LexemeCondition[] {
  if (isUnspaced(word)) return buildUnspacedConditions(word);
  if (isFinished && word.length < MIN_PREFIX_LENGTH) return [{ lexemes: [word, `${word}s`] }];
  return [{ lexemes: /^.{2,}[^s]s$/.test(word) ? [word.slice(0, -1)] : [], prefix: word }];
}

export function buildFilterConditions(
  { type, budget, category }: SearchFilters,
  place: Place | undefined,
): LexemeCondition[] {
  const alternatives: string[][] = [];
  if (type) alternatives.push([createFilterLexeme('type', type)]);
  if (budget) alternatives.push(budget.map((band) => createFilterLexeme('budget', band)));
  if (category) alternatives.push([createFilterLexeme('category', category)]);
  if (place?.cityKey) alternatives.push([createFilterLexeme('city', place.cityKey)]);
  if (place?.country) alternatives.push([createFilterLexeme('country', place.country)]);
  return alternatives.map((lexemes) => ({ lexemes }));
}

/** An empty tsquery matches nothing, so a search without conditions uses this one. */
export const anyPostCondition: LexemeCondition = {
  lexemes: postTypes.map((type) => createFilterLexeme('type', type)),
};
