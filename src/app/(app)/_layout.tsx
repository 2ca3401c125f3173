import { Stack } from 'expo-router';

import { EdgeSwipes } from '@/components/navigation/EdgeSwipes';
import { SignedInGuard } from '@/components/navigation/SignedInGuard';
import { useUserQuery } from '@/hooks/auth/useUserQuery';
import { usePushMessages } from '@/hooks/notifications/usePushMessages';
import { usePushRegistration } from '@/hooks/notifications/usePushRegistration';
import { usePickSync } from '@/hooks/picks/usePickSync';
import { useRealtime } from '@/hooks/useRealtime';

// Puts My Pools under a screen that a link opens, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  return (
    <SignedInGuard>
      <SignedInStack />
    </SignedInGuard>
  );
}

/** Mounted for exactly as long as one user is signed in. */
function SignedInStack() {
  useUserQuery();
  useRealtime();
  usePickSync();
  usePushRegistration();
  usePushMessages();

  return (
    <EdgeSwipes>
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </EdgeSwipes>
  );
}
