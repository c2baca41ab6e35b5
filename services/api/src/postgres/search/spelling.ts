import { prepareStatement, type Queryable } from '../database';
import { isUnspaced } from './lexemes';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
const latinLetters = Array.from('abcdefghijklmnopqrstuvwxyz');

/** Short words, numbers and unspaced scripts have too many close neighbours to correct. */
export function isCorrectable(word: string): boolean {
  return (
    word.length >= MIN_LENGTH_FOR_ONE_EDIT &&
    /^[\p{L}\p{M}]{1,40}$/u.test(word) &&
    !isUnspaced(word)
  );
}

/** The typos that the Levenshtein scan misses: a wrong first letter, and two swapped letters. */
function listTypoVariants(word: string): string[] {
  const letters = Array.from(word);
  const remainder = letters.slice(1).join('');
  const swaps = letters.slice(1).map((letter, index) =>
    letters
      .toSpliced(index + 1, 1)
      .toSpliced(index, 0, letter)
      .join(''),
  );
  const initials = latinLetters.flatMap((letter) => [letter + remainder, letter + word]);
  return [remainder, ...swaps, ...initials];
}

/** LIKE patterns for `count` consecutive parts of `word`, after its first letter. */
function listPartPatterns(word: string, count: number): string[] {
  const letters = Array.from(word).slice(1);
  const partLength = letters.length / count;
  return Array.from(
    { length: count },
    (_value, index) => `%${letters.slice(index * partLength, (index + 1) * partLength).join('')}%`,
  );
}

/** The values of `$2` to `$5` in `buildSimilarRowsSql`, for a `word` that `isCorrectable`. */
export function listSpellingValues(word: string): unknown[] {
  const maxDistance = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return [word, maxDistance, listTypoVariants(word), listPartPatterns(word, maxDistance + 1)];
}

/**
 * The rows of `source` of whose `column` the typed word could be a misspelling, each with its
 * `distance` in edits. A row can appear twice. Of n + 1 parts of a word, n edits leave one intact,
 * which is much cheaper to check than the distance.
 */
export function buildSimilarRowsSql(source: string, column: string): string {
  return `
    SELECT *, 1 AS distance FROM ${source} WHERE ${column} = ANY ($4::text[])
    UNION ALL
    SELECT * FROM (
      SELECT *, levenshtein_less_equal(${column}, $2, $3) AS distance FROM ${source}
      WHERE left(${column}, 1) = left($2, 1)
        AND length(${column}) BETWEEN length($2) - $3 AND length($2) + $3
        AND ${column} LIKE ANY ($5::text[])
      OFFSET 0
    ) measured WHERE distance <= $3`;
}

const selectSimilarWords = prepareStatement(`
  SELECT lexeme AS word FROM (${buildSimilarRowsSql('lexemes', 'lexeme')}) candidate
  WHERE lexeme <> $2 AND post_count >= $1
  GROUP BY lexeme ORDER BY min(distance), max(post_count) DESC, lexeme LIMIT 3`);

const selectClosestName = prepareStatement(`
  SELECT name FROM (${buildSimilarRowsSql('unnest($1::text[]) AS name', 'name')}) candidate
  ORDER BY distance LIMIT 1`);

/** The closest words to `word` that at least `minPostCount` public posts use, the best first. */
export async function findSimilarWords(
  database: Queryable,
  word: string,
  minPostCount: number,
): Promise<string[]> {
  const rows = await database.query<{ word: string }>(selectSimilarWords, [
    minPostCount,
    ...listSpellingValues(word),
  ]);
  return rows.map((row) => row.word);
}

/** The element of `names` of which `word` is most likely a misspelling. */
export async function findClosestName(
  database: Queryable,
  word: string,
  names: string[],
): Promise<string | undefined> {
  const row = await database.queryOne<{ name: string }>(selectClosestName, [
    names,
    ...listSpellingValues(word),
  ]);
  return row?.name;
}
