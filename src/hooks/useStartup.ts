import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { fontAssets } from '@/constants/fontAssets';
import { useServices } from '@/contexts/ServicesContext';
import { restoreSession, selectUserId, useSessionStore } from '@/store/sessionStore';

/** Loads the fonts and the stored session, with no network. Returns true once both are done. */
export function useStartup(): boolean {
  const { tokenStorage, crashReporter } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSessionStore((session) => session.isRestored);
  const userId = useSessionStore(selectUserId);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    restoreSession(tokenStorage).catch(crashReporter.reportError);
  }, [tokenStorage, crashReporter]);

  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
