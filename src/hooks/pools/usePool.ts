import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import type { Pool } from '@/services/api/models';
import { queryKeys } from '@/services/query/queryKeys';

import { getNextLockDelay } from './nextLockDelay';

/** Starts from the pool's card in My Pools, so that it opens at once, offline too. */
export function usePool(poolId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.pool(poolId),
    queryFn: ({ signal }) => api.get('/pools/{poolId}', { path: { poolId }, signal }),
    initialData: () =>
      queryClient.getQueryData<Pool[]>(queryKeys.pools)?.find((pool) => pool.id === poolId),
    initialDataUpdatedAt: () => queryClient.getQueryState(queryKeys.pools)?.dataUpdatedAt,
    refetchInterval: ({ state }) => getNextLockDelay(state.data ? [state.data] : []),
    meta: { isPersisted: true },
  });
}
