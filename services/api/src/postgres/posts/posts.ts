import type { Post } from '@wayword/contract/post';
import type { NewPost } from '@wayword/contract/post-input';
import { createNameKey } from '@wayword/contract/text-folding';

import type { StoredPhoto } from '../../media/photo-url';
import { prepareStatement, type Queryable } from '../database';
import { buildPostPublicSql, buildPostVisibleSql } from '../visibility';

export interface LockedPost {
  authorId: string;
  status: Post['status'] | 'deleted';
  isVisible: boolean;
}

interface PostRecord {
  authorId: string;
  revisionId: string;
  content: NewPost;
  photos: StoredPhoto[];
}

const lockPostStatement = prepareStatement(`
  SELECT author_id AS "authorId", status, ${buildPostVisibleSql('post', '$1')} AS "isVisible"
  FROM posts post WHERE id = $2 FOR NO KEY UPDATE`);

const upsertPostStatement = prepareStatement(`
  INSERT INTO posts (id, author_id, type, visibility, status, title, body, place_name, city,
    city_key, country, lat, lng, category, budget_band, photos, section_count, revision_id)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)
  ON CONFLICT (id) DO UPDATE SET
    (visibility, status, title, body, place_name, city, city_key, country, lat, lng, category,
      budget_band, photos, section_count, revision_id)
      = ($4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18),
    was_public = posts.was_public OR ${buildPostPublicSql('posts')},
    created_at = CASE
      WHEN posts.was_public OR ${buildPostPublicSql('posts')} THEN posts.created_at
      WHEN ${buildPostPublicSql('excluded')} THEN now()
      ELSE posts.created_at
    END,
    updated_at = now()`);

/** Locks the post against edits, deletion and answers, whether or not the viewer may see it. */
export function lockPost(
  transaction: Queryable,
  viewerId: string | null,
  postId: string,
): Promise<LockedPost | undefined> {
  return transaction.queryOne(lockPostStatement, [viewerId, postId]);
}

export async function upsertPost(
  transaction: Queryable,
  { authorId, revisionId, content, photos }: PostRecord,
): Promise<void> {
  await transaction.execute(upsertPostStatement, [
    content.id,
    authorId,
    content.type,
    content.visibility,
    content.status ?? 'published',
    content.title || null,
    content.body,
    content.placeName || null,
    content.city,
    createNameKey(content.city),
    content.country,
    content.lat,
    content.lng,
    content.category ?? 'other',
    content.budgetBand,
    JSON.stringify(photos),
    content.type === 'guide' ? (content.sections?.length ?? 0) : 0,
    revisionId,
  ]);
}

/** Erases everything but the post's id, author and type. An ask's answers cascade. */
export async function markPostDeleted(transaction: Queryable, postId: string): Promise<void> {
  await transaction.execute(
    `WITH ask AS (DELETE FROM asks WHERE post_id = $1),
       section AS (DELETE FROM guide_sections WHERE guide_id = $1),
       save AS (DELETE FROM post_saves WHERE post_id = $1)
     UPDATE posts SET status = 'deleted', title = NULL, body = '', place_name = NULL, city = '',
       city_key = '', country = NULL, lat = NULL, lng = NULL, category = 'other',
       budget_band = NULL, photos = '[]', section_count = 0, save_count = 0, updated_at = now()
     WHERE id = $1`,
    [postId],
  );
}

/** Returns those of `postIds` that are tips by `authorId`, including deleted ones. */
export async function findOwnTipIds(
  database: Queryable,
  authorId: string,
  postIds: string[],
): Promise<Set<string>> {
  const rows = await database.query<{ id: string }>(
    `SELECT id FROM posts WHERE id = ANY ($2::uuid[]) AND author_id = $1 AND type = 'tip'`,
    [authorId, postIds],
  );
  return new Set(rows.map((row) => row.id));
}

/** Returns false when the post already had the revision. */
export async function insertPostRevision(
  database: Queryable,
  postId: string,
  revisionId: string,
): Promise<boolean> {
  const rowCount = await database.execute(
    'INSERT INTO post_revisions (post_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [postId, revisionId],
  );
  return rowCount > 0;
}
