import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function NotificationsRoute() {
  return (
    <Screen hasTabBar header={<ScreenHeader title="Notifications" />}>
      <EmptyState
        icon="notifications-outline"
        title="Nothing yet"
        message="Reminders, results and pool messages will appear here."
      />
    </Screen>
  );
}
