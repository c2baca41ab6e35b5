import { prepareStatement, type Queryable } from '../database';
import {
  buildListingPageSql,
  listRangeValues,
  type ListingRange,
  type ListingRow,
} from '../feed/post-page';
import { PAGE_QUERY_LIMIT } from '../keyset';
import type { LexemeCounts } from './lexeme-counts';
import { planSearch } from './search-plan';

const MAX_SCANNED_DOCUMENTS = 5000;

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

const searchDocumentIndex = prepareStatement(
  buildListingPageSql(`
    SELECT * FROM (
      SELECT post_id, created_at AS sorted_at, listing_id FROM post_documents
      WHERE document @@ (SELECT $7::tsquery)
        AND (document @@ $6::tsquery AND (created_at, listing_id) < ($2, $3) AND ${unseenSql}) IS TRUE
      OFFSET 0
    ) matched`),
);

/** Reads one page of the visible posts in `range` that meet every counted condition, newest first. */
export async function readMatchingPosts(
  database: Queryable,
  viewerId: string,
  counts: LexemeCounts,
  range: ListingRange,
): Promise<ListingRow[]> {
  if (counts.conditions.some((condition) => condition.postCount === 0)) return [];
  const plan = planSearch(counts, range.before.sortedAt);
  const values = [viewerId, ...listRangeValues(range), plan.query];

  const isScanComplete = counts.totalCount < MAX_SCANNED_DOCUMENTS;
  if (plan.scansNewestFirst || isScanComplete) {
    const newestRows = await database.query<ListingRow>(scanNewestDocuments, values);
    if (newestRows.length === PAGE_QUERY_LIMIT || isScanComplete) return newestRows;
  }

  const rows: ListingRow[] = [];
  for (const windowQuery of plan.windowQueries) {
    rows.push(...(await database.query<ListingRow>(searchDocumentIndex, [...values, windowQuery])));
    if (rows.length >= PAGE_QUERY_LIMIT) break;
  }
  return rows.slice(0, PAGE_QUERY_LIMIT);
}
