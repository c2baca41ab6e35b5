import type { Category } from '@wayword/contract/fields';

import { prepareStatement, type Queryable } from '../database';
import { PAGE_QUERY_LIMIT, type Keyset } from '../keyset';
import type { PostRow } from '../posts/post-row';
import { createFilterMask } from '../search/category-mask';
import { prepareForPlace, type Place } from '../search/place';
import { buildPostPageSql } from './post-page';

/** From this many followees, everybody's newest posts are likely to hold a page of theirs. */
const MIN_FOLLOWEES_FOR_SCAN = 1000;
const MAX_SCANNED_LISTINGS = 10_000;

const newestFirstSql = 'entry.created_at DESC, entry.post_id DESC';

function buildAuthorListingsSql(authorId: string, limit: string): string {
  return `SELECT created_at, post_id FROM listings
    WHERE author_id = ${authorId} AND (created_at, post_id) < ($2, $3) AND category_mask & $4 <> 0
    ORDER BY created_at DESC, post_id DESC LIMIT ${limit}`;
}

// One index probe for each followee, however much or little they post. The author of the n-th
// newest of those posts can fill only the positions from n on.
const mergeAuthorsSql = `
  SELECT entry.* FROM (
    SELECT followee_id, row_number() OVER (ORDER BY ${newestFirstSql}) AS position
    FROM follows, LATERAL (${buildAuthorListingsSql('followee_id', '1')}) entry
    WHERE follower_id = $1 ORDER BY ${newestFirstSql} LIMIT ${PAGE_QUERY_LIMIT}
  ) active, LATERAL (
    ${buildAuthorListingsSql('followee_id', `${PAGE_QUERY_LIMIT} + 1 - position`)}
  ) entry`;

// IS TRUE keeps the followees a hashed filter, so that the scan stops at a full page.
const scanNewestSql = `
  SELECT created_at, post_id FROM (
    SELECT created_at, post_id, author_id, category_mask FROM listings
    WHERE (created_at, post_id) < ($2, $3)
    ORDER BY created_at DESC, post_id DESC LIMIT ${MAX_SCANNED_LISTINGS}
  ) entry
  WHERE (SELECT following_count FROM users WHERE id = $1) >= ${MIN_FOLLOWEES_FOR_SCAN}
    AND category_mask & $4 <> 0
    AND (author_id IN (SELECT followee_id FROM follows WHERE follower_id = $1)) IS TRUE
  ORDER BY ${newestFirstSql} LIMIT ${PAGE_QUERY_LIMIT}`;

const selectFollowingPosts = prepareStatement(
  buildPostPageSql({
    entries: `
      WITH scanned AS (${scanNewestSql})
      SELECT * FROM (
        SELECT * FROM scanned WHERE (SELECT count(*) FROM scanned) = ${PAGE_QUERY_LIMIT}
        UNION ALL
        ${mergeAuthorsSql} WHERE (SELECT count(*) FROM scanned) < ${PAGE_QUERY_LIMIT}
      ) entry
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
