import { textLimits } from '@wayword/contract/limits';

import type { Queryable } from '../../postgres/database';
import { splitQueryWords } from '../../postgres/search/lexemes';
import { findSimilarWords, isCorrectable } from '../../postgres/search/spelling';
import { matchWords, type WordCount } from './match-words';

const MAX_CORRECTED_WORDS = 2;
/** Posts have typos too. An indexed word is replaced only by one this many times as frequent. */
const MIN_FREQUENCY_RATIO = 20;

/** The words that no post uses, or else the rarest. Use by blocked people alone counts as none. */
async function findWordsToCorrect(
  database: Queryable,
  viewerId: string,
  wordCounts: WordCount[],
): Promise<WordCount[]> {
  const unusedWords = wordCounts.filter(({ postCount }) => postCount === 0);
  if (unusedWords.length > 0) return unusedWords;
  const [rarest] = wordCounts
    .filter(({ word }) => isCorrectable(word))
    .sort((first, second) => first.postCount - second.postCount);
  if (!rarest) return [];
  const { rows } = await matchWords(database, viewerId, [rarest.word], []);
  return [rows.length > 0 ? rarest : { ...rarest, postCount: 0 }];
}

/**
 * Lists respellings of `text`, the likeliest first. They may come from posts that are hidden from the
 * viewer, so show one only if it finds a visible post.
 */
export async function suggestCorrections(
  database: Queryable,
  viewerId: string,
  text: string,
  wordCounts: WordCount[],
): Promise<string[]> {
  const wordsToCorrect = await findWordsToCorrect(database, viewerId, wordCounts);
  if (wordsToCorrect.length === 0 || wordsToCorrect.length > MAX_CORRECTED_WORDS) return [];

  let corrections = [splitQueryWords(text)];
  for (const { word, postCount } of wordsToCorrect) {
    if (!isCorrectable(word)) return [];
    const replacements = await findSimilarWords(database, word, postCount * MIN_FREQUENCY_RATIO);
    corrections = corrections.flatMap((words) =>
      replacements.map((replacement) =>
        words.map((typed) => (typed === word ? replacement : typed)),
      ),
    );
  }
  return corrections
    .map((words) => words.join(' '))
    .filter((correction) => correction.length <= textLimits.searchQuery);
}
