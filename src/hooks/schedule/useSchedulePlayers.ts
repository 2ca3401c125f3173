import { useApi } from '@/contexts/ApiContext';
import { useSearchQueryOptions } from '@/hooks/admin/useSearch';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { PlayerFormValues } from '@/schemas/schedule';
import type { Schema } from '@/services/api/types';
import { queryKeys } from '@/services/query/queryKeys';

export type SchedulePlayer = Schema<'SchedulePlayerPublic'>;

export function useSchedulePlayers(poolId: string, search: string) {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.pool(poolId, 'schedule', 'players', { search }),
    fetchPage: async (range, signal) => {
      const query = { search, ...range };
      const page = await api.get('/pools/{poolId}/players', { path: { poolId }, query, signal });
      // The previous search's pages stay on screen while this one loads, so each names its search.
      return { ...page, search };
    },
    ...useSearchQueryOptions(search),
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
