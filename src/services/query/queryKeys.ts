import type { QueryClient } from '@tanstack/react-query';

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
export async function invalidatePool(queryClient: QueryClient, poolId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.pool(poolId) }),
    queryClient.invalidateQueries({ queryKey: queryKeys.pools }),
  ]);
}
