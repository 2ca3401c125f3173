import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';

export function useAddManagedEntry(poolId: string) {
  const api = useApi();
  return useApiMutation({
    poolId,
    successMessage: 'Entry added',
    isErrorShownInline: true,
    mutationFn: (name: string) =>
      api.post('/pools/{poolId}/managed-entries', { path: { poolId }, body: { name } }),
  });
}

export function useAssignEntry(poolId: string, entryId: string) {
  const api = useApi();
  return useApiMutation({
    poolId,
    successMessage: 'Entry handed over',
    isErrorShownInline: true,
    mutationFn: (userId: string) =>
      api.put('/entries/{entryId}/owner', { path: { entryId }, body: { userId } }),
  });
}
