import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { queryKeys } from '@/services/query/queryKeys';

/** A saved pick sends no live update, so the count of complete pick sets is polled. */
const POLL_INTERVAL_MS = 30_000;

export function useAdminSummary(poolId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.pool(poolId, 'admin'),
    queryFn: ({ signal }) => api.get('/pools/{poolId}/admin', { path: { poolId }, signal }),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}
