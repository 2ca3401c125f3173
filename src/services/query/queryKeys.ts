import { matchQuery, type QueryClient, type QueryFilters } from '@tanstack/react-query';

import type { Pool } from '@/services/api/models';

/** Everything about one pool starts with `['pool', poolId]`, so one invalidation covers it. */
export const queryKeys = {
  me: ['me'] as const,
  pools: ['pools'] as const,
  notifications: ['notifications'] as const,
  invite: (code: string | null) => ['invite', code] as const,
  leagues: (...resource: unknown[]) => ['leagues', ...resource] as const,
  pushPermission: ['pushPermission'] as const,
  deviceToken: (isGranted: boolean) => ['deviceToken', isGranted] as const,
  deviceRegistration: (token: string | null) => ['deviceRegistration', token] as const,
  everyPool: ['pool'] as const,
  /** `pool(id)` is the pool itself; `pool(id, 'standings', { week })` is a resource inside it. */
  pool: (poolId: string, ...resource: unknown[]) => ['pool', poolId, ...resource] as const,
};

/** Refetches everything about the pool, and its card in My Pools. */
export async function invalidatePool(
  queryClient: QueryClient,
  poolId: string,
  predicate?: QueryFilters['predicate'],
): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.pool(poolId), predicate }),
    queryClient.invalidateQueries({ queryKey: queryKeys.pools }),
  ]);
}

/** `invalidatePool` without a shared league's rosters, which are large and no pool event changes. */
export async function invalidateLiveData(queryClient: QueryClient, poolId: string): Promise<void> {
  const hasSharedLeague = Boolean(queryClient.getQueryData<Pool>(queryKeys.pool(poolId))?.leagueId);
  const rosters = { queryKey: queryKeys.pool(poolId, 'rosters') };
  await invalidatePool(
    queryClient,
    poolId,
    (query) => !(hasSharedLeague && matchQuery(rosters, query)),
  );
}
