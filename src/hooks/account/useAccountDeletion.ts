import { useMutation, useQuery } from '@tanstack/react-query';

import { useToast } from '@/components/ui/Toast';
import { useApi } from '@/contexts/ApiContext';
import { useServices } from '@/contexts/ServicesContext';
import { queryKeys } from '@/services/query/queryKeys';
import { endSession } from '@/store/sessionStore';

export function useDeletionPreview() {
  const api = useApi();
  return useQuery({
    // Under My Pools' key, so that reassigning a pool refreshes it.
    queryKey: [...queryKeys.pools, 'deletionPreview'],
    queryFn: ({ signal }) => api.get('/me/deletion-preview', { signal }),
    gcTime: 0,
  });
}

export function useDeleteAccount() {
  const api = useApi();
  const { tokenStorage } = useServices();
  const toast = useToast();
  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: async () => {
      toast.showSuccess('Your account was deleted');
      await endSession(tokenStorage);
    },
  });
}
