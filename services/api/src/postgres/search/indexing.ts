import { prepareStatement, type Queryable } from '../database';
import { buildPostPublicSql } from '../visibility';
import { createCategoryMask } from './category-mask';
import { buildPostDocument, type IndexedPost } from './post-document';
import { buildProfileDocument } from './profile-document';

const selectIndexedPost = prepareStatement(`
  SELECT post.type, post.city, post.city_key AS "cityKey", post.country,
    post.budget_band AS "budgetBand", post.created_at AS "createdAt",
    coalesce(nullif(ask.categories, '{}'), ARRAY[post.category]) AS categories,
    concat_ws(' ', post.title, post.place_name, post.body, (
      SELECT string_agg(heading || ' ' || body, ' ' ORDER BY position)
      FROM guide_sections WHERE guide_id = post.id
    )) AS text,
    ${buildPostPublicSql('post')} AND author.suspended_at IS NULL AS "isPublic",
    (SELECT id FROM listings WHERE post_id = post.id) AS "listingId"
  FROM posts post
  JOIN users author ON author.id = post.author_id
  LEFT JOIN asks ask ON ask.post_id = post.id
  WHERE post.id = $1`);

// A post that follows n others of its author within a day is spread back by n² × 6 hours.
const insertListing = prepareStatement(`
  WITH listing AS (
    INSERT INTO listings (id, post_id, author_id, created_at, spread_at, save_count, category_mask,
      budget_band, type, country, city_key, city)
    SELECT coalesce($2, nextval('listings_id_seq')), id, author_id, created_at,
      created_at - burst.size * burst.size * interval '6 hours', save_count, $3,
      budget_band, type, country, city_key, city
    FROM posts post, LATERAL (
      SELECT count(*) AS size FROM (
        SELECT FROM listings
        WHERE author_id = post.author_id
          AND created_at BETWEEN post.created_at - interval '1 day' AND post.created_at
        LIMIT 200
      ) earlier
    ) burst
    WHERE id = $1
    RETURNING id, post_id, created_at
  )
  INSERT INTO post_documents (listing_id, post_id, created_at, document)
  SELECT id, post_id, created_at, array_to_tsvector($4::text[]) FROM listing`);

/**
 * Makes feeds, search and city counts match the stored post: it is listed only while it is public.
 * Call it last in the transaction that wrote the post's row, because it takes a lock that all
 * writers of public posts share until they commit.
 */
export async function indexPost(transaction: Queryable, postId: string): Promise<void> {
  const post = await transaction.queryOne<
    IndexedPost & { isPublic: boolean; listingId: number | null }
  >(selectIndexedPost, [postId]);
  if (!post) return;
  if (post.listingId !== null) {
    await transaction.execute('DELETE FROM listings WHERE id = $1', [post.listingId]);
  }
  if (!post.isPublic) return;
  // An edited post keeps its listing id, which open cursors refer to.
  await transaction.execute(insertListing, [
    postId,
    post.listingId,
    createCategoryMask(post.categories),
    buildPostDocument(post),
  ]);
}

/** Makes people search match the stored user. Call it in the transaction that wrote the user. */
export async function indexProfile(transaction: Queryable, userId: string): Promise<void> {
  const profile = await transaction.queryOne<{ handle: string; displayName: string }>(
    `SELECT handle, display_name AS "displayName" FROM users
     WHERE id = $1 AND handle IS NOT NULL AND display_name IS NOT NULL AND suspended_at IS NULL`,
    [userId],
  );
  if (!profile) {
    await transaction.execute('DELETE FROM profile_documents WHERE user_id = $1', [userId]);
    return;
  }
  await transaction.execute(
    `INSERT INTO profile_documents (user_id, document) VALUES ($1, array_to_tsvector($2::text[]))
     ON CONFLICT (user_id) DO UPDATE SET document = excluded.document`,
    [userId, buildProfileDocument(profile.handle, profile.displayName)],
  );
}

/** Indexes a user's profile and posts again. Call it in the transaction that wrote suspended_at. */
export async function indexAccount(transaction: Queryable, userId: string): Promise<void> {
  await indexProfile(transaction, userId);
  const posts = await transaction.query<{ id: string }>(
    `SELECT id FROM posts WHERE author_id = $1 AND ${buildPostPublicSql('posts')}
     ORDER BY created_at FOR NO KEY UPDATE`,
    [userId],
  );
  // One statement adjusts each shared count once, however many posts there are.
  await transaction.execute('DELETE FROM listings WHERE author_id = $1', [userId]);
  for (const post of posts) await indexPost(transaction, post.id);
}
