import { findVisibleAskByToken } from '../../postgres/asks';
import type { Context } from '../context';
import { DomainError } from '../domain-error';

/** A link never opens an ask in the app, with its answers, that the viewer could not otherwise see. */
export async function resolveAnswerLink(
  { database }: Context,
  viewerId: string,
  answerToken: string,
): Promise<{ postId: string }> {
  const ask = await findVisibleAskByToken(database, viewerId, answerToken);
  if (!ask) throw new DomainError('not_found', 'This link doesn’t open in the app.');
  return ask;
}
