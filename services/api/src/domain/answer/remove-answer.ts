import { insertDeletedIds, isDeletedId } from '../../postgres/deleted-ids';
import { deleteAnswer, findAnswerRow } from '../../postgres/posts/answers';
import { lockPost } from '../../postgres/posts/posts';
import type { Context } from '../context';
import { DomainError } from '../domain-error';

/** Only the asker and the answer's author can remove it, and a replay does not recreate it. */
export function removeAnswer(
  context: Context,
  userId: string,
  askId: string,
  answerId: string,
): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const ask = await lockPost(transaction, userId, askId);
    const answer = await findAnswerRow(transaction, answerId);
    if (!answer && (await isDeletedId(transaction, answerId))) return;

    const isPermitted = userId === ask?.authorId || userId === answer?.authorId;
    if (answer?.askId !== askId || !isPermitted) {
      throw new DomainError('not_found', 'There’s no such answer for you to remove.');
    }
    await deleteAnswer(transaction, answerId);
    await insertDeletedIds(transaction, [answerId]);
  });
}
