import type { Clock } from '../adapters';

interface RestartableTimer {
  /** Replaces the pending call, if there is one. */
  restart(delayMs: number): void;
  cancel(): void;
}

export function createRestartableTimer(clock: Clock, callback: () => void): RestartableTimer {
  let cancelPending: (() => void) | undefined;
  return {
    restart(delayMs) {
      cancelPending?.();
      cancelPending = clock.setTimer(callback, delayMs);
    },
    cancel: () => cancelPending?.(),
  };
}
