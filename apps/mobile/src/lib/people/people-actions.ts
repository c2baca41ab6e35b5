import type { NewReport } from '@wayword/contract/report';
import type { UserSummary } from '@wayword/contract/user';

import { enqueueWrite, removeOp } from '../outbox/op-storage';
import { queriesInvalidated } from '../queries/staleness-slice';
import type { Services } from '../runtime/services';
import { refreshAccount } from '../session/current-account';
import { confirmChange } from '../store/confirm-change';
import { refreshAllTrips } from '../trips/refresh-trips';

function listFollowOpIds({ store }: Services, userId: string): string[] {
  return store
    .getState()
    .outbox.filter((op) => op.kind === 'setFollowing' && op.payload.user.id === userId)
    .map((op) => op.id);
}

/** A block changes what every list and trip shows. */
function confirmBlock(services: Services, userId: string, isBlocked: boolean): void {
  confirmChange(services, { kind: 'block', id: userId, isBlocked });
  services.store.dispatch(
    queriesInvalidated([
      'answers',
      'followingFeed',
      'notifications',
      'people',
      'posts',
      'profiles',
    ]),
  );
  // If these fail, they run again when the event socket next connects.
  void Promise.allSettled([refreshAccount(services), refreshAllTrips(services)]);
}

/** Replaces any queued follow or unfollow of the same user. */
export function setFollowing(services: Services, user: UserSummary, isFollowing: boolean): void {
  const { id, handle, displayName, avatarUrl } = user;
  const replacedOpIds = listFollowOpIds(services, id);
  const payload = { user: { id, handle, displayName, avatarUrl }, isFollowing };
  enqueueWrite(services, { kind: 'setFollowing', payload });
  for (const opId of replacedOpIds) removeOp(services, opId);
}

export async function blockUser(services: Services, userId: string): Promise<void> {
  await services.callApi('blockUser', { path: { id: userId } });
  for (const opId of listFollowOpIds(services, userId)) removeOp(services, opId);
  confirmBlock(services, userId, true);
}

export async function unblockUser(services: Services, userId: string): Promise<void> {
  await services.callApi('unblockUser', { path: { id: userId } });
  confirmBlock(services, userId, false);
}

export async function reportContent(
  { adapters, callApi }: Services,
  report: Omit<NewReport, 'id'>,
): Promise<void> {
  await callApi('createReport', { body: { ...report, id: adapters.createId() } });
}
