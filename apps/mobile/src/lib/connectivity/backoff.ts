const FIRST_DELAY_MS = 1000;

/** 1 s after the first failure, doubling up to `maxDelayMs`. */
export function getBackoffMs(failureCount: number, maxDelayMs: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
}
