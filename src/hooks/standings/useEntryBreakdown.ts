import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { queryKeys } from '@/services/query/queryKeys';

export function useEntryBreakdown(poolId: string, entryId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.pool(poolId, 'breakdown', entryId),
    queryFn: ({ signal }) => api.get('/entries/{entryId}/breakdown', { path: { entryId }, signal }),
    meta: { isPersisted: true },
  });
}
