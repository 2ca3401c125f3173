import { useLocalSearchParams, useRouter } from 'expo-router';

import { PoolHeader } from '@/components/pool/PoolHeader';
import { PoolHome } from '@/components/pool/PoolHome';
import { PoolHomeSkeleton } from '@/components/pool/PoolHomeSkeleton';
import { PoolNotFoundState } from '@/components/pool/PoolNotFoundState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePool } from '@/hooks/pools/usePool';
import { hasErrorCode } from '@/services/api/errors';

export default function PoolRoute() {
  const router = useRouter();
  const { poolId } = useLocalSearchParams<{ poolId: string }>();
  const poolQuery = usePool(poolId);
  const plainHeader = <ScreenHeader onBack={router.back} />;

  if (hasErrorCode(poolQuery.error, 'pool_not_found')) {
    return (
      <Screen header={plainHeader}>
        <PoolNotFoundState />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={poolQuery.data ? <PoolHeader pool={poolQuery.data} /> : plainHeader}
    >
      <QueryView query={poolQuery} skeleton={<PoolHomeSkeleton />}>
        {(pool) => <PoolHome pool={pool} />}
      </QueryView>
    </Screen>
  );
}
