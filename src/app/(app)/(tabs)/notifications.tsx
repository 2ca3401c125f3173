import { router } from 'expo-router';

import { NotificationList } from '@/components/notifications/NotificationList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader, type HeaderAction } from '@/components/ui/ScreenHeader';
import { useMarkAllRead, useUnreadCount } from '@/hooks/notifications/useNotifications';

export default function NotificationsRoute() {
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const actions: HeaderAction[] = [
    {
      icon: 'checkmark-done',
      label: 'Mark all as read',
      isDisabled: unreadCount === 0 || markAllRead.isPending,
      onPress: markAllRead.mutate,
    },
    {
      icon: 'settings-outline',
      label: 'Notification settings',
      onPress: () => router.push('/notification-settings'),
    },
  ];

  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Notifications" actions={actions} />}>
      <NotificationList />
    </Screen>
  );
}
