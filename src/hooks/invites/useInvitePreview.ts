import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { queryKeys } from '@/services/query/queryKeys';

export function useInvitePreview(code: string | null) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.invite(code),
    queryFn:
      code === null
        ? skipToken
        : ({ signal }) => api.post('/invites/preview', { body: { code }, signal }),
    gcTime: 0,
    // Offline, the user gets an error under the code rather than a silent wait.
    networkMode: 'always',
    // The server counts each unknown code against the user's hourly limit.
    refetchOnWindowFocus: false,
  });
}
