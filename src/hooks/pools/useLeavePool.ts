import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { Pool } from '@/services/api/models';
import { queryKeys } from '@/services/query/queryKeys';

/** `onLeft` runs even if a live update has already replaced the pool's screen. */
export function useLeavePool(pool: Pool, { onLeft }: { onLeft: () => void }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    successMessage: `You left ${pool.name}`,
    isErrorShownInline: true,
    mutationFn: () => api.post('/pools/{poolId}/leave', { path: { poolId: pool.id } }),
    onSuccess: () => {
      onLeft();
      queryClient.removeQueries({ queryKey: queryKeys.pool(pool.id) });
    },
  });
}
