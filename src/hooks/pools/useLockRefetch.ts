import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PoolGame } from '@/services/api/models';
import { invalidateLiveData } from '@/services/query/queryKeys';
import { useServerClock } from '@/store/serverClock';
import { getEarliestLockTime, isGameOpen } from '@/utils/picks/games';
import { getRetryDelayMs } from '@/utils/retryDelay';

import { LOCK_MARGIN_MS } from './nextLockDelay';

/** A longer delay overflows `setTimeout`. */
const MAX_DELAY_MS = 2 ** 31 - 1;

/**
 * Refetches the pool when the next of `games` locks: the clock causes a lock, so the server sends
 * no update. It repeats, with back-off, until `games` shows the lock.
 */
export function useLockRefetch(poolId: string, games: PoolGame[] = []): void {
  const queryClient = useQueryClient();
  const skewMs = useServerClock((clock) => clock.skewMs);
  const lockTime = getEarliestLockTime(games.filter(isGameOpen));

  useEffect(() => {
    if (lockTime === undefined) return;
    let isActive = true;
    let retryCount = 0;
    async function refetchPool() {
      await invalidateLiveData(queryClient, poolId);
      if (isActive) timeout = setTimeout(refetchPool, getRetryDelayMs(retryCount));
      retryCount += 1;
    }
    const delayMs = lockTime + LOCK_MARGIN_MS - skewMs - Date.now();
    let timeout = setTimeout(refetchPool, Math.min(delayMs, MAX_DELAY_MS));
    return () => {
      isActive = false;
      clearTimeout(timeout);
    };
  }, [lockTime, skewMs, poolId, queryClient]);
}
