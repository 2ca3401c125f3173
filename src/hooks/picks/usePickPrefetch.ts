import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/contexts/ApiContext';
import { buildPoolGamesQuery } from '@/hooks/pools/usePoolGames';
import type { Pool } from '@/services/api/models';
import type { Api } from '@/services/api/types';
import { buildPickSetQuery } from '@/services/picks/pickSetQuery';
import { buildRostersQuery } from '@/services/picks/rostersQuery';

const MAX_PREFETCH_AGE_MS = 6 * 60 * 60 * 1000;

function prefetchWeek(api: Api, queryClient: QueryClient, pool: Pool, week: number): void {
  // Not `staleTime`: each live update invalidates the pool, and would repeat these requests.
  function isExpired({ queryKey }: { queryKey: QueryKey }): boolean {
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    return Date.now() - updatedAt > MAX_PREFETCH_AGE_MS;
  }

  const gamesQuery = buildPoolGamesQuery(api, pool.id, week);
  if (isExpired(gamesQuery)) void queryClient.prefetchQuery(gamesQuery);

  for (const entry of pool.myEntries) {
    const pickSetQuery = buildPickSetQuery(api, { poolId: pool.id, entryId: entry.id, week });
    if (isExpired(pickSetQuery)) void queryClient.prefetchQuery(pickSetQuery);
  }

  const rostersQuery = buildRostersQuery(api, pool.id);
  if (pool.format === 'tdcalls' && isExpired(rostersQuery)) {
    void queryClient.prefetchQuery(rostersQuery);
  }
}

/** Caches what the Picks tab needs for each pool with picks due, so that picking works offline. */
export function usePickPrefetch(pools: Pool[]): void {
  const api = useApi();
  const queryClient = useQueryClient();

  useEffect(() => {
    for (const pool of pools) {
      if (pool.dueWeek !== null) prefetchWeek(api, queryClient, pool, pool.dueWeek);
    }
  }, [api, queryClient, pools]);
}
