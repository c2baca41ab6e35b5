import type { Unsubscribe } from '../adapters';
import { isDeferral, isRefusal, toApiError, type ApiError } from '../api/api-error';
import { getBackoffMs } from '../connectivity/backoff';
import { selectIsOnline } from '../connectivity/connectivity-slice';
import { createRestartableTimer } from '../connectivity/restartable-timer';
import type { Services } from '../runtime/services';
import { observeStore } from '../store/app-store';
import { runWithTripLock } from '../trips/refresh-trips';
import { applyOpReply } from './apply-op-reply';
import { findSendableOp } from './op-dependencies';
import { loadOps, readOp, saveOp } from './op-storage';
import type { PendingOp } from './pending-op';
import { sendOp } from './send-op';

const MAX_ATTEMPTS = 5;
const MAX_BACKOFF_MS = 60_000;

/**
 * Sends the signed-in account's ops one at a time, from one browser tab at a time. An op leaves
 * the queue only on a valid reply, and an attempt counts only while our server is reachable.
 */
export function startOutboxSender(
  services: Services,
  onOpEnd: (op: PendingOp) => void,
): Unsubscribe {
  const { adapters, store, healthCheck } = services;
  /** For each op that is backing off, the function that cancels its timer. */
  const backoffs = new Map<string, () => void>();
  const resumeTimer = createRestartableTimer(adapters.clock, () => {
    isPaused = false;
    void drainQueue();
  });
  let pauseCount = 0;
  let isPaused = false;
  let isDraining = false;
  let isStopped = false;

  function findNextOp(): PendingOp | undefined {
    const state = store.getState();
    if (isStopped || isPaused || !selectIsOnline(state)) return undefined;
    return findSendableOp(state.outbox, (op) => !backoffs.has(op.id));
  }

  function pauseQueue(delayMs?: number): void {
    if (isStopped) return;
    isPaused = true;
    pauseCount += 1;
    resumeTimer.restart(delayMs ?? getBackoffMs(pauseCount, MAX_BACKOFF_MS));
  }

  function startBackoff(opId: string, attempts: number): void {
    const endBackoff = (): void => {
      backoffs.delete(opId);
      void drainQueue();
    };
    backoffs.set(opId, adapters.clock.setTimer(endBackoff, getBackoffMs(attempts, MAX_BACKOFF_MS)));
  }

  async function handleFailure(opId: string, error: ApiError): Promise<void> {
    if (isDeferral(error)) return pauseQueue(error.retryAfterMs);
    const isReachable = isRefusal(error) || (await healthCheck.run());
    const op = isReachable && !isStopped ? readOp(services, opId) : undefined;
    if (!op) return;

    const attempts = op.attempts + 1;
    if (isRefusal(error) || attempts >= MAX_ATTEMPTS) {
      const failure = { code: error.code, message: error.message };
      const failedOp = { ...op, attempts, failure, mayBeApplied: !isRefusal(error) };
      saveOp(services, failedOp);
      onOpEnd(failedOp);
    } else {
      startBackoff(opId, attempts);
      saveOp(services, { ...op, attempts });
    }
  }

  async function sendStoredOp(opId: string): Promise<void> {
    if (isStopped) return;
    const storedOp = readOp(services, opId);
    if (!storedOp || storedOp.failure) return loadOps(services);

    const op = { ...storedOp, mayBeApplied: true };
    if (!storedOp.mayBeApplied) saveOp(services, op);
    const reply = await sendOp(services, op);
    if (isStopped) return;
    pauseCount = 0;
    applyOpReply(services, op, reply);
    onOpEnd(op);
  }

  async function sendAllDueOps(): Promise<void> {
    if (!isStopped) loadOps(services);
    for (let op = findNextOp(); op; op = findNextOp()) {
      const { id, payload } = op;
      const send = (): Promise<void> => sendStoredOp(id);
      try {
        await ('tripId' in payload ? runWithTripLock(services, payload.tripId, send) : send());
      } catch (error) {
        await handleFailure(id, toApiError(error));
      }
    }
  }

  async function drainQueue(): Promise<void> {
    if (isDraining) return;
    isDraining = true;
    try {
      while (findNextOp()) await adapters.locks.runExclusive('outbox', sendAllDueOps);
    } catch {
      // The storage failed while recording a result. The op is still stored as it was.
      pauseQueue();
    } finally {
      isDraining = false;
    }
  }

  const subscriptions = [
    observeStore(store, (state) => state.outbox, drainQueue),
    observeStore(store, selectIsOnline, drainQueue),
  ];
  void drainQueue();

  return () => {
    isStopped = true;
    resumeTimer.cancel();
    for (const cancel of [...subscriptions, ...backoffs.values()]) cancel();
  };
}
