import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';

export function useRenameEntry(poolId: string) {
  const api = useApi();
  return useApiMutation({
    poolId,
    successMessage: 'Entry renamed',
    isErrorShownInline: true,
    mutationFn: ({ entryId, name }: { entryId: string; name: string }) =>
      api.patch('/entries/{entryId}', { path: { entryId }, body: { name } }),
  });
}
