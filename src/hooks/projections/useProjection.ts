import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApi } from '@/contexts/ApiContext';
import { STANDINGS_PAGE_SIZE } from '@/hooks/standings/useStandings';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PageQueryOptions } from '@/hooks/usePagedRows';
import type { Schema } from '@/services/api/types';
import { queryKeys } from '@/services/query/queryKeys';

type ProjectionPage = Schema<'ProjectionPage'>;
export type ScenarioWinner = Schema<'ScenarioWinner'>;

/** The live scores, for the season or one week, or the chosen `winners` of one week. */
export type Assumption =
  { week: number | undefined; winners?: undefined } | { week: number; winners: ScenarioWinner[] };

const POLL_INTERVAL_MS = 15_000;

/** The first page of an unofficial table, and the query options of its other pages. */
export function useProjection(poolId: string, assumption: Assumption) {
  const api = useApi();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  function fetchPage(offset: number, signal: AbortSignal): Promise<ProjectionPage> {
    const { week, winners } = assumption;
    const query = { offset, limit: STANDINGS_PAGE_SIZE };
    if (winners) {
      const options = { path: { poolId, week }, query, body: { winners }, signal };
      return api.post('/pools/{poolId}/weeks/{week}/scenario', options);
    }
    const options = { path: { poolId }, query: { ...query, week }, signal };
    return api.get('/pools/{poolId}/projection', options);
  }

  function getPageOptions(offset: number): PageQueryOptions<ProjectionPage> {
    return {
      queryKey: queryKeys.pool(poolId, 'projection', assumption, offset),
      queryFn: ({ signal }) => fetchPage(offset, signal),
      refetchInterval: isFocused && POLL_INTERVAL_MS,
    };
  }

  const query = useQuery({
    ...getPageOptions(0),
    // Offline, the previous table would pass for the result of the new assumption.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
  return { query, getPageOptions };
}
