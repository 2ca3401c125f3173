import dayjs from 'dayjs';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { PagedList } from '@/components/PagedList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { useNotifications } from '@/hooks/notifications/useNotifications';
import { useServerNow } from '@/hooks/useServerNow';
import { formatDayHeading } from '@/utils/formatTime';

import { NoticeListSkeleton } from './NoticeListSkeleton';
import { NotificationRow } from './NotificationRow';

export function NotificationList() {
  const notifications = useNotifications();
  const now = useServerNow(60_000);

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
          {!(previous && dayjs(previous.createdAt).isSame(notification.createdAt, 'day')) && (
            <AppText role="heading" variant="overline" color="textSecondary" style={styles.day}>
              {formatDayHeading(notification.createdAt, now)}
            </AppText>
          )}
          <NotificationRow notification={notification} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ day: { paddingTop: spacing.xs, paddingBottom: spacing.sm } });
