import type { PostDetail } from '@wayword/contract/post';
import type { NewPost } from '@wayword/contract/post-input';

import { isDeletedId } from '../../postgres/deleted-ids';
import { acquireAdvisoryLock } from '../../postgres/locks';
import { lockPost } from '../../postgres/posts/posts';
import type { Context } from '../context';
import { createIdConflictError } from '../domain-error';
import { getPost } from './get-post';
import { writePost } from './write-post';

/** Idempotent by `content.id`: a replay awards no points and never recreates a deleted post. */
export async function createPost(
  context: Context,
  authorId: string,
  content: NewPost,
): Promise<PostDetail> {
  await context.database.transaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, `post:${content.id}`);
    const existingPost = await lockPost(transaction, authorId, content.id);
    // Trip items may still refer to the posts of a deleted account.
    const isIdTaken = existingPost
      ? existingPost.authorId !== authorId
      : await isDeletedId(transaction, content.id);
    if (isIdTaken) throw createIdConflictError();
    if (!existingPost) await writePost(transaction, authorId, content, content.id);
  });
  return getPost(context, authorId, content.id);
}
