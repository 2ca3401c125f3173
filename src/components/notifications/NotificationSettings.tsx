import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { Schema } from '@/services/api/types';

import { NotificationToggle } from './NotificationToggle';

export function NotificationSettings({ user }: { user: Schema<'UserPublic'> }) {
  return (
    <>
      <View>
        <SectionHeading title="Pick reminders" />
        <NotificationToggle
          user={user}
          field="isEarlyReminderEnabled"
          icon="time-outline"
          title="24 hours before lock"
          subtitle="Or your pool’s early reminder time"
        />
        <NotificationToggle
          user={user}
          field="isFinalReminderEnabled"
          icon="alarm-outline"
          title="1 hour before lock"
          subtitle="Or your pool’s final reminder time"
        />
      </View>
      <View>
        <SectionHeading title="Pool updates" />
        <NotificationToggle
          user={user}
          field="isResultsPushEnabled"
          icon="trophy-outline"
          title="Results posted"
          subtitle="When a week or a Box quarter ends"
        />
        <NotificationToggle
          user={user}
          field="isMessagePushEnabled"
          icon="megaphone-outline"
          title="Pool messages"
          subtitle="When a commissioner writes to the pool"
        />
      </View>
      <AppText variant="caption" color="textSecondary">
        Reminders come only when you have picks due. Whatever you turn off still appears in the
        Notifications tab.
      </AppText>
    </>
  );
}
