import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { DisplayNameSheet } from '@/components/profile/DisplayNameSheet';
import { PrivacyRow } from '@/components/profile/PrivacyRow';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { SignOutRow } from '@/components/profile/SignOutRow';
import { ThemeSwitch } from '@/components/profile/ThemeSwitch';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useSessionStore } from '@/store/sessionStore';

export default function ProfileRoute() {
  const displayName = useSessionStore((session) => session.user?.displayName ?? '');
  const email = useSessionStore((session) => session.user?.email ?? '');
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Screen hasTabBar header={<ScreenHeader title="Profile" />}>
      <ProfileCard displayName={displayName} email={email} />
      <View>
        <SectionHeading title="Settings" />
        <ListRow
          icon="person-outline"
          title="Display name"
          subtitle="What other members call you"
          onPress={() => setIsEditingName(true)}
        />
        <ListRow
          icon="notifications-outline"
          title="Notification settings"
          subtitle="Reminders, results and messages"
          onPress={() => router.push('/notification-settings')}
        />
      </View>
      <SectionHeading title="Theme" />
      <ThemeSwitch />
      <View>
        <SectionHeading title="Account" />
        <PrivacyRow />
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          isDestructive
          onPress={() => router.push('/delete-account')}
        />
      </View>
      {isEditingName && (
        <DisplayNameSheet displayName={displayName} onClose={() => setIsEditingName(false)} />
      )}
    </Screen>
  );
}
