import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { buildRostersQuery } from '@/services/picks/rostersQuery';

export function useRosters(poolId: string) {
  return useQuery(buildRostersQuery(useApi(), poolId));
}
