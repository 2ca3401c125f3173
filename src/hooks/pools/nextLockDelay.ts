import type { Pool } from '@/services/api/models';
import { getServerNow } from '@/store/serverClock';

/** Covers the error in the estimate of the server's clock. */
export const LOCK_MARGIN_MS = 1000;
const RETRY_DELAY_MS = 15_000;
const MAX_DELAY_MS = 60 * 60 * 1000;

/** A `refetchInterval` that ends at the pools' next lock, which no live update announces. */
export function getNextLockDelay(pools: Pool[]): number | false {
  const lockTimes = pools.flatMap(({ nextLockAt }) => (nextLockAt ? [Date.parse(nextLockAt)] : []));
  if (lockTimes.length === 0) return false;
  const delayMs = Math.min(...lockTimes) + LOCK_MARGIN_MS - getServerNow();
  return delayMs > 0 ? Math.min(delayMs, MAX_DELAY_MS) : RETRY_DELAY_MS;
}
