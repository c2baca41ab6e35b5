import { randomUUID } from 'node:crypto';

import type { PostDetail } from '@wayword/contract/post';
import { newPostSchema, type NewPost, type PostChanges } from '@wayword/contract/post-input';

import type { Queryable } from '../../postgres/database';
import { hasAnswers } from '../../postgres/posts/answers';
import { setAskClosed } from '../../postgres/posts/asks';
import { insertPostRevision } from '../../postgres/posts/posts';
import type { Context } from '../context';
import { createFieldError, DomainError } from '../domain-error';
import { getPost } from './get-post';
import { lockOwnPost } from './post-access';
import { writePost } from './write-post';

function applyChanges(post: PostDetail, changes: PostChanges): NewPost {
  return newPostSchema.parse({
    ...post,
    photoIds: post.photos.map((photo) => photo.id),
    sections: post.sections.map((section) => ({
      ...section,
      photoIds: section.photos.map((photo) => photo.id),
    })),
    ...changes,
  });
}

function assertCurrentRevision(guide: PostDetail, { baseRevisionId }: PostChanges): void {
  if (baseRevisionId === undefined || baseRevisionId === guide.revisionId) return;
  throw new DomainError('guide_conflict', 'This guide was changed on another device.');
}

/** A private ask's page states that its answers are not public, so they must stay private. */
async function assertVisibilityChangeAllowed(
  transaction: Queryable,
  ask: PostDetail,
  { visibility }: PostChanges,
): Promise<void> {
  const becomesPublic = ask.visibility === 'private' && visibility === 'public';
  if (becomesPublic && (await hasAnswers(transaction, ask.id))) {
    throw createFieldError('visibility', 'This ask has answers, so it can’t be made public.');
  }
}

/** An edited post meets the same rules as a new one. Repeating a `revisionId` changes nothing. */
export async function updatePost(
  context: Context,
  userId: string,
  postId: string,
  changes: PostChanges,
): Promise<PostDetail> {
  await context.database.transaction(async (transaction) => {
    await lockOwnPost(transaction, userId, postId);
    const post = await getPost(context, userId, postId, transaction);
    const revisionId = changes.revisionId ?? randomUUID();
    const isReplay = !(await insertPostRevision(transaction, postId, revisionId));
    if (isReplay) return;
    if (post.type === 'guide') assertCurrentRevision(post, changes);
    if (post.type === 'ask') await assertVisibilityChangeAllowed(transaction, post, changes);

    if (changes.closed !== undefined) await setAskClosed(transaction, postId, changes.closed);
    await writePost(transaction, userId, applyChanges(post, changes), revisionId);
  });
  return getPost(context, userId, postId);
}
