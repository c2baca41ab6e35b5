import type { Answer, NewAnswer } from '@wayword/contract/answer';
import type { Post } from '@wayword/contract/post';

import type { Queryable } from '../../postgres/database';
import { isDeletedId } from '../../postgres/deleted-ids';
import { awardPointsOnce } from '../../postgres/points/points';
import { findAnswerRow, isAnswerIdUsed, mapAnswer } from '../../postgres/posts/answers';
import { lockPost } from '../../postgres/posts/posts';
import type { Context } from '../context';
import { createIdConflictError, DomainError } from '../domain-error';
import { assertAskOpen, deliverAnswer } from './deliver-answer';
import { getAsk } from './get-ask';

async function addAnswer(
  context: Context,
  transaction: Queryable,
  ask: Post,
  authorId: string,
  answer: NewAnswer,
): Promise<void> {
  assertAskOpen(ask);
  for (const tip of answer.tips) {
    if (await isDeletedId(transaction, tip.id)) throw createIdConflictError();
  }
  const record = { ...answer, authorId, guestName: null, source: 'app' } as const;
  await deliverAnswer(context, transaction, ask, record);
  if (authorId === ask.authorId) return;
  await awardPointsOnce(transaction, [
    { userId: authorId, reason: 'answer_given', refId: ask.id, actorId: authorId },
  ]);
}

/** Awards points once per ask and user, never to the asker. A repeated id returns its answer. */
export function answerInApp(
  context: Context,
  userId: string,
  askId: string,
  answer: NewAnswer,
): Promise<Answer> {
  return context.database.transaction(async (transaction) => {
    await lockPost(transaction, userId, askId);
    const ask = await getAsk(context, userId, askId, transaction);
    const isReplay = await isAnswerIdUsed(transaction, answer.id);
    if (!isReplay) await addAnswer(context, transaction, ask, userId, answer);

    const row = await findAnswerRow(transaction, answer.id);
    if (!row) throw new DomainError('not_found', 'This answer was removed.');
    if (row.authorId !== userId || row.askId !== askId) throw createIdConflictError();
    return mapAnswer(context.settings.publicUrl, row);
  });
}
