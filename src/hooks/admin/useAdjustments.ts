import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { Schema } from '@/services/api/types';
import { queryKeys } from '@/services/query/queryKeys';

export type Adjustment = Schema<'AdjustmentPublic'>;

export function useAdjustments(poolId: string) {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.pool(poolId, 'adjustments'),
    fetchPage: (query, signal) =>
      api.get('/pools/{poolId}/adjustments', { path: { poolId }, query, signal }),
    meta: { isPersisted: true },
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
