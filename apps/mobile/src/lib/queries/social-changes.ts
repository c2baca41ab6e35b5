import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { isOverlaid, type PendingOp } from '../outbox/pending-op';
import type { RootState } from '../store/root-reducer';
import type { Confirmation, SocialChange } from '../store/server-change';

function getExpectedChange(op: PendingOp): SocialChange | undefined {
  switch (op.kind) {
    case 'createPost':
    case 'editPost':
      return { kind: 'post', id: op.payload.postId, post: op.payload.preview };
    case 'deletePost':
      return { kind: 'post', id: op.payload.postId, post: null };
    case 'createAnswer':
      return { kind: 'answer', id: op.payload.preview.id, answer: op.payload.preview };
    case 'setFollowing':
      return { kind: 'follow', id: op.payload.user.id, ...op.payload };
    default:
      return undefined;
  }
}

/** Keeps its identity across trip ops, so that editing a trip does not render the feed again. */
const selectSocialOps = createSelector(
  [(state: RootState) => state.outbox],
  (ops) => ops.filter((op) => isOverlaid(op) && !('tripId' in op.payload)),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The user's confirmed changes and then the pending ones, which are newer than any snapshot. */
export const selectSocialChanges = createSelector(
  [(state: RootState) => state.replica.socialConfirmations, selectSocialOps],
  (confirmations, ops): Confirmation<SocialChange>[] => [
    ...confirmations,
    ...ops
      .flatMap((op) => getExpectedChange(op) ?? [])
      .map((change) => ({ sequence: Infinity, change })),
  ],
);

/** The changes that a snapshot taken at `sequence` may lack, oldest first. */
export function listChangesSince(
  changes: Confirmation<SocialChange>[],
  sequence: number,
): SocialChange[] {
  return changes.filter((entry) => entry.sequence > sequence).map((entry) => entry.change);
}

export function findLastChange<Kind extends SocialChange['kind']>(
  changes: SocialChange[],
  kind: Kind,
  id: string | null,
): Extract<SocialChange, { kind: Kind }> | undefined {
  return changes
    .filter((change): change is Extract<SocialChange, { kind: Kind }> => change.kind === kind)
    .filter((change) => change.id === id)
    .pop();
}

export function isBlocked(changes: SocialChange[], userId: string | null): boolean {
  return findLastChange(changes, 'block', userId)?.isBlocked ?? false;
}
