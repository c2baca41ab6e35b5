import { isRefusal, toApiError } from '../api/api-error';
import { getBackoffMs } from '../connectivity/backoff';
import { selectIsOnline } from '../connectivity/connectivity-slice';
import type { Services } from './services';

/** Work that nothing depends on waits for a pause this long in the user's edits. */
export const IDLE_DELAY_MS = 20_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

type Task = () => Promise<void>;

/** Runs background tasks, one at a time per key, and retries a failed one while online. */
export interface TaskScheduler {
  /** Runs `task` now, or once more after the run of `key` that is in progress. */
  run(key: string, task: Task): void;
  /** Runs `task` when `key` has not been scheduled again for `delayMs`. */
  debounce(key: string, delayMs: number, task: Task): void;
  /** Whether a debounced run or a retry of `key` is waiting for its timer. */
  isScheduled(key: string): boolean;
  stop(): void;
}

export function createTaskScheduler({ adapters, store }: Services): TaskScheduler {
  const timers = new Map<string, () => void>();
  const runningKeys = new Set<string>();
  const queuedTasks = new Map<string, Task>();
  let isStopped = false;

  function cancelTimer(key: string): void {
    timers.get(key)?.();
    timers.delete(key);
  }

  function startTimer(key: string, delayMs: number, task: Task, failureCount = 0): void {
    cancelTimer(key);
    if (isStopped) return;
    const cancel = adapters.clock.setTimer(() => void runTask(key, task, failureCount), delayMs);
    timers.set(key, cancel);
  }

  async function runTask(key: string, task: Task, failureCount = 0): Promise<void> {
    cancelTimer(key);
    if (isStopped) return;
    if (runningKeys.has(key)) {
      queuedTasks.set(key, task);
      return;
    }

    runningKeys.add(key);
    try {
      await task();
    } catch (error) {
      // Reconnecting refetches everything, so no task is retried while offline.
      if (selectIsOnline(store.getState()) && !isRefusal(toApiError(error))) {
        startTimer(key, getBackoffMs(failureCount + 1, MAX_RETRY_DELAY_MS), task, failureCount + 1);
      }
    }
    runningKeys.delete(key);

    const queuedTask = queuedTasks.get(key);
    queuedTasks.delete(key);
    if (queuedTask) void runTask(key, queuedTask);
  }

  return {
    run: (key, task) => void runTask(key, task),
    debounce: (key, delayMs, task) => startTimer(key, delayMs, task),
    isScheduled: (key) => timers.has(key),
    stop() {
      isStopped = true;
      for (const cancel of timers.values()) cancel();
    },
  };
}
