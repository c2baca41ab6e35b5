import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../store/root-reducer';
import { describeOp, type OpDescription } from './describe-op';
import { findDependentOps } from './op-dependencies';
import { EDIT_CONFLICT, getSubjectIds, type PendingOp } from './pending-op';

export type SyncStatus = 'synced' | 'waiting' | 'failed';

/** Names the action that resolves a failed change, beside Discard. */
export type Resolution = 'retry' | 'applyAgain' | 'keepAsCopy';

export type PendingChange = OpDescription & {
  id: string;
  status: Exclude<SyncStatus, 'synced'>;
  /** Why a failed change is not synced, in the user's words. */
  message: string | undefined;
  resolution: Resolution | undefined;
  /** How many other changes Discard removes with this one. */
  dependentCount: number;
  createdAt: string;
  op: PendingOp;
};

export type PendingCounts = { waitingCount: number; failedCount: number };

const selectOps = (state: RootState): PendingOp[] => state.outbox;

function getResolution(op: PendingOp): Resolution | undefined {
  if (!op.failure) return undefined;
  const { code } = op.failure;
  if (op.kind === 'editItem' && (code === EDIT_CONFLICT || code === 'item_removed')) {
    return 'applyAgain';
  }
  const isGuideEdit = op.kind === 'editPost' && op.payload.preview.type === 'guide';
  return isGuideEdit && (code === 'guide_conflict' || code === 'not_found')
    ? 'keepAsCopy'
    : 'retry';
}

export const selectPendingChanges = createSelector([selectOps], (ops): PendingChange[] =>
  ops.map((op) => ({
    ...describeOp(op),
    id: op.id,
    status: op.failure ? 'failed' : 'waiting',
    message: op.failure?.message,
    resolution: getResolution(op),
    dependentCount: op.kind === 'uploadPhoto' ? 0 : findDependentOps(ops, op).length,
    createdAt: op.createdAt,
    op,
  })),
);

const selectStatusBySubjectId = createSelector([selectOps], (ops) => {
  const statuses = new Map<string, SyncStatus>();
  for (const op of ops) {
    const postIds = op.kind === 'uploadPhoto' ? [op.payload.postId] : [];
    for (const id of [...getSubjectIds(op), ...postIds]) {
      if (statuses.get(id) !== 'failed') statuses.set(id, op.failure ? 'failed' : 'waiting');
    }
  }
  return statuses;
});

export function selectSyncStatus(state: RootState, subjectId: string): SyncStatus {
  return selectStatusBySubjectId(state).get(subjectId) ?? 'synced';
}

export const selectPendingCounts = createSelector([selectOps], (ops): PendingCounts => {
  const failedCount = ops.filter((op) => op.failure).length;
  return { waitingCount: ops.length - failedCount, failedCount };
});
