import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import type { Schema } from '@/services/api/types';
import { getNextOffset, PAGE_SIZE } from '@/services/query/pagination';
import { queryKeys } from '@/services/query/queryKeys';

export function useActivity(poolId: string, category: Schema<'ActivityCategory'> | undefined) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.pool(poolId, 'activity', { category }),
    queryFn: ({ pageParam, signal }) =>
      api.get('/pools/{poolId}/activity', {
        path: { poolId },
        query: { category, limit: PAGE_SIZE, offset: pageParam },
        signal,
      }),
    initialPageParam: 0,
    getNextPageParam: getNextOffset,
    meta: { isPersisted: true },
  });
}

export function usePickHistory(poolId: string, entryId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.pool(poolId, 'pickHistory', entryId),
    queryFn: ({ pageParam, signal }) =>
      api.get('/entries/{entryId}/pick-history', {
        path: { entryId },
        query: { limit: PAGE_SIZE, offset: pageParam },
        signal,
      }),
    initialPageParam: 0,
    getNextPageParam: getNextOffset,
    meta: { isPersisted: true },
  });
}
