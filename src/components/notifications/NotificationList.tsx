import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { LogDayHeading } from '@/components/LogDayHeading';
import { PagedList } from '@/components/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNotifications } from '@/hooks/notifications/useNotifications';
import { useServerNow } from '@/hooks/useServerNow';

import { NoticeListSkeleton } from './NoticeListSkeleton';
import { NotificationRow } from './NotificationRow';

export function NotificationList() {
  const notifications = useNotifications();
  const now = useServerNow(60_000);
  const { refetch } = notifications;

  // The tab stays mounted, and with pushes turned off nothing else announces a notification.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return (
    <PagedList
      hasTabBar
      query={notifications}
      skeleton={<NoticeListSkeleton label="Loading notifications" />}
      emptyState={
        <EmptyState
          icon="notifications-outline"
          title="Nothing yet"
          message="Reminders, results and pool messages will appear here."
        >
          <Button label="Go to My Pools" variant="outlined" onPress={() => router.navigate('/')} />
        </EmptyState>
      }
      renderItem={(notification, previous) => (
        <>
          <LogDayHeading
            time={notification.createdAt}
            previousTime={previous?.createdAt}
            now={now}
          />
          <NotificationRow notification={notification} />
        </>
      )}
    />
  );
}
