import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { queryKeys } from '@/services/query/queryKeys';

export function PoolNotFoundState() {
  const router = useRouter();
  const queryClient = useQueryClient();

  // My Pools may still show this pool's card.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: queryKeys.pools });
  }, [queryClient]);

  return (
    <EmptyState
      icon="exit-outline"
      title="This pool isn’t available"
      message="It was deleted, or you’re no longer a member. Its commissioner can tell you which."
    >
      <Button label="Go to My Pools" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
