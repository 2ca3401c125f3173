import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useSessionStore } from '@/store/sessionStore';

export default function ProfileRoute() {
  const user = useSessionStore((session) => session.user);
  const signOut = useSignOut();

  return (
    <Screen hasTabBar header={<ScreenHeader title="Profile" />}>
      <AppText variant="title">{user?.displayName}</AppText>
      <Button label="Sign out" variant="outlined" onPress={signOut} />
    </Screen>
  );
}
