import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { queryKeys } from '@/services/query/queryKeys';

export function useWeeklyWinners(poolId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.pool(poolId, 'weeklyWinners'),
    queryFn: ({ signal }) =>
      api.get('/pools/{poolId}/weekly-winners', { path: { poolId }, signal }),
    meta: { isPersisted: true },
  });
}

/** The server refuses a week that `useWeeklyWinners` does not list. */
export function useWeekRecap(poolId: string, week: number) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.pool(poolId, 'recap', week),
    queryFn: ({ signal }) =>
      api.get('/pools/{poolId}/weeks/{week}/recap', { path: { poolId, week }, signal }),
    meta: { isPersisted: true },
  });
}
