import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import type { PoolGame } from '@/services/api/models';
import { invalidatePool } from '@/services/query/queryKeys';
import { getServerNow, useServerClock } from '@/store/serverClock';
import { getEarliestLockTime } from '@/utils/picks/games';

/** setTimeout fires at once for a delay over 2^31 ms, which a future week's lock can exceed. */
const MAX_TIMER_DELAY_MS = 24 * 60 * 60 * 1000;

/** Marks each game locked when its lock time arrives, offline too, and refetches the pool then. */
export function useLockedGames(poolId: string, games: PoolGame[]): PoolGame[] {
  const queryClient = useQueryClient();
  const skewMs = useServerClock((clock) => clock.skewMs);
  const [checkedAt, setCheckedAt] = useState(() => Date.now());

  const lockedGames = useMemo(
    () =>
      games.map((game) => {
        const hasJustLocked = !game.isLocked && Date.parse(game.lockTime) <= checkedAt + skewMs;
        return hasJustLocked ? { ...game, isLocked: true } : game;
      }),
    [games, checkedAt, skewMs],
  );

  useEffect(() => {
    const nextLockTime = getEarliestLockTime(lockedGames.filter((game) => !game.isLocked));
    if (nextLockTime === undefined) return;
    const timer = setTimeout(
      () => {
        setCheckedAt(Date.now());
        void invalidatePool(queryClient, poolId);
      },
      Math.min(nextLockTime - getServerNow(), MAX_TIMER_DELAY_MS),
    );
    return () => clearTimeout(timer);
  }, [lockedGames, poolId, queryClient]);

  return lockedGames;
}
