import type { Post } from '@wayword/contract/post';

import type { Queryable } from '../../postgres/database';
import { isUniqueViolation } from '../../postgres/errors';
import { insertAnswer, type AnswerRecord } from '../../postgres/posts/answers';
import type { Context } from '../context';
import { createIdConflictError, DomainError } from '../domain-error';
import { notifyUser } from '../notification/notify-user';
import { scheduleMissedAnswersMail } from './mail-missed-answers';

export function assertAskOpen(ask: Post): void {
  if (ask.closed) throw new DomainError('ask_closed', 'This ask is closed.');
}

/** Stores an answer to `ask`, which `transaction` has locked, and notifies the asker. */
export async function deliverAnswer(
  context: Context,
  transaction: Queryable,
  ask: Post,
  answer: AnswerRecord,
): Promise<void> {
  try {
    await insertAnswer(transaction, ask.id, answer);
  } catch (error) {
    throw isUniqueViolation(error) ? createIdConflictError() : error;
  }

  const event = { type: 'answer.created', postId: ask.id, answerId: answer.id } as const;
  if (answer.authorId === ask.authorId) {
    // The asker's other devices need the event, but nobody needs a notification.
    context.events.publish(transaction, [ask.authorId], event);
    return;
  }
  await notifyUser(context, transaction, { userId: ask.authorId, actorId: answer.authorId, event });
  await scheduleMissedAnswersMail(transaction, { askerId: ask.authorId, answerId: answer.id });
}
