const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** 1, 2, 4 … 30 s. `retryCount` is the number of retries already made. */
export function getBackoffDelayMs(retryCount: number): number {
  return Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** retryCount);
}
