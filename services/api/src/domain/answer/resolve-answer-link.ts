import { findVisibleAskByToken } from '../../postgres/posts/asks';
import type { Context } from '../context';
import { DomainError } from '../domain-error';

/** `answerToken` grants no access in the app: it resolves only to an ask that the viewer may see. */
export async function resolveAnswerLink(
  { database }: Context,
  viewerId: string,
  answerToken: string,
): Promise<{ postId: string }> {
  const ask = await findVisibleAskByToken(database, viewerId, answerToken);
  if (!ask) throw new DomainError('not_found', 'This link doesn’t open in the app.');
  return ask;
}
