import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { queryKeys } from '@/services/query/queryKeys';

export function useRules(poolId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.pool(poolId, 'rules'),
    queryFn: ({ signal }) => api.get('/pools/{poolId}/rules', { path: { poolId }, signal }),
    meta: { isPersisted: true },
  });
}
