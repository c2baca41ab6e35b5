import type { Category } from '@wayword/contract/fields';

import { prepareStatement, type Queryable } from '../database';
import { PAGE_QUERY_LIMIT } from '../keyset';
import type { PostRow } from '../posts/post-row';
import { createFilterMask } from '../search/category-mask';
import { buildBlockedSql } from '../visibility';
import {
  buildListingPageSql,
  buildPostPageSql,
  listRangeValues,
  type ListingRange,
  type ListingRow,
} from './post-page';

interface RankedRow extends PostRow {
  /** The position of its listing among the requested ids, from 1. */
  rank: number;
}

const selectRankedPosts = prepareStatement(
  buildPostPageSql({
    entries: `
      SELECT ranked.rank, (SELECT post_id FROM listings WHERE id = ranked.id)
      FROM unnest($2::bigint[]) WITH ORDINALITY AS ranked (id, rank) ORDER BY rank`,
    order: 'entry.rank',
    columns: ['entry.rank'],
  }),
);

const selectNewestPosts = prepareStatement(
  buildListingPageSql(`
    SELECT post_id, spread_at AS sorted_at, id AS listing_id FROM (
      SELECT * FROM listings
      WHERE (spread_at, id) < ($2, $3) AND id <= $4 AND id <> ALL ($5::bigint[])
        AND category_mask & $6 <> 0 AND NOT ${buildBlockedSql('author_id', '$1')}
      ORDER BY spread_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}
    ) newest`),
);

/** Reads one page of the visible posts among `listingIds`, in that order. */
export async function readRankedPosts(
  database: Queryable,
  viewerId: string,
  listingIds: number[],
): Promise<RankedRow[]> {
  return listingIds.length === 0 ? [] : database.query(selectRankedPosts, [viewerId, listingIds]);
}

/** Reads one page of all public posts, newest first, with each author's bursts spread out. */
export function readNewestPosts(
  database: Queryable,
  viewerId: string,
  range: ListingRange,
  category: Category | undefined,
): Promise<ListingRow[]> {
  return database.query(selectNewestPosts, [
    viewerId,
    ...listRangeValues(range),
    createFilterMask(category),
  ]);
}

/** The id above which listings are newer than the statement's snapshot. */
export const maxListingIdSql = '(SELECT coalesce(max(id), 0) FROM listings)';
