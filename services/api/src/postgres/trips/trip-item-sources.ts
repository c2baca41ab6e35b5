import type { AnswerTip } from '@wayword/contract/answer';
import type { Post } from '@wayword/contract/post';

import { prepareStatement, type Queryable } from '../database';
import { buildPostVisibleSql, buildUserHiddenSql } from '../visibility';

export type SourcePost = Pick<
  Post,
  'id' | 'type' | 'placeName' | 'city' | 'category' | 'lat' | 'lng'
>;
export type SourceAnswerTip = Pick<AnswerTip, 'id' | 'placeName' | 'url'>;

const selectPosts = prepareStatement(`
  SELECT id, type, place_name AS "placeName", city, category, lat, lng FROM posts post
  WHERE id = ANY ($2::uuid[]) AND ${buildPostVisibleSql('post', '$1')}`);

const selectAnswerTips = prepareStatement(`
  SELECT tip.id, tip.place_name AS "placeName", tip.url
  FROM answer_tips tip
  JOIN answers answer ON answer.id = tip.answer_id
  JOIN posts ask ON ask.id = tip.ask_id
  WHERE tip.id = ANY ($2::uuid[]) AND ${buildPostVisibleSql('ask', '$1')}
    AND NOT ${buildUserHiddenSql('answer.author_id', '$1')}`);

const selectTripPostIds = prepareStatement(`
  SELECT post.id FROM posts post
  WHERE post.id = ANY (ARRAY(
      SELECT coalesce((SELECT ask_id FROM answer_tips WHERE id = item.source_id), item.source_id)
      FROM trip_items item
      WHERE item.trip_id = $2 AND item.removed_at IS NULL AND item.source_id IS NOT NULL
    ))
    AND ($3::uuid IS NULL OR post.id > $3) AND ${buildPostVisibleSql('post', '$1')}
  ORDER BY post.id LIMIT $4`);

/** Returns those of `postIds` that the viewer may see. */
export async function listSourcePosts(
  database: Queryable,
  viewerId: string,
  postIds: string[],
): Promise<SourcePost[]> {
  return postIds.length === 0 ? [] : database.query(selectPosts, [viewerId, postIds]);
}

/** Returns those of `tipIds` that the viewer may see. */
export async function listSourceAnswerTips(
  database: Queryable,
  viewerId: string,
  tipIds: string[],
): Promise<SourceAnswerTip[]> {
  return tipIds.length === 0 ? [] : database.query(selectAnswerTips, [viewerId, tipIds]);
}

/** Lists, by id, the saved posts and the asks of saved answer tips that the viewer may see. */
export async function listTripPostIds(
  database: Queryable,
  viewerId: string,
  tripId: string,
  { afterId, limit }: { afterId: string | null; limit: number },
): Promise<string[]> {
  const rows = await database.query<{ id: string }>(selectTripPostIds, [
    viewerId,
    tripId,
    afterId,
    limit,
  ]);
  return rows.map((row) => row.id);
}
