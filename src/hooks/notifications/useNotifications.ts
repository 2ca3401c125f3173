import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { queryKeys } from '@/services/query/queryKeys';

export function useNotifications() {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.notifications,
    fetchPage: (range, signal) => api.get('/notifications', { query: range, signal }),
    meta: { isPersisted: true },
  });
}

export function useUnreadCount(): number {
  return useNotifications().data?.pages[0]?.unreadCount ?? 0;
}

/** A failure shows no toast: the user has moved on, and the notification merely stays unread. */
export function useMarkRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (notificationId: string) =>
      api.post('/notifications/{notificationId}/read', { path: { notificationId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
  });
}

export function useMarkAllRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => api.post('/notifications/read'),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
  });
}
