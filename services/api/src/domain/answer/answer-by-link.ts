import { randomUUID } from 'node:crypto';

import type { GuestAnswer } from '@wayword/contract/answer';
import { countLimits } from '@wayword/contract/limits';
import type { Post } from '@wayword/contract/post';

import type { Queryable } from '../../postgres/database';
import { isAnswerIdUsed } from '../../postgres/posts/answers';
import { getLinkAnswerDelay, recordLinkAnswerTime } from '../../postgres/posts/asks';
import { lockPost } from '../../postgres/posts/posts';
import type { Context } from '../context';
import { DomainError } from '../domain-error';
import { RateLimitError } from '../rate-limit';
import { deriveUuid } from '../token';
import { assertAskOpen, deliverAnswer } from './deliver-answer';
import { getAskByToken } from './get-ask';

/** The ask may have been made public after its page was rendered as private. */
function assertAskPrivate(ask: Post): void {
  if (ask.visibility === 'private') return;
  throw new DomainError(
    'invalid_request',
    'This ask has just been made public. Send again if other travellers may see your name and tips.',
  );
}

async function consumeHourlyLimit(transaction: Queryable, askId: string): Promise<void> {
  const delaySeconds = await getLinkAnswerDelay(transaction, askId);
  if (delaySeconds > 0) {
    const reason = `Too many answers for now: this link takes ${countLimits.linkAnswersPerHour} an hour.`;
    throw new RateLimitError(delaySeconds, reason);
  }
  await recordLinkAnswerTime(transaction, askId);
}

/**
 * The answer's id is derived from its content, so a resubmission stores one answer. Only accepted
 * answers count toward the hourly limit, which is exact because it is read under the ask's lock.
 */
export async function answerByLink(
  context: Context,
  answerToken: string,
  { name, tips }: GuestAnswer,
  { expectsPrivacy = false }: { expectsPrivacy?: boolean } = {},
): Promise<void> {
  const { id: askId } = await getAskByToken(context, answerToken);
  const answerId = deriveUuid(JSON.stringify([answerToken, name, tips]));

  await context.database.transaction(async (transaction) => {
    await lockPost(transaction, null, askId);
    const ask = await getAskByToken(context, answerToken, transaction);
    if (await isAnswerIdUsed(transaction, answerId)) return;
    assertAskOpen(ask);
    if (expectsPrivacy) assertAskPrivate(ask);
    await consumeHourlyLimit(transaction, askId);
    await deliverAnswer(context, transaction, ask, {
      id: answerId,
      authorId: null,
      guestName: name,
      source: 'link',
      body: '',
      tips: tips.map((tip) => ({ ...tip, id: randomUUID() })),
    });
  });
}
