import type { PostDetail } from '@wayword/contract/post';

import type { Queryable } from '../../postgres/database';
import { readPostDetails } from '../../postgres/posts/post-details';
import type { Context } from '../context';
import { createPostNotFoundError } from './post-access';

/** A post that the viewer may not see is indistinguishable from one that does not exist. */
export async function getPost(
  context: Context,
  viewerId: string | null,
  postId: string,
  database: Queryable = context.database,
): Promise<PostDetail> {
  const [post] = await readPostDetails(database, context.settings.publicUrl, viewerId, [postId]);
  if (!post) throw createPostNotFoundError();
  return post;
}
