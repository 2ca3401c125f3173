import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute() {
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title="This link doesn’t work"
        message="It may be mistyped or out of date. Ask whoever sent it for a new one."
      >
        <Button label="Go to My Pools" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
