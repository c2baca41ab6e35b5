import { filterFields, hasFields } from '../changed-fields';
import type { Services } from '../runtime/services';
import { confirmChange } from '../store/confirm-change';
import { acknowledgeOp, readOp, removeOp, saveOp } from './op-storage';
import { EDIT_CONFLICT, getParentId, getSubjectIds, type PendingOp } from './pending-op';
import type { OpReply } from './send-op';

const CONFLICT_MESSAGE = 'Someone changed this after you did, so their version is showing.';

/**
 * Splits an edit that the server did not apply. The fields that a later edit changed become a
 * failed op for their author to decide on. The others are stamped just after the winner.
 */
function splitRejectedEdit(
  services: Services,
  op: PendingOp<'editItem'>,
  { item, conflictingFields }: NonNullable<OpReply['rejection']>,
): void {
  const { changes, updatedAt, editedAt = updatedAt } = op.payload;
  const lostChanges = filterFields(changes, (field) => conflictingFields.includes(field));
  const otherChanges = filterFields(changes, (field) => !conflictingFields.includes(field));

  if (hasFields(lostChanges)) {
    saveOp(services, {
      ...op,
      // Derived, so that repeating the split after a crash overwrites this record.
      id: [op.id, ...conflictingFields].join('.'),
      payload: { ...op.payload, changes: lostChanges },
      mayBeApplied: false,
      failure: { code: EDIT_CONFLICT, message: CONFLICT_MESSAGE },
    });
  }
  if (hasFields(otherChanges)) {
    const restampedAt = new Date(Date.parse(item.updatedAt) + 1).toISOString();
    saveOp(services, {
      ...op,
      payload: { ...op.payload, changes: otherChanges, updatedAt: restampedAt, editedAt },
    });
  } else {
    removeOp(services, op.id);
  }
}

function omitFields<Op extends PendingOp<'editItem' | 'editTrip'>>(
  op: Op,
  fields: object,
): Op | null {
  const changes = filterFields(op.payload.changes, (field) => !(field in fields));
  return hasFields(changes) ? { ...op, payload: { ...op.payload, changes } } : null;
}

/** What is left of `failedOp` now that its author's later `op` is applied. */
function subtractOp(failedOp: PendingOp, op: PendingOp): PendingOp | null {
  if (op.kind === 'deleteTrip' || op.kind === 'leaveTrip') {
    return getParentId(failedOp) === getParentId(op) ? null : failedOp;
  }
  if (failedOp.kind !== 'editItem' && failedOp.kind !== 'editTrip') return failedOp;
  if (getSubjectIds(failedOp)[0] !== getSubjectIds(op)[0]) return failedOp;
  if (op.kind === 'removeItem') return null;
  if (op.kind !== 'editItem' && op.kind !== 'editTrip') return failedOp;
  return omitFields(failedOp, op.payload.changes);
}

function removeSupersededFailures(services: Services, op: PendingOp): void {
  for (const failedOp of services.store.getState().outbox) {
    if (!failedOp.failure || failedOp.sequence >= op.sequence) continue;
    const remainder = subtractOp(failedOp, op);
    if (remainder === null) removeOp(services, failedOp.id);
    else if (remainder !== failedOp) saveOp(services, remainder);
  }
}

export function applyOpReply(services: Services, op: PendingOp, reply: OpReply): void {
  if (!reply.change) {
    removeOp(services, op.id);
  } else if (op.kind === 'editItem' && reply.rejection) {
    confirmChange(services, reply.change);
    const wasDiscarded = !readOp(services, op.id);
    if (!wasDiscarded) splitRejectedEdit(services, op, reply.rejection);
  } else {
    acknowledgeOp(services, op.id, reply.change);
    removeSupersededFailures(services, op);
  }
}
