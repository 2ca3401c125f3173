import { router } from 'expo-router';
import { useMemo } from 'react';

import { GridTab } from '@/components/box/GridTab';
import { PicksSkeleton } from '@/components/picks/PicksSkeleton';
import { PicksTab } from '@/components/picks/PicksTab';
import { NoGamesState } from '@/components/pool/NoGamesState';
import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { WeekSelector } from '@/components/ui/WeekSelector';
import { usePoolSelection } from '@/hooks/pools/usePoolSelection';
import { useEntryBreakdown } from '@/hooks/standings/useEntryBreakdown';
import type { Standing } from '@/hooks/standings/useStandings';
import type { Pool } from '@/services/api/models';

import { ProxyBanner } from './ProxyBanner';
import { getProxyActionLabel } from './proxyNavigation';
import { AdminScreen } from '../AdminScreen';

/** The Picks tab or the Grid of an entry that is not the commissioner's. */
export function ProxyScreen({ pool, entryId }: { pool: Pool; entryId: string }) {
  const breakdownQuery = useEntryBreakdown(pool.id, entryId);
  return (
    <AdminScreen title={getProxyActionLabel(pool)} subtitle={pool.name} isScrollable={false}>
      {pool.allowsProxyPicks ? (
        <QueryView query={breakdownQuery} skeleton={<PicksSkeleton />}>
          {({ standing }) => (
            <>
              <ProxyBanner pool={pool} entryName={standing.entryName} />
              <ProxyContent pool={pool} standing={standing} />
            </>
          )}
        </QueryView>
      ) : (
        <EmptyState
          icon="people-outline"
          title="Everyone picks for themselves"
          message="This pool doesn’t let the commissioner pick for others."
        >
          <Button label="Go back" variant="outlined" onPress={router.back} />
        </EmptyState>
      )}
    </AdminScreen>
  );
}

function ProxyContent({ pool, standing }: { pool: Pool; standing: Standing }) {
  const { week, selectWeek } = usePoolSelection(pool);
  const entry = useMemo(
    () => ({ ...standing, id: standing.entryId, name: standing.entryName, revivedWeek: null }),
    [standing],
  );

  if (week === null) return <NoGamesState pool={pool} />;
  if (pool.format === 'box') return <GridTab pool={pool} entry={entry} isProxy />;
  return (
    <>
      <WeekSelector weeks={pool.weeks} selectedWeek={week} onSelect={selectWeek} />
      <PicksTab pool={pool} entry={entry} week={week} />
    </>
  );
}
