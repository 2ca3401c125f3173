import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useToast } from '@/components/ui/Toast';
import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { Pool } from '@/services/api/models';
import type { Schema } from '@/services/api/types';
import { queryKeys } from '@/services/query/queryKeys';
import { pluralize } from '@/utils/formatText';

export function useSendReminder(poolId: string) {
  const api = useApi();
  const toast = useToast();
  return useApiMutation({
    poolId,
    mutationFn: () => api.post('/pools/{poolId}/reminders', { path: { poolId } }),
    onSuccess: ({ remindedCount }) =>
      toast.showSuccess(
        remindedCount > 0
          ? `Reminded ${pluralize(remindedCount, 'member')}`
          : 'Nobody has picks due any more',
      ),
  });
}

export function useSetJoining(poolId: string) {
  const api = useApi();
  return useApiMutation({
    poolId,
    mutationFn: (isJoiningOpen: boolean) =>
      api.put('/pools/{poolId}/joining', { path: { poolId }, body: { isJoiningOpen } }),
  });
}

export function useReplaceInviteCode(poolId: string) {
  const api = useApi();
  return useApiMutation({
    poolId,
    successMessage: 'Invite code replaced',
    isErrorShownInline: true,
    mutationFn: () => api.post('/pools/{poolId}/invite-code', { path: { poolId } }),
  });
}

export function useUpdatePool(poolId: string) {
  const api = useApi();
  return useApiMutation({
    poolId,
    successMessage: 'Settings saved',
    isErrorShownInline: true,
    mutationFn: (body: Schema<'PoolUpdate'>) =>
      api.patch('/pools/{poolId}', { path: { poolId }, body }),
  });
}

export function useDeletePool(pool: Pool) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    successMessage: `${pool.name} was deleted`,
    isErrorShownInline: true,
    mutationFn: () => api.delete('/pools/{poolId}', { path: { poolId: pool.id } }),
    onSuccess: () => {
      router.dismissTo('/');
      queryClient.removeQueries({ queryKey: queryKeys.pool(pool.id) });
    },
  });
}
