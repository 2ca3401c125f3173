import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PoolGame } from '@/services/api/models';
import { getPickSetQueryKey } from '@/services/picks/pickSetQuery';
import type { PickSetId } from '@/utils/picks/types';

const AUTO_PICK_DELAY_MS = 5000;

/**
 * Refetches the pick set shortly after each lock. The server adds automatic picks in a job, which
 * can run after the refetch at the lock, and only a WebSocket would announce them.
 */
export function useAutoPickRefetch(id: PickSetId, games: PoolGame[], isEnabled: boolean): void {
  const queryClient = useQueryClient();
  const lockedGameCount = games.filter((game) => game.isLocked).length;

  useEffect(() => {
    if (!isEnabled || lockedGameCount === 0) return;
    const timer = setTimeout(
      () => queryClient.invalidateQueries({ queryKey: getPickSetQueryKey(id) }),
      AUTO_PICK_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [id, isEnabled, lockedGameCount, queryClient]);
}
