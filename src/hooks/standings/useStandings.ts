import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useApi } from '@/contexts/ApiContext';
import type { PageQueryOptions } from '@/hooks/usePagedRows';
import type { Schema } from '@/services/api/types';
import { queryKeys } from '@/services/query/queryKeys';

export type Standing = Schema<'StandingPublic'>;
export type StandingsPage = Schema<'StandingsPage'>;

export const STANDINGS_PAGE_SIZE = 100;
const POLL_INTERVAL_MS = 5000;
/** A query fetched more recently than this was refetched by the same live update. */
const RECENT_FETCH_AGE_MS = 2000;

/** `week` is undefined for the season table. Polling stops while another screen covers this one. */
export function useStandingsPageOptions(poolId: string, week: number | undefined) {
  const api = useApi();
  const isFocused = useIsFocused();
  return (offset: number): PageQueryOptions<StandingsPage> => ({
    queryKey: queryKeys.pool(poolId, 'standings', { week, offset }),
    queryFn: ({ signal }) =>
      api.get('/pools/{poolId}/standings', {
        path: { poolId },
        query: { week, offset, limit: STANDINGS_PAGE_SIZE },
        signal,
      }),
    refetchInterval: isFocused && POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

/** The first page of a table, which also holds the member's own rows. */
export function useStandings(poolId: string, week: number | undefined) {
  const queryClient = useQueryClient();
  const query = useQuery(useStandingsPageOptions(poolId, week)(0));
  const { data, isFetchedAfterMount } = query;

  // Without a WebSocket, the poll is the only sign that the chart and the winners have changed.
  useEffect(() => {
    if (!data || !isFetchedAfterMount) return;
    void queryClient.refetchQueries(
      {
        queryKey: queryKeys.pool(poolId),
        type: 'active',
        predicate: ({ state }) => Date.now() - state.dataUpdatedAt > RECENT_FETCH_AGE_MS,
      },
      { cancelRefetch: false },
    );
  }, [data, isFetchedAfterMount, poolId, queryClient]);

  return query;
}

export function useScoredWeeks(poolId: string): number[] {
  const { data } = useQuery({
    ...useStandingsPageOptions(poolId, undefined)(0),
    refetchInterval: false,
  });
  return data?.scoredWeeks ?? [];
}
