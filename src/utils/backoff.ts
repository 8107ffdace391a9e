const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns 1, 2, 4 … 30 s for a `retryCount` of 0, 1, 2 and so on. */
export function getRetryDelayMs(retryCount: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
}
