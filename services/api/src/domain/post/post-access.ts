import type { Queryable } from '../../postgres/database';
import { lockPost, type LockedPost } from '../../postgres/posts/posts';
import { DomainError } from '../domain-error';

export function createPostNotFoundError(): DomainError {
  return new DomainError('not_found', 'This post isn’t available. It may have been deleted.');
}

/** Locks a post of `userId`, even a deleted one. Refusing another's never reveals a hidden post. */
export async function lockOwnPost(
  transaction: Queryable,
  userId: string,
  postId: string,
): Promise<LockedPost> {
  const post = await lockPost(transaction, userId, postId);
  if (post?.authorId === userId) return post;
  if (post?.isVisible) throw new DomainError('forbidden', 'Only its author can change this post.');
  throw createPostNotFoundError();
}
