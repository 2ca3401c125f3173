import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { PoolNotFoundState } from '@/components/pool/PoolNotFoundState';
import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { AdminPoolContext } from '@/contexts/AdminPoolContext';
import { usePool } from '@/hooks/pools/usePool';
import { hasErrorCode } from '@/services/api/errors';

/** Renders `children` for the pool's commissioner, and every other state of the pool itself. */
export function AdminGuard({ poolId, children }: PropsWithChildren<{ poolId: string }>) {
  const poolQuery = usePool(poolId);
  const isPoolGone = hasErrorCode(poolQuery.error, 'pool_not_found');
  const header = <ScreenHeader title="Admin" onBack={router.back} />;

  if (isPoolGone) {
    return (
      <Screen header={header}>
        <PoolNotFoundState />
      </Screen>
    );
  }
  if (poolQuery.data?.isCommissioner) {
    return <AdminPoolContext value={poolQuery.data}>{children}</AdminPoolContext>;
  }
  return (
    <Screen header={header}>
      <QueryView query={poolQuery} skeleton={<ListSkeleton label="Loading Admin" />}>
        {(pool) => (
          <EmptyState
            icon="key-outline"
            title="Only for the commissioner"
            message={`${pool.commissionerName} runs ${pool.name}. Every change they make is in the Activity log.`}
          >
            <Button label="Open the pool" onPress={() => router.dismissTo(`/pools/${poolId}`)} />
            <Button
              label="Activity log"
              variant="outlined"
              onPress={() => router.replace(`/pools/${poolId}/activity`)}
            />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
