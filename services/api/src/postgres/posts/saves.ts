import type { PostType } from '@wayword/contract/post';

import { prepareStatement, type Queryable } from '../database';

interface SavedSource {
  id: string;
  authorId: string;
}

const lockPosts = prepareStatement(
  'SELECT FROM posts WHERE id = ANY ($1::uuid[]) ORDER BY id FOR NO KEY UPDATE',
);

const insertSaves = prepareStatement(`
  WITH save AS (
    INSERT INTO post_saves (user_id, post_id)
    SELECT $1, id FROM posts WHERE id = ANY ($2::uuid[]) AND author_id <> $1 AND status <> 'deleted'
    ON CONFLICT DO NOTHING
    RETURNING post_id
  )
  UPDATE posts SET save_count = save_count + 1 FROM save WHERE posts.id = save.post_id
  RETURNING posts.id, posts.author_id AS "authorId", posts.type`);

const selectAnswerTipAuthors = prepareStatement(`
  SELECT tip.id, answer.author_id AS "authorId"
  FROM answer_tips tip JOIN answers answer ON answer.id = tip.answer_id
  WHERE tip.id = ANY ($2::uuid[]) AND answer.author_id <> $1`);

/** Counts and returns the posts, by other authors, that `saverId` saves for the first time. */
export async function insertPostSaves(
  transaction: Queryable,
  saverId: string,
  postIds: string[],
): Promise<(SavedSource & { type: PostType })[]> {
  if (postIds.length === 0) return [];
  await transaction.execute(lockPosts, [postIds]);
  return transaction.query(insertSaves, [saverId, postIds]);
}

/** Returns the answer tips that were written by an account other than `saverId`. */
export async function findAnswerTipsByOthers(
  database: Queryable,
  saverId: string,
  answerTipIds: string[],
): Promise<SavedSource[]> {
  if (answerTipIds.length === 0) return [];
  return database.query(selectAnswerTipAuthors, [saverId, answerTipIds]);
}
