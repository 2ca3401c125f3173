import { queryOptions, useQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { MAX_PAGE_SIZE } from '@/services/api/models';
import type { Api } from '@/services/api/types';
import { queryKeys } from '@/services/query/queryKeys';

export function buildPoolGamesQuery(api: Api, poolId: string, week?: number) {
  return queryOptions({
    queryKey: queryKeys.pool(poolId, 'games', { week }),
    queryFn: async ({ signal }) => {
      const query = { week, limit: MAX_PAGE_SIZE };
      return (await api.get('/pools/{poolId}/games', { path: { poolId }, query, signal })).items;
    },
    meta: { isPersisted: true },
  });
}

/** The games of `week`, or of every week, in kickoff order, with their lines, results and locks. */
export function usePoolGames(poolId: string, week?: number) {
  return useQuery(buildPoolGamesQuery(useApi(), poolId, week));
}
