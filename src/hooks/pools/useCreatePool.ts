import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { Schema } from '@/services/api/types';
import { queryKeys } from '@/services/query/queryKeys';

export function useCreatePool(renewedPoolId?: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    poolId: renewedPoolId,
    isErrorShownInline: true,
    mutationFn: (body: Schema<'PoolCreate'>) =>
      api.post('/pools', { body: { ...body, renewedPoolId } }),
    onSuccess: (pool) => queryClient.setQueryData(queryKeys.pool(pool.id), pool),
  });
}
