import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { Schema } from '@/services/api/types';
import { getNextOffset, PAGE_SIZE } from '@/services/query/pagination';
import { queryKeys } from '@/services/query/queryKeys';

export type Adjustment = Schema<'AdjustmentPublic'>;

export function useAdjustments(poolId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.pool(poolId, 'adjustments'),
    queryFn: ({ pageParam, signal }) =>
      api.get('/pools/{poolId}/adjustments', {
        path: { poolId },
        query: { limit: PAGE_SIZE, offset: pageParam },
        signal,
      }),
    initialPageParam: 0,
    getNextPageParam: getNextOffset,
    meta: { isPersisted: true },
  });
}

/** The entries of the first members whose name, or an entry's, contains `search`. */
export function useEntrySearch(poolId: string, search: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.pool(poolId, 'entrySearch', { search }),
    queryFn: async ({ signal }) => {
      const query = { search, isRemoved: false, limit: PAGE_SIZE };
      const page = await api.get('/pools/{poolId}/members', { path: { poolId }, query, signal });
      return page.items.flatMap((member) =>
        member.entries
          .filter(({ isRemoved }) => !isRemoved)
          .map(({ id, name }) => ({ id, name, memberName: member.name })),
      );
    },
    placeholderData: keepPreviousData,
  });
}

export function useAddAdjustment(poolId: string) {
  const api = useApi();
  return useApiMutation({
    poolId,
    successMessage: 'Adjustment added',
    isErrorShownInline: true,
    mutationFn: ({ entryId, ...body }: Pick<Adjustment, 'entryId' | 'points' | 'reason'>) =>
      api.post('/entries/{entryId}/adjustments', { path: { entryId }, body }),
  });
}

export function useRemoveAdjustment(poolId: string) {
  const api = useApi();
  return useApiMutation({
    poolId,
    successMessage: 'Adjustment removed',
    isErrorShownInline: true,
    mutationFn: ({ id, entryId }: Adjustment) =>
      api.delete('/entries/{entryId}/adjustments/{adjustmentId}', {
        path: { entryId, adjustmentId: id },
      }),
  });
}
