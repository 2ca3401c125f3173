import { useLocalSearchParams, useRouter } from 'expo-router';

import { QueryView } from '@/components/QueryView';
import { BreakdownSkeleton } from '@/components/standings/BreakdownSkeleton';
import { EntryBreakdown } from '@/components/standings/EntryBreakdown';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formats } from '@/constants/formats';
import { spacing } from '@/constants/theme';
import { usePool } from '@/hooks/pools/usePool';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import { useEntryBreakdown } from '@/hooks/standings/useEntryBreakdown';

export default function EntryBreakdownRoute() {
  const router = useRouter();
  const { poolId, entryId } = useLocalSearchParams<{ poolId: string; entryId: string }>();
  const poolQuery = usePool(poolId);
  const breakdownQuery = useEntryBreakdown(poolId, entryId);
  const refreshPool = useRefreshPool(poolId);

  return (
    <Screen
      onRefresh={refreshPool}
      contentStyle={{ paddingTop: spacing.md }}
      header={
        <ScreenHeader
          title={breakdownQuery.data?.standing.entryName ?? 'Entry'}
          subtitle={poolQuery.data?.name}
          backdropColor={poolQuery.data && formats[poolQuery.data.format].color}
          onBack={router.back}
        />
      }
    >
      <QueryView query={poolQuery} skeleton={<BreakdownSkeleton />}>
        {(pool) => (
          <QueryView query={breakdownQuery} skeleton={<BreakdownSkeleton />}>
            {(breakdown) => <EntryBreakdown pool={pool} breakdown={breakdown} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
