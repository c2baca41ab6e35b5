import type { Unsubscribe } from '../adapters';
import { writeCheckpoint } from '../outbox/op-storage';
import { cachedSliceNames } from '../store/cache-persistence';
import type { Services } from './services';
import { IDLE_DELAY_MS, type TaskScheduler } from './task-scheduler';

const WRITE_DELAY_MS = 2000;

/** Decides when to write the cache, which can take several megabytes and would delay a tap. */
export function startCheckpoints(services: Services, scheduler: TaskScheduler): Unsubscribe {
  const { adapters, store } = services;
  // After a failure the op records stay, and the next change writes the cache again.
  const task = (): Promise<void> => writeCheckpoint(services).catch(() => undefined);
  let state = store.getState();

  function scheduleCheckpoint(): void {
    const previousState = state;
    state = store.getState();
    if (cachedSliceNames.every((name) => state[name] === previousState[name])) return;
    // The reply to an op is already stored in the op's record.
    const isOpReply = state.outbox !== previousState.outbox;
    if (isOpReply) {
      scheduler.debounce('idle-checkpoint', IDLE_DELAY_MS, task);
    } else if (!scheduler.isScheduled('checkpoint')) {
      scheduler.debounce('checkpoint', WRITE_DELAY_MS, task);
    }
  }

  const subscriptions = [
    store.subscribe(scheduleCheckpoint),
    // The system may end an app in the background before a scheduled write.
    adapters.onForegroundChange((isForeground) => {
      if (!isForeground) void task();
    }),
  ];
  scheduler.debounce('idle-checkpoint', IDLE_DELAY_MS, task);

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
