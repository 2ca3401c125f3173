import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';

import { UserLoadingScreen } from '@/components/auth/UserLoadingScreen';
import { useTheme } from '@/contexts/ThemeContext';
import { selectStatus, useSessionStore } from '@/store/sessionStore';

export function RootStack() {
  const status = useSessionStore(selectStatus);
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  if (status === 'needsUser') return <UserLoadingScreen />;

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={status === 'signedOut'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'needsProfile'}>
          <Stack.Screen name="profile-setup" />
        </Stack.Protected>
        {/* Guarded by its own layout: Stack.Protected would discard a link opened while signed out. */}
        <Stack.Screen name="(app)" />
      </Stack>
    </ThemeProvider>
  );
}
