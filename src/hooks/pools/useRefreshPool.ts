import { useQueryClient } from '@tanstack/react-query';

import { invalidatePool } from '@/services/query/queryKeys';

/** Returns a pull-to-refresh handler that refetches everything on screen about the pool. */
export function useRefreshPool(poolId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidatePool(queryClient, poolId);
}
