import type { Post } from '@wayword/contract/post';

import type { Queryable } from '../../postgres/database';
import { findAskByToken } from '../../postgres/posts/asks';
import type { Context } from '../context';
import { DomainError } from '../domain-error';
import { getPost } from '../post/get-post';
import { isLinkToken } from '../token';

export async function getAsk(
  context: Context,
  viewerId: string,
  askId: string,
  database: Queryable = context.database,
): Promise<Post> {
  const post = await getPost(context, viewerId, askId, database);
  if (post.type !== 'ask') throw new DomainError('not_found', 'Only an ask has answers.');
  return post;
}

/** The token opens a published ask, public or private, unless its author is suspended. */
export async function getAskByToken(
  context: Context,
  answerToken: string,
  database: Queryable = context.database,
): Promise<Post> {
  const ask =
    isLinkToken(answerToken) &&
    (await findAskByToken(database, context.settings.publicUrl, answerToken));
  if (ask) return ask;
  throw new DomainError(
    'not_found',
    'The ask may have been deleted, or the link was cut short. Ask your friend to send it again.',
  );
}
