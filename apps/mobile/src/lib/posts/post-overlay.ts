import type { Answer } from '@wayword/contract/answer';
import type { Post, PostDetail } from '@wayword/contract/post';

import { findLastChange, isBlocked } from '../queries/social-changes';
import type { SocialChange } from '../store/server-change';

/** The post `postId` after `changes`: null when they deleted or hid it. */
export function overlayPost(
  postId: string,
  post: Post | null | undefined,
  changes: SocialChange[],
): Post | PostDetail | null | undefined {
  if (post && isBlocked(changes, post.authorId)) return null;
  const change = findLastChange(changes, 'post', postId);
  return change ? change.post : post;
}

/** Applies `changes` to `posts`, and prepends the changed posts that `belongsToList` accepts. */
export function overlayPosts(
  posts: Post[],
  changes: SocialChange[],
  belongsToList: (post: Post) => boolean = () => false,
): Post[] {
  const changedIds = changes.filter(({ kind }) => kind === 'post').map(({ id }) => id);
  const newPosts = [...new Set(changedIds)]
    .filter((id) => !posts.some((post) => post.id === id))
    .flatMap((id) => overlayPost(id, undefined, changes) ?? [])
    .filter(belongsToList)
    .reverse();
  return [...newPosts, ...posts.flatMap((post) => overlayPost(post.id, post, changes) ?? [])];
}

export function listNewAnswers(changes: SocialChange[]): Answer[] {
  return changes.flatMap((change) => (change.kind === 'answer' && change.answer) || []).reverse();
}

export function omitHiddenAnswers(answers: Answer[], changes: SocialChange[]): Answer[] {
  return answers.filter(
    ({ id, authorId }) =>
      findLastChange(changes, 'answer', id)?.answer !== null && !isBlocked(changes, authorId),
  );
}
