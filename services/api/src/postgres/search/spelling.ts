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

/** The values of `$2` to `$4` in `buildSimilarSql` and `buildDistanceSql`. */
export function listSpellingValues(word: string): unknown[] {
  return [word, word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1, listTypoVariants(word)];
}

/** The number of edits between `column` and the typed word. */
export function buildDistanceSql(column: string): string {
  // Levenshtein refuses arguments of more than 255 characters.
  return `CASE WHEN ${column} = ANY ($4::text[]) THEN 1
    ELSE levenshtein_less_equal(left(${column}, 255), $2, $3) END`;
}

/** True if the typed word could be a misspelling of `column`. */
export function buildSimilarSql(column: string): string {
  return `(${column} = ANY ($4::text[]) OR (
    left(${column}, 1) = left($2, 1)
    AND length(${column}) BETWEEN length($2) - $3::integer AND length($2) + $3
    AND levenshtein_less_equal(left(${column}, 255), $2, $3) <= $3
  ))`;
}

const selectSimilarWords = prepareStatement(`
  SELECT lexeme AS word FROM lexemes
  WHERE ${buildSimilarSql('lexeme')} AND lexeme <> $2 AND post_count >= $1
  ORDER BY ${buildDistanceSql('lexeme')}, post_count DESC, lexeme LIMIT 3`);

const selectClosestName = prepareStatement(`
  SELECT name FROM unnest($1::text[]) AS name
  WHERE ${buildSimilarSql('name')} ORDER BY ${buildDistanceSql('name')} LIMIT 1`);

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
