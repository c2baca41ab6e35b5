import { insertBlock } from '../../postgres/people/blocks';
import { deleteFollow, lockUserPair } from '../../postgres/people/follows';
import { deleteInvitationsBetween } from '../../postgres/trips/trip-invites';
import type { Context } from '../context';
import { DomainError } from '../domain-error';
import { createPersonNotFoundError } from './person';

/**
 * A block commits together with the removal of the pair's follows and trip invitations. A blocked
 * user can block back, so that the pair stays hidden until both have unblocked.
 */
export async function blockUser(
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId)
    throw new DomainError('invalid_request', 'You can’t block yourself.');
  await context.database.transaction(async (transaction) => {
    if (!(await lockUserPair(transaction, blockerId, blockedId))) throw createPersonNotFoundError();
    await insertBlock(transaction, blockerId, blockedId);
    await deleteFollow(transaction, blockerId, blockedId);
    await deleteFollow(transaction, blockedId, blockerId);
    await deleteInvitationsBetween(transaction, blockerId, blockedId);
  });
}
