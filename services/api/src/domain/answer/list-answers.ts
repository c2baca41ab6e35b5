import type { Answer } from '@wayword/contract/answer';
import type { Page } from '@wayword/contract/page';

import { listAnswerRows, mapAnswer } from '../../postgres/posts/answers';
import type { Context } from '../context';
import { buildPage, decodeKeyset } from '../cursor';
import { getAsk } from './get-ask';

/** Whoever may see an ask sees its answers, except those by users hidden from them. */
export async function listAnswers(
  context: Context,
  viewerId: string,
  askId: string,
  cursor: string | undefined,
): Promise<Page<Answer>> {
  const keyset = decodeKeyset(cursor);
  await getAsk(context, viewerId, askId);
  const rows = await listAnswerRows(context.database, viewerId, askId, keyset);
  return buildPage(rows, (row) => mapAnswer(context.settings.publicUrl, row));
}
