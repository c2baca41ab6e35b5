// These functions lock users, so a transaction calls one of them once, after its other locks.

import { pointAmounts, type PointReason } from '@wayword/contract/points';

import { prepareStatement, type Queryable } from '../database';
import { lockUsers } from '../locks';
import { buildPostPublicSql } from '../visibility';

interface PointAward {
  userId: string;
  reason: Exclude<PointReason, 'tip_published' | 'guide_published'>;
  /** The ask, the saved tip or the follower. */
  refId: string;
  /** The answerer, the saver or the follower. */
  actorId: string;
}

const addEntriesToBalancesSql = `
  UPDATE users SET points = points + total.amount
  FROM (SELECT user_id, sum(amount) AS amount FROM entry GROUP BY user_id) total
  WHERE users.id = total.user_id`;

const insertAwards = prepareStatement(`
  WITH entry AS (
    INSERT INTO point_entries (user_id, reason, amount, ref_id, actor_id)
    SELECT award.* FROM unnest($1::uuid[], $2::text[], $3::integer[], $4::uuid[], $5::uuid[])
      AS award (user_id, reason, amount, ref_id, actor_id)
    WHERE EXISTS (SELECT FROM users WHERE id = award.user_id)
    ON CONFLICT DO NOTHING
    RETURNING user_id, amount
  ) ${addEntriesToBalancesSql}`);

const insertPublishingDifference = prepareStatement(`
  WITH entry AS (
    INSERT INTO point_entries (user_id, reason, amount, ref_id)
    SELECT post.author_id, rate.reason, due.amount - held.amount, post.id
    FROM posts post
    JOIN (VALUES ('tip', 'tip_published', $2::integer), ('guide', 'guide_published', $3::integer))
      AS rate (type, reason, amount) ON rate.type = post.type,
    LATERAL (SELECT CASE WHEN ${buildPostPublicSql('post')} THEN rate.amount ELSE 0 END)
      AS due (amount),
    LATERAL (
      SELECT coalesce(sum(amount), 0) FROM point_entries
      WHERE ref_id = post.id AND reason IN ('tip_published', 'guide_published')
    ) AS held (amount)
    WHERE post.id = $1 AND due.amount <> held.amount
    RETURNING user_id, amount
  ) ${addEntriesToBalancesSql}`);

/** Inserts an entry for each of `awards`, unless an identical entry exists. */
export async function awardPointsOnce(transaction: Queryable, awards: PointAward[]): Promise<void> {
  if (awards.length === 0) return;
  const userIds = awards.map((award) => award.userId);
  await lockUsers(transaction, userIds);
  await transaction.execute(insertAwards, [
    userIds,
    awards.map((award) => award.reason),
    awards.map((award) => pointAmounts[award.reason]),
    awards.map((award) => award.refId),
    awards.map((award) => award.actorId),
  ]);
}

/**
 * Adds the entry, positive or negative, after which the author holds the post's publishing points
 * exactly if it is public and published. `transaction` must hold the lock on the post.
 */
export async function reconcilePublishingPoints(
  transaction: Queryable,
  postId: string,
): Promise<void> {
  await transaction.execute(insertPublishingDifference, [
    postId,
    pointAmounts.tip_published,
    pointAmounts.guide_published,
  ]);
}
