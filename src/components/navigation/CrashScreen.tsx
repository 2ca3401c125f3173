import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { UiProviders } from '@/components/ui/UiProviders';
import { useServices } from '@/contexts/ServicesContext';

/** Replaces the root layout after a render error, so it mounts its own providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  function restartAtMyPools() {
    router.replace('/');
    void retry();
  }

  return (
    <UiProviders>
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="This screen hit a problem. Your picks are safe."
        >
          <Button label="Back to My Pools" onPress={restartAtMyPools} />
        </EmptyState>
      </Screen>
    </UiProviders>
  );
}
