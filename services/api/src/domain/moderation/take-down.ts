import { findAnswerAsk, findPostAuthor } from '../../postgres/moderation/moderation';
import { resolveReports } from '../../postgres/moderation/reports';
import { removeAnswer } from '../answer/remove-answer';
import type { Context } from '../context';
import { DomainError } from '../domain-error';
import { deletePost } from '../post/delete-post';

/** Has the same effects as a deletion by the author, and resolves the post's reports. */
export async function takeDownPost(context: Context, postId: string): Promise<void> {
  const post = await findPostAuthor(context.database, postId);
  if (!post) throw new DomainError('not_found', `No post has the id ${postId}.`);
  await deletePost(context, post.authorId, postId);
  await resolveReports(context.database, 'post', postId);
}

/** Has the same effects as a removal by the asker, and resolves the answer's reports. */
export async function takeDownAnswer(context: Context, answerId: string): Promise<void> {
  const ask = await findAnswerAsk(context.database, answerId);
  if (!ask) throw new DomainError('not_found', `No answer has the id ${answerId}.`);
  await removeAnswer(context, ask.askerId, ask.askId, answerId);
  await resolveReports(context.database, 'answer', answerId);
}
