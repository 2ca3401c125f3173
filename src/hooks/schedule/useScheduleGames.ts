import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { isPlayed } from '@/schemas/result';
import type { GameFormValues } from '@/schemas/schedule';
import { MAX_PAGE_SIZE } from '@/services/api/models';
import type { Schema } from '@/services/api/types';
import { queryKeys } from '@/services/query/queryKeys';

export type ScheduleGame = Schema<'ScheduleGamePublic'>;

/** `week` is null while the schedule has no games. */
export function useScheduleGames(poolId: string, week: number | null) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.pool(poolId, 'schedule', 'games', { week }),
    queryFn:
      week === null
        ? skipToken
        : async ({ signal }) => {
            const options = { path: { poolId }, query: { week, limit: MAX_PAGE_SIZE }, signal };
            return (await api.get('/pools/{poolId}/schedule/games', options)).items;
          },
    meta: { isPersisted: true },
  });
}

/** Updates `game`, or adds a game when there is none. */
export function useSaveGame(poolId: string, game: ScheduleGame | undefined) {
  const api = useApi();
  return useApiMutation({
    poolId,
    successMessage: game ? 'Game saved' : 'Game added',
    isErrorShownInline: true,
    mutationFn: ({ status, kickoff, ...values }: GameFormValues) => {
      const body = { ...values, kickoff: kickoff.toISOString() };
      if (!game) return api.post('/pools/{poolId}/games', { path: { poolId }, body });
      return api.patch('/pools/{poolId}/games/{gameId}', {
        path: { poolId, gameId: game.id },
        // A live or final game changes its status in Results, not on the schedule.
        body: isPlayed(game.status) || status === game.status ? body : { ...body, status },
      });
    },
  });
}

export function useDeleteGame(poolId: string, gameId: string) {
  const api = useApi();
  return useApiMutation({
    poolId,
    successMessage: 'Game deleted',
    isErrorShownInline: true,
    mutationFn: () => api.delete('/pools/{poolId}/games/{gameId}', { path: { poolId, gameId } }),
  });
}
