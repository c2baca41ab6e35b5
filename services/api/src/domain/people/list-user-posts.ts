import type { Page } from '@wayword/contract/page';
import type { Post, PostType } from '@wayword/contract/post';

import { readAuthorPosts } from '../../postgres/people/profiles';
import type { Context } from '../context';
import { decodeKeyset } from '../cursor';
import { buildPostPage, getPostKeyset } from '../feed/post-page';
import { assertPersonVisible } from './person';

/** Only the author's own list includes drafts and private posts. */
export async function listUserPosts(
  context: Context,
  viewerId: string,
  authorId: string,
  { type, cursor }: { type?: PostType; cursor?: string },
): Promise<Page<Post>> {
  const rows = await readAuthorPosts(
    context.database,
    viewerId,
    authorId,
    decodeKeyset(cursor),
    type,
  );
  // A visible post proves that its author is visible.
  if (rows.length === 0) await assertPersonVisible(context.database, viewerId, authorId);
  return buildPostPage(context, viewerId, rows, getPostKeyset);
}
