import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PoolGame } from '@/services/api/models';
import { invalidatePool } from '@/services/query/queryKeys';
import { useServerClock } from '@/store/serverClock';
import { getEarliestLockTime, isGameOpen } from '@/utils/picks/games';

import { LOCK_MARGIN_MS } from './nextLockDelay';

const RETRY_INTERVAL_MS = 3000;
/** A longer delay overflows `setTimeout`. */
const MAX_DELAY_MS = 2 ** 31 - 1;

/**
 * Refetches the pool when the next of `games` locks: the clock causes a lock, so the server sends
 * no update. It repeats until `games` shows the lock, in case the phone's clock is ahead.
 */
export function useLockRefetch(poolId: string, games: PoolGame[] = []): void {
  const queryClient = useQueryClient();
  const skewMs = useServerClock((clock) => clock.skewMs);
  const lockTime = getEarliestLockTime(games.filter(isGameOpen));

  useEffect(() => {
    if (lockTime === undefined) return;
    let isActive = true;
    async function refetchPool() {
      await invalidatePool(queryClient, poolId);
      if (isActive) timeout = setTimeout(refetchPool, RETRY_INTERVAL_MS);
    }
    const delayMs = lockTime + LOCK_MARGIN_MS - skewMs - Date.now();
    let timeout = setTimeout(refetchPool, Math.min(delayMs, MAX_DELAY_MS));
    return () => {
      isActive = false;
      clearTimeout(timeout);
    };
  }, [lockTime, skewMs, poolId, queryClient]);
}
