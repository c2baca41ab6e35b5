import type { Queryable } from '../../postgres/database';
import { awardPointsOnce } from '../../postgres/points/points';
import { findAnswerTipsByOthers, insertPostSaves } from '../../postgres/posts/saves';

/**
 * Counts a post's save, and awards a tip's points, once per saver and never for one's own. The
 * caller has checked that the saver may see each source, and calls this once per transaction.
 */
export async function recordSaves(
  transaction: Queryable,
  saverId: string,
  { postIds, answerTipIds }: { postIds: string[]; answerTipIds: string[] },
): Promise<void> {
  const posts = await insertPostSaves(transaction, saverId, postIds);
  const answerTips = await findAnswerTipsByOthers(transaction, saverId, answerTipIds);
  const tips = [...posts.filter((post) => post.type === 'tip'), ...answerTips];
  await awardPointsOnce(
    transaction,
    tips.map((tip) => ({
      userId: tip.authorId,
      reason: 'tip_saved_by_other',
      refId: tip.id,
      actorId: saverId,
    })),
  );
}
