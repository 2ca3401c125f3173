import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { PlayerFormValues } from '@/schemas/schedule';
import type { Schema } from '@/services/api/types';
import { getNextOffset, PAGE_SIZE } from '@/services/query/pagination';
import { queryKeys } from '@/services/query/queryKeys';

const MAX_SEARCH_LENGTH = 60;

export type SchedulePlayer = Schema<'SchedulePlayerPublic'>;

export function useSchedulePlayers(poolId: string, searchText: string) {
  const api = useApi();
  const search = searchText.trim().slice(0, MAX_SEARCH_LENGTH);
  return useInfiniteQuery({
    queryKey: queryKeys.pool(poolId, 'schedule', 'players', { search }),
    queryFn: async ({ pageParam, signal }) => {
      const page = await api.get('/pools/{poolId}/players', {
        path: { poolId },
        query: { search, limit: PAGE_SIZE, offset: pageParam },
        signal,
      });
      // The previous search's pages stay on screen while this one loads, so each names its search.
      return { ...page, search };
    },
    initialPageParam: 0,
    getNextPageParam: getNextOffset,
    placeholderData: keepPreviousData,
  });
}

/** Updates `player`, or adds a player when there is none. */
export function useSavePlayer(poolId: string, player: SchedulePlayer | undefined) {
  const api = useApi();
  return useApiMutation({
    poolId,
    successMessage: player ? 'Player saved' : 'Player added',
    isErrorShownInline: true,
    mutationFn: (values: PlayerFormValues) => {
      const body = { ...values, position: values.position || null };
      if (!player) return api.post('/pools/{poolId}/players', { path: { poolId }, body });
      const path = { poolId, playerId: player.id };
      return api.put('/pools/{poolId}/players/{playerId}', { path, body });
    },
  });
}

export function useDeletePlayer(poolId: string, playerId: string) {
  const api = useApi();
  return useApiMutation({
    poolId,
    successMessage: 'Player deleted',
    isErrorShownInline: true,
    mutationFn: () =>
      api.delete('/pools/{poolId}/players/{playerId}', { path: { poolId, playerId } }),
  });
}
