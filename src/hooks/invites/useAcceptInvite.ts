import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { queryKeys } from '@/services/query/queryKeys';

export function useAcceptInvite() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    isErrorShownInline: true,
    mutationFn: (code: string) => api.post('/invites/accept', { body: { code } }),
    onSuccess: (pool) => queryClient.setQueryData(queryKeys.pool(pool.id), pool),
  });
}
