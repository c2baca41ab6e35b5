import { prepareStatement, type PreparedStatement, type Queryable } from '../database';
import {
  buildListingPageSql,
  listRangeValues,
  type ListingRange,
  type ListingRow,
} from '../feed/post-page';
import { PAGE_QUERY_LIMIT } from '../keyset';
import type { LexemeCounts } from './lexeme-counts';
import { formatTsquery, type LexemeCondition } from './lexemes';
import { MAX_WINDOW_MONTHS, planSearch, type SearchPlan } from './search-plan';

const MAX_SCANNED_DOCUMENTS = 5000;
/** With fewer matches a month, filling a page would take most of the windows. */
const MIN_MATCHES_PER_MONTH = 1;

const unseenSql = 'listing_id <= $4 AND listing_id <> ALL ($5::bigint[])';

// Each statement admits one plan only. Left to choose, a prepared plan walks the time index through
// every document for a rare word. LIMIT and OFFSET fence the subqueries, and IS TRUE hides a
// condition from the indexes.
const scanNewestDocuments = prepareStatement(
  buildListingPageSql(`
    SELECT post_id, created_at AS sorted_at, listing_id FROM (
      SELECT * FROM post_documents WHERE (created_at, listing_id) < ($2, $3)
      ORDER BY created_at DESC, listing_id DESC LIMIT ${MAX_SCANNED_DOCUMENTS}
    ) newest
    WHERE document @@ $6::tsquery AND ${unseenSql}`),
);

const indexSearchesByKeyCount: PreparedStatement[] = [];

/** The statement that intersects `keyCount` tsqueries, from `$7` on, in the GIN index. */
function prepareIndexSearch(keyCount: number): PreparedStatement {
  const keys = Array.from(
    { length: keyCount },
    (_value, index) => `document @@ $${7 + index}::tsquery`,
  );
  return prepareStatement(
    buildListingPageSql(`
      SELECT * FROM (
        SELECT post_id, created_at AS sorted_at, listing_id FROM post_documents
        WHERE ${keys.join(' AND ')} AND (
          document @@ $6::tsquery AND (created_at, listing_id) < ($2, $3) AND ${unseenSql}
        ) IS TRUE
        OFFSET 0
      ) matched`),
  );
}

async function readIndexedMatches(
  database: Queryable,
  values: unknown[],
  { indexedConditions, windows }: SearchPlan,
): Promise<ListingRow[]> {
  function searchIndex(conditions: LexemeCondition[]): Promise<ListingRow[]> {
    // GIN skips ahead between separate tsqueries, but not between the operands of one.
    const keys = conditions.map((condition) => formatTsquery([condition]));
    const statement = (indexSearchesByKeyCount[keys.length] ??= prepareIndexSearch(keys.length));
    return database.query(statement, [...values, ...keys]);
  }

  if (!windows) return searchIndex(indexedConditions);
  const rows: ListingRow[] = [];
  let monthCount = 0;
  for (const months of windows) {
    const isSparse =
      monthCount >= MAX_WINDOW_MONTHS && rows.length < monthCount * MIN_MATCHES_PER_MONTH;
    if (isSparse && indexedConditions.length > 0) return searchIndex(indexedConditions);
    rows.push(...(await searchIndex([...indexedConditions, { lexemes: months }])));
    if (rows.length >= PAGE_QUERY_LIMIT) break;
    monthCount += months.length;
  }
  return rows.slice(0, PAGE_QUERY_LIMIT);
}

/** Reads one page of the visible posts in `range` that meet every counted condition, newest first. */
export async function readMatchingPosts(
  database: Queryable,
  viewerId: string,
  counts: LexemeCounts,
  range: ListingRange,
): Promise<ListingRow[]> {
  if (counts.conditions.some((condition) => condition.postCount === 0)) return [];
  const plan = planSearch(counts, range.before.sortedAt);
  const values = [viewerId, ...listRangeValues(range), formatTsquery(counts.conditions)];

  const isScanComplete = counts.totalCount < MAX_SCANNED_DOCUMENTS;
  if (plan.scansNewestFirst || isScanComplete) {
    const newestRows = await database.query<ListingRow>(scanNewestDocuments, values);
    if (newestRows.length === PAGE_QUERY_LIMIT || isScanComplete) return newestRows;
  }
  return readIndexedMatches(database, values, plan);
}
