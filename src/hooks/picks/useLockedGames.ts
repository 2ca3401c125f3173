import { useEffect, useMemo, useState } from 'react';

import { useLockRefetch } from '@/hooks/pools/useLockRefetch';
import type { PoolGame } from '@/services/api/models';
import { getServerNow, useServerClock } from '@/store/serverClock';
import { getEarliestLockTime } from '@/utils/picks/games';

/** setTimeout fires at once for a delay over 2^31 ms, which a future week's lock can exceed. */
const MAX_TIMER_DELAY_MS = 24 * 60 * 60 * 1000;

/** Refetches `games` at each lock, and marks the game locked meanwhile, as it must when offline. */
export function useLockedGames(poolId: string, games: PoolGame[]): PoolGame[] {
  useLockRefetch(poolId, games);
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
    const delayMs = Math.min(nextLockTime - getServerNow(), MAX_TIMER_DELAY_MS);
    const timer = setTimeout(() => setCheckedAt(Date.now()), delayMs);
    return () => clearTimeout(timer);
  }, [lockedGames]);

  return lockedGames;
}
