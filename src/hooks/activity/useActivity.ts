import { useApi } from '@/contexts/ApiContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { Schema } from '@/services/api/types';
import { queryKeys } from '@/services/query/queryKeys';

export function useActivity(poolId: string, category: Schema<'ActivityCategory'> | undefined) {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.pool(poolId, 'activity', { category }),
    fetchPage: (range, signal) =>
      api.get('/pools/{poolId}/activity', {
        path: { poolId },
        query: { category, ...range },
        signal,
      }),
    meta: { isPersisted: true },
  });
}

export function usePickHistory(poolId: string, entryId: string) {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.pool(poolId, 'pickHistory', entryId),
    fetchPage: (query, signal) =>
      api.get('/entries/{entryId}/pick-history', { path: { entryId }, query, signal }),
    meta: { isPersisted: true },
  });
}
