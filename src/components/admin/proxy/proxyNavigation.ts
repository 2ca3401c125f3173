import { router } from 'expo-router';

import type { Pool } from '@/services/api/models';

export function getProxyActionLabel({ format }: Pool): string {
  return format === 'box' ? 'Claim squares' : 'Enter picks';
}

/** Returns to the pool's Picks tab, on `entryId` or else the user's default entry. */
export function openOwnPicks(poolId: string, entryId?: string): void {
  router.dismissTo({ pathname: '/pools/[poolId]', params: { poolId, tab: 'picks', entryId } });
}

/** Opens the picks or the grid of any entry of `pool`, for its commissioner. */
export function openEntryPicks({ id: poolId, myEntries }: Pool, entryId: string): void {
  if (myEntries.some(({ id }) => id === entryId)) openOwnPicks(poolId, entryId);
  else router.push(`/pools/${poolId}/admin/entries/${entryId}`);
}
