import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { MAX_PAGE_SIZE, type Pool } from '@/services/api/models';
import { queryKeys } from '@/services/query/queryKeys';

import { getNextLockDelay } from './nextLockDelay';

export function useMyPools({ refetchOnMount = true } = {}) {
  const api = useApi();
  const queryClient = useQueryClient();

  /** `usePool` seeds itself from this list the first time; this keeps that copy current. */
  function updateCachedPool(pool: Pool) {
    queryClient.setQueryData<Pool>(queryKeys.pool(pool.id), (cachedPool) =>
      cachedPool && cachedPool.version <= pool.version ? pool : undefined,
    );
  }

  return useQuery({
    queryKey: queryKeys.pools,
    queryFn: async ({ signal }) => {
      const { items } = await api.get('/pools', { query: { limit: MAX_PAGE_SIZE }, signal });
      items.forEach(updateCachedPool);
      return items;
    },
    refetchOnMount,
    refetchInterval: ({ state }) => getNextLockDelay(state.data ?? []),
    meta: { isPersisted: true },
  });
}

export function useHasPool(): boolean {
  return Boolean(useMyPools({ refetchOnMount: false }).data?.length);
}
