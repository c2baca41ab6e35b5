import { deleteFollow, insertFollow, lockUserPair } from '../../postgres/people/follows';
import { awardPointsOnce } from '../../postgres/points/points';
import type { Context } from '../context';
import { DomainError } from '../domain-error';
import { notifyUser } from '../notification/notify-user';
import { assertPersonVisible, createPersonNotFoundError } from './person';

/**
 * No follow exists across a block. A pair earns one point and one notification ever, so a repeated
 * follow only publishes the event.
 */
export async function followUser(
  context: Context,
  followerId: string,
  followeeId: string,
): Promise<void> {
  if (followerId === followeeId)
    throw new DomainError('invalid_request', 'You can’t follow yourself.');
  await context.database.transaction(async (transaction) => {
    if (!(await lockUserPair(transaction, followerId, followeeId)))
      throw createPersonNotFoundError();
    // Checked under the lock, so that a concurrent block is either seen here or removes the follow.
    await assertPersonVisible(transaction, followerId, followeeId);
    const follow = await insertFollow(transaction, followerId, followeeId);
    if (!follow) return;

    const event = { type: 'follower.added', userId: followerId } as const;
    if (!follow.isFirstTime) {
      context.events.publish(transaction, [followeeId], event);
      return;
    }
    await awardPointsOnce(transaction, [
      { userId: followeeId, reason: 'follower_gained', refId: followerId, actorId: followerId },
    ]);
    await notifyUser(context, transaction, { userId: followeeId, actorId: followerId, event });
  });
}

/** Succeeds whether or not the follow exists, so a replay is harmless. The point stays. */
export async function unfollowUser(
  context: Context,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await lockUserPair(transaction, followerId, followeeId);
    await deleteFollow(transaction, followerId, followeeId);
  });
}
