import { SERVER_TIME_HEADER } from '@wayword/contract/server-config';

import type { Adapters, Unsubscribe } from '../adapters';
import { REQUEST_TIMEOUT_MS } from '../api/transport';
import { getBackoffMs } from './backoff';
import { createRestartableTimer } from './restartable-timer';
import type { ServerClock } from './server-clock';

const MAX_POLL_DELAY_MS = 15_000;

export interface HealthCheck {
  /** Resolves to whether our server is reachable. */
  run(): Promise<boolean>;
  /** Checks now, and from then on repeats each failed check with backoff. */
  startPolling(): Unsubscribe;
}

export function createHealthCheck(
  { apiUrl, fetch, clock }: Adapters,
  serverClock: ServerClock,
  onResult: (isReachable: boolean) => void,
): HealthCheck {
  const pollTimer = createRestartableTimer(clock, () => void runCheck());
  let runningCheck: Promise<boolean> | undefined;
  let failureCount = 0;
  let isPolling = false;

  async function probeServer(): Promise<boolean> {
    const controller = new AbortController();
    const cancelTimeout = clock.setTimer(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const sentAt = clock.getTime();
    try {
      const { signal } = controller;
      const response = await fetch(new Request(`${apiUrl}/healthz`, { method: 'HEAD', signal }));
      const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
      if (!response.ok || !serverTime) return false;
      serverClock.calibrate(serverTime, sentAt, clock.getTime());
      return true;
    } catch {
      return false;
    } finally {
      cancelTimeout();
    }
  }

  function reportResult(isReachable: boolean): boolean {
    runningCheck = undefined;
    failureCount = isReachable ? 0 : failureCount + 1;
    if (isReachable || !isPolling) pollTimer.cancel();
    else pollTimer.restart(getBackoffMs(failureCount, MAX_POLL_DELAY_MS));
    if (isPolling) onResult(isReachable);
    return isReachable;
  }

  function runCheck(): Promise<boolean> {
    runningCheck ??= probeServer().then(reportResult);
    return runningCheck;
  }

  return {
    run: runCheck,
    startPolling() {
      isPolling = true;
      void runCheck();
      return () => {
        isPolling = false;
        pollTimer.cancel();
      };
    },
  };
}
