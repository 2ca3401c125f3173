import { useMutationState, useQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { Schema } from '@/services/api/types';
import { queryKeys } from '@/services/query/queryKeys';

export type Box = Schema<'BoxPublic'>;
export type SquarePosition = { row: number; col: number };

type SquareClaim = SquarePosition & { entryId: string };

const GRID_ACTION_MESSAGES = { lock: 'Grid locked', unlock: 'Grid unlocked', draw: undefined };

export type GridAction = keyof typeof GRID_ACTION_MESSAGES;

export function useBox(poolId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.pool(poolId, 'box'),
    queryFn: ({ signal }) => api.get('/pools/{poolId}/box', { path: { poolId }, signal }),
    meta: { isPersisted: true },
  });
}

/** Several claims can be in flight at once, so the pending ones are read from the cache. */
export function useClaimSquare(poolId: string) {
  const api = useApi();
  const mutationKey = queryKeys.pool(poolId, 'claim');
  const { mutate: claimSquare } = useApiMutation({
    poolId,
    mutationKey,
    mutationFn: ({ row, col, entryId }: SquareClaim) =>
      api.put('/pools/{poolId}/box/squares/{row}/{col}', {
        path: { poolId, row, col },
        body: { entryId },
      }),
  });
  const pendingClaims = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as SquareClaim,
  });
  return { claimSquare, pendingClaims };
}

export function useReleaseSquare(poolId: string) {
  const api = useApi();
  return useApiMutation({
    poolId,
    isErrorShownInline: true,
    successMessage: 'Square released',
    mutationFn: ({ row, col }: SquarePosition) =>
      api.delete('/pools/{poolId}/box/squares/{row}/{col}', { path: { poolId, row, col } }),
  });
}

export function useGridAction(poolId: string, action: GridAction) {
  const api = useApi();
  return useApiMutation({
    poolId,
    isErrorShownInline: true,
    successMessage: GRID_ACTION_MESSAGES[action],
    mutationFn: () => api.post(`/pools/{poolId}/box/${action}`, { path: { poolId } }),
  });
}
