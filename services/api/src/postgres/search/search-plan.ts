import { PAGE_QUERY_LIMIT } from '../keyset';
import type { CountedCondition, LexemeCounts, MonthCount } from './lexeme-counts';
import { createMonthLexeme, type LexemeCondition } from './lexemes';

/** From this share of matching documents, a scan from the newest fills a page soonest. */
const MIN_SCAN_SELECTIVITY = 0.02;
/** GIN reads every entry under a prefix, so a more common one is checked on the rows instead. */
const MAX_INDEXED_PREFIX_COUNT = 10_000;
/** Further conditions narrow too little to repay reading their index entries. */
const MAX_INDEXED_CONDITIONS = 4;
/** Up to this many candidates, reading all of them is cheaper than narrowing them by month. */
const MAX_UNWINDOWED_COUNT = 300;

/** GIN's cost grows faster than the number of alternatives in a condition. */
export const MAX_WINDOW_MONTHS = 4;

export interface SearchPlan {
  scansNewestFirst: boolean;
  /** The conditions to look up in the GIN index. */
  indexedConditions: LexemeCondition[];
  /** Consecutive runs of month lexemes, newest first. Absent if the whole index is read at once. */
  windows?: string[][];
}

/** Groups `months` into windows of about `documentCount` documents. */
function groupMonths(months: MonthCount[], documentCount: number): string[][] {
  const windows: string[][] = [];
  let remainingCount = 0;
  for (const { lexeme, postCount } of months) {
    if (remainingCount <= 0 || windows.at(-1)?.length === MAX_WINDOW_MONTHS) {
      remainingCount = documentCount;
      windows.push([]);
    }
    windows.at(-1)?.push(lexeme);
    remainingCount -= postCount;
  }
  return windows;
}

function isIndexable({ prefix, postCount }: CountedCondition): boolean {
  return prefix === undefined || postCount <= MAX_INDEXED_PREFIX_COUNT;
}

/**
 * Plans a search of the documents created until `before`. GIN returns matches in no order, so they
 * must all be read and sorted. Asking for only as many recent months as should fill a page keeps
 * that cost independent of the number of older posts. Estimates affect speed, never the result.
 */
export function planSearch(
  { conditions, months, totalCount }: LexemeCounts,
  before: string,
): SearchPlan {
  const selectivity = conditions.reduce(
    (share, { postCount }) => (share * postCount) / totalCount,
    1,
  );
  const indexedConditions = conditions
    .filter(isIndexable)
    .sort((first, second) => first.postCount - second.postCount)
    .slice(0, MAX_INDEXED_CONDITIONS);
  const isRare = indexedConditions.some(({ postCount }) => postCount <= MAX_UNWINDOWED_COUNT);
  const remainingMonths = months.filter(({ lexeme }) => lexeme <= createMonthLexeme(before));
  return {
    scansNewestFirst: selectivity >= MIN_SCAN_SELECTIVITY || indexedConditions.length === 0,
    indexedConditions,
    windows: isRare ? undefined : groupMonths(remainingMonths, PAGE_QUERY_LIMIT / selectivity),
  };
}
