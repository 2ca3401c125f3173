import { router } from 'expo-router';

import { NotificationSettings } from '@/components/notifications/NotificationSettings';
import { PushDeniedBanner } from '@/components/notifications/PushDeniedBanner';
import { QueryView } from '@/components/QueryView';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useUserQuery } from '@/hooks/auth/useUserQuery';

export default function NotificationSettingsRoute() {
  const userQuery = useUserQuery();

  return (
    <Screen
      header={<ScreenHeader title="Notification settings" onBack={router.back} />}
      onRefresh={userQuery.refetch}
    >
      <PushDeniedBanner />
      <QueryView query={userQuery} skeleton={<ListSkeleton rowCount={4} />}>
        {(user) => <NotificationSettings user={user} />}
      </QueryView>
    </Screen>
  );
}
