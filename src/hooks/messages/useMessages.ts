import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { Schema } from '@/services/api/types';
import { queryKeys } from '@/services/query/queryKeys';

export function useMessages(poolId: string) {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.pool(poolId, 'messages'),
    fetchPage: (range, signal) =>
      api.get('/pools/{poolId}/messages', { path: { poolId }, query: range, signal }),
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
