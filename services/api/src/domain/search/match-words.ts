import type { Queryable } from '../../postgres/database';
import { fullListingRange, type ListingRow } from '../../postgres/feed/post-page';
import { countLexemes } from '../../postgres/search/lexeme-counts';
import type { LexemeCondition } from '../../postgres/search/lexemes';
import { readMatchingPosts } from '../../postgres/search/matching-posts';
import { anyPostCondition, buildWordConditions } from './conditions';

export interface WordCount {
  word: string;
  /** An upper bound on the public posts that match the word. */
  postCount: number;
}

interface WordMatches {
  rows: ListingRow[];
  wordCounts: WordCount[];
}

/** Reads one page of the posts with all of `words` and `filters`. The last word may be unfinished. */
export async function matchWords(
  database: Queryable,
  viewerId: string,
  words: string[],
  filters: LexemeCondition[],
  range = fullListingRange,
): Promise<WordMatches> {
  const wordConditions = words.flatMap((word, index) =>
    buildWordConditions(word, index < words.length - 1).map((condition) => ({ word, condition })),
  );
  const conditions = [...wordConditions.map(({ condition }) => condition), ...filters];
  const counts = await countLexemes(
    database,
    conditions.length > 0 ? conditions : [anyPostCondition],
  );
  return {
    rows: await readMatchingPosts(database, viewerId, counts, range),
    wordCounts: wordConditions.map(({ word }, index) => ({
      word,
      postCount: counts.conditions[index]?.postCount ?? 0,
    })),
  };
}
