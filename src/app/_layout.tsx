import * as SplashScreen from 'expo-splash-screen';

import { RootStack } from '@/components/navigation/RootStack';
import { UiProviders } from '@/components/ui/UiProviders';
import { ApiProvider } from '@/contexts/ApiContext';
import { QueryProvider } from '@/contexts/QueryProvider';
import { useSessionRevocation } from '@/hooks/auth/useSessionRevocation';
import { useStartup } from '@/hooks/useStartup';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const isReady = useStartup();
  useSessionRevocation();
  if (!isReady) return null;

  return (
    <ApiProvider>
      <QueryProvider>
        <UiProviders>
          <RootStack />
        </UiProviders>
      </QueryProvider>
    </ApiProvider>
  );
}
