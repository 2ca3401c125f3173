import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { setCachedPickSet } from '@/services/picks/pickSetQuery';
import { invalidatePool } from '@/services/query/queryKeys';
import type { CopyTarget } from '@/utils/picks/quickPicks';

export function useCopyPicks(sourceEntryId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    isErrorShownInline: true,
    mutationFn: ({ entryId, week }: CopyTarget) =>
      api.post('/entries/{entryId}/weeks/{week}/picks/copy', {
        path: { entryId, week },
        body: { sourceEntryId },
      }),
    onSuccess: ({ pickSet }, target) => {
      setCachedPickSet(queryClient, target, pickSet);
      void invalidatePool(queryClient, target.poolId);
    },
  });
}
