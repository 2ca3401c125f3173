import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { Schema } from '@/services/api/types';
import { queryKeys } from '@/services/query/queryKeys';

export type ScheduleTeam = Schema<'TeamPublic'>;

/** The schedule's teams and weeks, including weeks that the pool does not play. */
export function usePrivateSchedule(poolId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.pool(poolId, 'schedule'),
    queryFn: ({ signal }) => api.get('/pools/{poolId}/schedule', { path: { poolId }, signal }),
    meta: { isPersisted: true },
  });
}

export function useRenameTeam(poolId: string, abbreviation: string) {
  const api = useApi();
  return useApiMutation({
    poolId,
    successMessage: 'Team saved',
    isErrorShownInline: true,
    mutationFn: (body: Schema<'ScheduleTeamUpdate'>) =>
      api.put('/pools/{poolId}/teams/{abbreviation}', { path: { poolId, abbreviation }, body }),
  });
}
