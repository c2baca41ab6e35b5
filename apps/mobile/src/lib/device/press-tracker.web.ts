/** Long enough after the release for the tap's result to be painted. */
const RELEASE_DELAY_MS = 100;
/** A longer press is a drag or a scroll, which is not waited for. */
const MAX_PRESS_DURATION_MS = 400;

/** Returns a function that resolves once no tap is in progress. Callers resume in call order. */
export function createPressTracker(): () => Promise<void> {
  const pendingCallbacks: (() => void)[] = [];
  let timer: number | undefined;

  function endPress(): void {
    window.clearTimeout(timer);
    timer = undefined;
    for (const callback of pendingCallbacks.splice(0)) callback();
  }

  function endPressAfter(delayMs: number): void {
    window.clearTimeout(timer);
    timer = window.setTimeout(endPress, delayMs);
  }

  window.addEventListener('pointerdown', () => endPressAfter(MAX_PRESS_DURATION_MS), true);
  window.addEventListener('pointerup', () => endPressAfter(RELEASE_DELAY_MS), true);
  // A hidden page may be closed before its timers fire.
  document.addEventListener('visibilitychange', endPress);

  return () =>
    timer === undefined
      ? Promise.resolve()
      : new Promise((resolve) => pendingCallbacks.push(resolve));
}
