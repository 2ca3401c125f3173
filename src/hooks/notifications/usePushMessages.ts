import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { pushDataSchema } from '@/schemas/notifications';
import { queryKeys } from '@/services/query/queryKeys';
import { getNotificationHref } from '@/utils/notificationHref';

import { useMarkRead } from './useNotifications';

/** Lists a push that arrives in the foreground, and opens the subject of a tapped one. */
export function usePushMessages(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMarkRead();

  useEffect(
    () =>
      pushGateway.onReceive(
        () => void queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
      ),
    [pushGateway, queryClient],
  );

  useEffect(
    () =>
      pushGateway.onOpen((message) => {
        const { data } = pushDataSchema.safeParse(message.data);
        if (data?.notificationId) markRead(data.notificationId);
        router.push(data ? getNotificationHref(data) : '/notifications');
      }),
    [pushGateway, markRead],
  );
}
