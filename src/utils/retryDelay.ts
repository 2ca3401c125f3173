const INITIAL_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential back-off. The jitter spreads the retries of phones that failed together. */
export function getRetryDelayMs(retryCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
