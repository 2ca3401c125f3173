import { useApi } from '@/contexts/ApiContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { queryKeys } from '@/services/query/queryKeys';

import { useSearchQueryOptions } from './useSearch';

export type MemberFilter = { search: string; isRemoved: boolean };

export function useMembers(poolId: string, filter: MemberFilter) {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.pool(poolId, 'members', filter),
    fetchPage: (range, signal) =>
      api.get('/pools/{poolId}/members', {
        path: { poolId },
        query: { ...filter, ...range },
        signal,
      }),
    ...useSearchQueryOptions(filter.search),
  });
}
