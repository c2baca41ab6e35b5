import { PAGE_QUERY_LIMIT } from '../keyset';
import type { CountedCondition, LexemeCounts, MonthCount } from './lexeme-counts';
import { createMonthLexeme, formatTsquery } from './lexemes';

/** From this share of matching documents, a scan from the newest fills a page soonest. */
const MIN_SCAN_SELECTIVITY = 0.01;
/** GIN reads every entry under a prefix, so a more common one is checked on the rows instead. */
const MAX_INDEXED_PREFIX_COUNT = 10_000;
/** Bounds the first window when conditions are correlated, as "lisbon" and "portugal" are. */
const MAX_FIRST_WINDOW_MATCHES = 2000;
const WINDOW_GROWTH_FACTOR = 4;

export interface SearchPlan {
  /** The tsquery of all conditions. */
  query: string;
  scansNewestFirst: boolean;
  /** Tsqueries for the GIN index over consecutive runs of months, newest first. */
  windowQueries: string[];
}

/** Groups `months` into windows of at least `firstSize` documents, each larger than the last. */
function groupMonths(months: MonthCount[], firstSize: number): string[][] {
  const windows: string[][] = [];
  let remainingCount = 0;
  for (const { lexeme, postCount } of months) {
    if (remainingCount <= 0) {
      remainingCount = firstSize * WINDOW_GROWTH_FACTOR ** windows.length;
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
 * that cost independent of the number of posts. Estimates affect speed, never the result.
 */
export function planSearch(
  { conditions, months, totalCount }: LexemeCounts,
  before: string,
): SearchPlan {
  const indexed = conditions.filter(isIndexable);
  const selectivity = conditions.reduce(
    (share, { postCount }) => (share * postCount) / totalCount,
    1,
  );
  const maxSelectivity = Math.min(1, ...indexed.map(({ postCount }) => postCount / totalCount));
  const windows = groupMonths(
    months.filter(({ lexeme }) => lexeme <= createMonthLexeme(before)),
    Math.min((2 * PAGE_QUERY_LIMIT) / selectivity, MAX_FIRST_WINDOW_MATCHES / maxSelectivity),
  );
  return {
    query: formatTsquery(conditions),
    scansNewestFirst: selectivity >= MIN_SCAN_SELECTIVITY,
    windowQueries: windows.map((lexemes) => {
      const needsMonths = lexemes.length < months.length || indexed.length === 0;
      return formatTsquery(needsMonths ? [...indexed, { lexemes }] : indexed);
    }),
  };
}
