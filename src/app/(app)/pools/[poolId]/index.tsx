import { useLocalSearchParams, useRouter } from 'expo-router';

import { PoolHome } from '@/components/pool/PoolHome';
import { QueryView } from '@/components/QueryView';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formats } from '@/constants/formats';
import { usePool } from '@/hooks/pools/usePool';

export default function PoolRoute() {
  const router = useRouter();
  const { poolId } = useLocalSearchParams<{ poolId: string }>();
  const poolQuery = usePool(poolId);
  const format = poolQuery.data && formats[poolQuery.data.format];

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={poolQuery.data?.name}
          subtitle={format?.label}
          backdropColor={format?.color}
          onBack={router.back}
        />
      }
    >
      <QueryView query={poolQuery} skeleton={<ListSkeleton />}>
        {(pool) => <PoolHome pool={pool} />}
      </QueryView>
    </Screen>
  );
}
