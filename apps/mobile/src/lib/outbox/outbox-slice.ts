import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { accountSwitched } from '../session/session-slice';
import { changeConfirmed } from '../store/replica-slice';
import type { PendingOp } from './pending-op';

export const opsLoaded = createAction<PendingOp[]>('outbox/opsLoaded');
export const opSaved = createAction<PendingOp>('outbox/opSaved');
export const opRemoved = createAction<string>('outbox/opRemoved');

function sortOps(ops: PendingOp[]): PendingOp[] {
  return [...ops].sort((a, b) => a.sequence - b.sequence || (a.id < b.id ? -1 : 1));
}

/** The signed-in account's stored ops, in queue order. Only `op-storage` dispatches to it. */
export function reduceOutbox(ops: PendingOp[] = [], action: UnknownAction): PendingOp[] {
  if (accountSwitched.match(action)) return [];
  if (opsLoaded.match(action)) return copyWithStructuralSharing(ops, sortOps(action.payload));
  if (opRemoved.match(action)) return ops.filter((op) => op.id !== action.payload);
  if (changeConfirmed.match(action) && action.payload.opId) {
    return ops.filter((op) => op.id !== action.payload.opId);
  }
  if (opSaved.match(action)) {
    const previous = ops.find((op) => op.id === action.payload.id);
    const savedOp = copyWithStructuralSharing(previous, action.payload);
    return sortOps([...ops.filter((op) => op !== previous), savedOp]);
  }
  return ops;
}
