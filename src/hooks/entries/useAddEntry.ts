import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';

export function useAddEntry(poolId: string) {
  const api = useApi();
  return useApiMutation({
    poolId,
    successMessage: 'Entry added',
    isErrorShownInline: true,
    mutationFn: (name: string) =>
      api.post('/pools/{poolId}/entries', { path: { poolId }, body: { name } }),
  });
}
