import type { SearchQuery } from '@wayword/contract/discovery';
import type { PostType } from '@wayword/contract/post';

import type { Queryable } from '../database';
import { maxListingIdSql } from '../feed/listings';
import { buildBlockedSql } from '../visibility';
import { createFilterMask } from './category-mask';
import { prepareForPlace, type Place } from './place';

export type SearchFilters = Pick<SearchQuery, 'type' | 'budget' | 'category'>;

export interface PlaceCandidate {
  id: number;
  authorId: string;
  type: PostType;
  categoryMask: number;
  saveCount: number;
  ageDays: number;
  isFollowed: boolean;
}

/** The first limit bounds the cost of filters that few listings meet. */
function buildTopListingsSql(condition: string, order: string): string {
  return `(
    SELECT id, author_id, type, category_mask, save_count, created_at
    FROM (SELECT * FROM listings WHERE ${condition} ORDER BY ${order} DESC LIMIT 300) top
    WHERE category_mask & $4 <> 0 AND ($5::text IS NULL OR type = $5)
      AND ($6::smallint[] IS NULL OR budget_band = ANY ($6))
    LIMIT 50
  )`;
}

const selectCandidates = prepareForPlace(
  (placeSql) => `
    SELECT ${maxListingIdSql} AS "maxListingId", coalesce(json_agg(candidate), '[]') AS candidates
    FROM (
      SELECT id, author_id AS "authorId", type, category_mask AS "categoryMask",
        save_count AS "saveCount", current_date - created_at::date AS "ageDays",
        author_id IN (SELECT followee_id FROM follows WHERE follower_id = $1) AS "isFollowed"
      FROM (
        ${buildTopListingsSql(`${placeSql} AND save_count > 0`, 'save_count')}
        UNION ${buildTopListingsSql(placeSql, 'score')}
      ) listing
      WHERE NOT ${buildBlockedSql('author_id', '$1')}
    ) candidate`,
);

/** Reads the most saved and the highest-scoring listings of `place`. */
export function readPlaceCandidates(
  database: Queryable,
  viewerId: string,
  place: Place,
  filters: SearchFilters,
): Promise<{ candidates: PlaceCandidate[]; maxListingId: number }> {
  return database.queryRequired(selectCandidates(place), [
    viewerId,
    place.cityKey,
    place.country,
    createFilterMask(filters.category),
    filters.type,
    filters.budget,
  ]);
}
