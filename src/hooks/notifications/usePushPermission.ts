import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { queryKeys } from '@/services/query/queryKeys';
import type { PushPermission } from '@/services/services';

/** Read again on each return to the foreground, such as from the system settings. */
export function usePushPermission(): PushPermission | undefined {
  const { pushGateway } = useServices();
  return useQuery({
    queryKey: queryKeys.pushPermission,
    queryFn: () => pushGateway.getPermission(),
    networkMode: 'always',
  }).data;
}
