import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { Schema } from '@/services/api/types';
import { getNextOffset, PAGE_SIZE } from '@/services/query/pagination';
import { queryKeys } from '@/services/query/queryKeys';

export function useMessages(poolId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.pool(poolId, 'messages'),
    queryFn: ({ pageParam, signal }) =>
      api.get('/pools/{poolId}/messages', {
        path: { poolId },
        query: { limit: PAGE_SIZE, offset: pageParam },
        signal,
      }),
    initialPageParam: 0,
    getNextPageParam: getNextOffset,
    meta: { isPersisted: true },
  });
}

export function useSendMessage(poolId: string) {
  const api = useApi();
  return useApiMutation({
    poolId,
    successMessage: 'Message sent',
    isErrorShownInline: true,
    mutationFn: (body: Schema<'MessageCreate'>) =>
      api.post('/pools/{poolId}/messages', { path: { poolId }, body }),
  });
}
