import { useRouter } from 'expo-router';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { useListBottomPadding } from '@/hooks/useListBottomPadding';

export function NoPoolsState({ onRefresh }: { onRefresh: () => Promise<unknown> }) {
  const router = useRouter();
  const paddingBottom = useListBottomPadding({ hasTabBar: true });

  return (
    <ScrollView
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      <EmptyState
        icon="trophy-outline"
        title="No pools yet"
        message="Start one for your group in under a minute, or join with the code you were sent."
      >
        <Button label="Create pool" icon="add" onPress={() => router.navigate('/create')} />
        <Button
          label="Join with code"
          icon="enter-outline"
          variant="outlined"
          onPress={() => router.navigate('/join')}
        />
      </EmptyState>
    </ScrollView>
  );
}
