import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Wordmark } from '@/components/ui/Wordmark';

export default function MyPoolsRoute() {
  return (
    <Screen hasTabBar header={<ScreenHeader leading={<Wordmark />} />}>
      <EmptyState
        icon="trophy-outline"
        title="No pools yet"
        message="Your pools will appear here."
      />
    </Screen>
  );
}
