import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { useLockRefetch } from '@/hooks/pools/useLockRefetch';
import { queryKeys } from '@/services/query/queryKeys';

/** A week's games with the feed's values beside the pool's. `week` is null without any game. */
export function useAdminGames(poolId: string, week: number | null) {
  const api = useApi();
  const gamesQuery = useQuery({
    queryKey: queryKeys.pool(poolId, 'adminGames', { week }),
    queryFn:
      week === null
        ? skipToken
        : async ({ signal }) => {
            const options = { path: { poolId }, query: { week }, signal };
            return (await api.get('/pools/{poolId}/admin/games', options)).items;
          },
    meta: { isPersisted: true },
  });
  useLockRefetch(poolId, gamesQuery.data);
  return gamesQuery;
}
