import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { useApiMutation, type MutationFeedback } from '@/hooks/useApiMutation';
import type { RequestOptions } from '@/services/api/types';
import { queryKeys } from '@/services/query/queryKeys';
import { selectUserId, setSessionUser, useSessionStore } from '@/store/sessionStore';

export function useUpdateUser(feedback?: MutationFeedback) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    ...feedback,
    mutationFn: (body: RequestOptions<'patch', '/me'>['body']) => api.patch('/me', { body }),
    onSuccess: async (user) => {
      const isStillSignedIn = selectUserId(useSessionStore.getState()) === user.id;
      if (!isStillSignedIn) return;
      queryClient.setQueryData(queryKeys.me, user);
      await setSessionUser(user);
      // The display name appears inside every pool.
      void queryClient.invalidateQueries({ queryKey: queryKeys.everyPool });
    },
  });
}
