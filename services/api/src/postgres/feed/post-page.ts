import { PAGE_QUERY_LIMIT } from '../keyset';
import { buildPostColumnsSql, postAuthorJoinSql, type PostRow } from '../posts/post-row';
import { buildPostVisibleSql } from '../visibility';

/** A position in a list of listings that is sorted by time and id, newest first. */
interface ListingPosition {
  sortedAt: string;
  listingId: number;
}

export type ListingRow = PostRow & ListingPosition;

/** The listings that a reader has yet to see. */
export interface ListingRange {
  /** Exclusive. */
  before: ListingPosition;
  /** Leaves out what was published after the first page. */
  maxListingId: number;
  excludedIds: number[];
}

export const fullListingRange: ListingRange = {
  before: { sortedAt: 'infinity', listingId: 0 },
  maxListingId: Number.MAX_SAFE_INTEGER,
  excludedIds: [],
};

interface PostPageSql {
  /** A query with a `post_id` column, already sorted by `order`. */
  entries: string;
  /** The ORDER BY list, over the alias `entry`. */
  order: string;
  /** Columns of `entry` to return beside those of `PostRow`. */
  columns?: string[];
}

/**
 * Reads the first `PAGE_QUERY_LIMIT` posts of `entries` that the viewer `$1` may see. OFFSET 0 keeps
 * the join a nested loop, so that no post beyond the page is read.
 */
export function buildPostPageSql({ entries, order, columns = [] }: PostPageSql): string {
  return `
    SELECT ${['visible_post.*', ...columns].join(', ')}
    FROM (${entries}) entry, LATERAL (
      SELECT ${buildPostColumnsSql('$1')} FROM posts post ${postAuthorJoinSql}
      WHERE post.id = entry.post_id AND ${buildPostVisibleSql('post', '$1')}
      OFFSET 0
    ) visible_post
    ORDER BY ${order} LIMIT ${PAGE_QUERY_LIMIT}`;
}

/** `buildPostPageSql` for `ListingRow`s. `entries` also has `sorted_at` and `listing_id`. */
export function buildListingPageSql(entries: string): string {
  return buildPostPageSql({
    entries: `${entries} ORDER BY sorted_at DESC, listing_id DESC`,
    order: 'entry.sorted_at DESC, entry.listing_id DESC',
    columns: ['entry.sorted_at AS "sortedAt"', 'entry.listing_id AS "listingId"'],
  });
}

/** The values of `$2` to `$5` in a statement that reads a `ListingRange`. */
export function listRangeValues({ before, maxListingId, excludedIds }: ListingRange): unknown[] {
  return [before.sortedAt, before.listingId, maxListingId, excludedIds];
}
