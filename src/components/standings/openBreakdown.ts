import { router } from 'expo-router';

export function openBreakdown(poolId: string, entryId: string): void {
  router.push({ pathname: '/pools/[poolId]/entries/[entryId]', params: { poolId, entryId } });
}
