import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { PlayerFormValues } from '@/schemas/schedule';
import type { Schema } from '@/services/api/types';
import { queryKeys } from '@/services/query/queryKeys';

const PAGE_SIZE = 50;
const MAX_SEARCH_LENGTH = 60;

export type SchedulePlayer = Schema<'SchedulePlayerPublic'>;

export function useSchedulePlayers(poolId: string, searchText: string) {
  const api = useApi();
  const search = searchText.trim().slice(0, MAX_SEARCH_LENGTH);
  return useInfiniteQuery({
    queryKey: queryKeys.pool(poolId, 'schedule', 'players', { search }),
    queryFn: ({ pageParam: offset, signal }) =>
      api.get('/pools/{poolId}/players', {
        path: { poolId },
        query: { search, offset, limit: PAGE_SIZE },
        signal,
      }),
    initialPageParam: 0,
    getNextPageParam: (page, _, offset) =>
      offset + PAGE_SIZE < page.totalCount ? offset + PAGE_SIZE : undefined,
    select: ({ pages }) => ({
      search,
      players: pages.flatMap((page) => page.items),
      totalCount: pages[0]?.totalCount ?? 0,
    }),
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
