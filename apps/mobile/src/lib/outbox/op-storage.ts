import { createLocalError } from '../api/api-error';
import type { Services } from '../runtime/services';
import { requireAccount } from '../session/session-slice';
import { getAccountPrefix, openRecords, type RecordStorage } from '../storage/record-storage';
import { confirmChange, createConfirmation } from '../store/confirm-change';
import { changeConfirmed } from '../store/replica-slice';
import type { Confirmation, ServerChange } from '../store/server-change';
import { opRemoved, opSaved, opsLoaded } from './outbox-slice';
import type { PendingOp, Write } from './pending-op';

/**
 * The server's reply replaces an op's record and stays until the cache, which is written later,
 * holds it too. A crash in between loses nothing, and other tabs read the reply from the record.
 */
type AcknowledgedOp = { id: string; confirmation: Confirmation };
type OpRecord = PendingOp | AcknowledgedOp;

function isAcknowledgedOp(record: OpRecord): record is AcknowledgedOp {
  return 'confirmation' in record;
}

function isPendingOp(record: OpRecord): record is PendingOp {
  return !isAcknowledgedOp(record);
}

function openOpRecords({ adapters, store }: Services): RecordStorage<OpRecord> {
  const prefix = getAccountPrefix(requireAccount(store.getState()).id, 'ops');
  return openRecords(adapters.keyValueStorage, prefix);
}

export function loadOps(services: Services): void {
  const { store } = services;
  const records = openOpRecords(services).readAll();
  const missingConfirmations = records
    .filter(isAcknowledgedOp)
    .map((op) => op.confirmation)
    .filter(({ sequence }) => sequence > store.getState().replica.sequence)
    .sort((a, b) => a.sequence - b.sequence);
  for (const confirmation of missingConfirmations) store.dispatch(changeConfirmed(confirmation));
  store.dispatch(opsLoaded(records.filter(isPendingOp)));
}

/** Reads from storage, where another tab may have changed the op. */
export function readOp(services: Services, opId: string): PendingOp | undefined {
  const record = openOpRecords(services).read(opId);
  return record && isPendingOp(record) ? record : undefined;
}

/** The op is stored before any screen shows it. */
export function saveOp(services: Services, op: PendingOp): void {
  const records = openOpRecords(services);
  try {
    records.write(op.id, op);
  } catch {
    throw createLocalError('storage_failed');
  }
  services.store.dispatch(opSaved(op));
}

export function enqueueWrite(services: Services, write: Write): void {
  const { adapters, serverClock, store } = services;
  const ops = store.getState().outbox;
  const lastSequence = ops[ops.length - 1]?.sequence ?? 0;
  saveOp(services, {
    ...write,
    id: adapters.createId(),
    sequence: Math.max(adapters.clock.getTime(), lastSequence + 1),
    createdAt: serverClock.createTimestamp(),
    attempts: 0,
    mayBeApplied: false,
  });
}

export function removeOp(services: Services, opId: string): void {
  openOpRecords(services).remove(opId);
  services.store.dispatch(opRemoved(opId));
}

export function acknowledgeOp(services: Services, opId: string, change: ServerChange): void {
  const records = openOpRecords(services);
  const confirmation = createConfirmation(services, change);
  try {
    records.write(opId, { id: opId, confirmation });
  } catch {
    // The storage is full, so only the cache will hold the reply.
    confirmChange(services, change);
    return removeOp(services, opId);
  }
  services.store.dispatch(changeConfirmed({ ...confirmation, opId }));
}

/** Writes the cache, then removes the acknowledged ops whose replies it contains. */
export async function writeCheckpoint(services: Services): Promise<void> {
  const records = openOpRecords(services);
  const { sequence } = services.store.getState().replica;
  const acknowledgedOps = records
    .readAll()
    .filter(isAcknowledgedOp)
    .filter(({ confirmation }) => confirmation.sequence <= sequence);
  await services.flushCache();
  for (const op of acknowledgedOps) records.remove(op.id);
}
