import type { Category } from '@wayword/contract/fields';

import { prepareStatement, type Queryable } from '../database';
import { PAGE_QUERY_LIMIT, type Keyset } from '../keyset';
import type { PostRow } from '../post-row';
import { createFilterMask } from '../search/category-mask';
import { prepareForPlace, type Place } from '../search/place';
import { buildPostPageSql } from './post-page';

const newestFirstSql = 'entry.created_at DESC, entry.post_id DESC';

function buildAuthorListingsSql(authorId: string, limit: number): string {
  return `SELECT created_at, post_id FROM listings
    WHERE author_id = ${authorId} AND (created_at, post_id) < ($2, $3) AND category_mask & $4 <> 0
    ORDER BY created_at DESC, post_id DESC LIMIT ${limit}`;
}

// Only the authors whose newest post would make the page can contribute to it. This costs one
// index probe for each followee, however much or little they post.
const selectFollowingPosts = prepareStatement(
  buildPostPageSql({
    entries: `
      SELECT entry.* FROM (
        SELECT followee_id FROM follows, LATERAL (${buildAuthorListingsSql('followee_id', 1)}) entry
        WHERE follower_id = $1 ORDER BY ${newestFirstSql} LIMIT ${PAGE_QUERY_LIMIT}
      ) active, LATERAL (${buildAuthorListingsSql('active.followee_id', PAGE_QUERY_LIMIT)}) entry
      ORDER BY ${newestFirstSql}`,
    order: newestFirstSql,
  }),
);

const selectFollowedTips = prepareForPlace((placeSql) =>
  buildPostPageSql({
    entries: `
      SELECT entry.* FROM follows, LATERAL (
        SELECT created_at, post_id FROM listings
        WHERE author_id = followee_id AND type = 'tip' AND ${placeSql} OFFSET 0
      ) entry
      WHERE follower_id = $1 ORDER BY ${newestFirstSql} LIMIT ${PAGE_QUERY_LIMIT}`,
    order: newestFirstSql,
  }),
);

export function readFollowingPosts(
  database: Queryable,
  viewerId: string,
  before: Keyset,
  category: Category | undefined,
): Promise<PostRow[]> {
  return database.query(selectFollowingPosts, [
    viewerId,
    before.createdAt,
    before.id,
    createFilterMask(category),
  ]);
}

export function readFollowedTips(
  database: Queryable,
  viewerId: string,
  place: Place,
): Promise<PostRow[]> {
  return database.query(selectFollowedTips(place), [viewerId, place.cityKey, place.country]);
}
