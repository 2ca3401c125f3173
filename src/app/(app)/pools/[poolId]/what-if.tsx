import { router, useLocalSearchParams } from 'expo-router';

import { PicksSkeleton } from '@/components/picks/PicksSkeleton';
import { ScenarioView } from '@/components/projections/ScenarioView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formats } from '@/constants/formats';
import { usePool } from '@/hooks/pools/usePool';
import { getWeekLabel } from '@/utils/weeks';

export default function ScenarioRoute() {
  const { poolId } = useLocalSearchParams<{ poolId: string }>();
  const poolQuery = usePool(poolId);
  const pool = poolQuery.data;
  const header = (
    <ScreenHeader
      title="What if"
      subtitle={pool?.currentWeek ? `${getWeekLabel(pool, pool.currentWeek)} standings` : undefined}
      backdropColor={pool && formats[pool.format].color}
      onBack={router.back}
    />
  );

  return (
    <Screen isScrollable={false} header={header}>
      <QueryView query={poolQuery} skeleton={<PicksSkeleton />}>
        {(loadedPool) => <ScenarioView pool={loadedPool} />}
      </QueryView>
    </Screen>
  );
}
