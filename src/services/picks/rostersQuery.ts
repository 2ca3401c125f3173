import { queryOptions } from '@tanstack/react-query';

import type { Roster } from '@/utils/picks/types';

import { MAX_PAGE_SIZE } from '../api/models';
import type { Api } from '../api/types';
import { queryKeys } from '../query/queryKeys';

async function fetchRosters(api: Api, poolId: string, signal: AbortSignal): Promise<Roster[]> {
  const rosters: Roster[] = [];
  for (;;) {
    const query = { limit: MAX_PAGE_SIZE, offset: rosters.length };
    const page = await api.get('/pools/{poolId}/rosters', { path: { poolId }, query, signal });
    rosters.push(...page.items);
    if (page.items.length === 0 || rosters.length >= page.totalCount) return rosters;
  }
}

/** Every team's players, so that the search needs no request and works offline. */
export function buildRostersQuery(api: Api, poolId: string) {
  return queryOptions({
    queryKey: queryKeys.pool(poolId, 'rosters'),
    queryFn: ({ signal }) => fetchRosters(api, poolId, signal),
    meta: { isPersisted: true },
  });
}
