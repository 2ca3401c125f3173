import { selectionAsync } from 'expo-haptics';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { spacing } from '@/constants/theme';
import { useBox, useClaimSquare, type SquarePosition } from '@/hooks/box/useBox';
import { useLockRefetch } from '@/hooks/pools/useLockRefetch';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import { useListBottomPadding } from '@/hooks/useListBottomPadding';
import type { MyEntry, Pool } from '@/services/api/models';

import { Board } from './Board';
import { GridActions } from './GridActions';
import { GridSkeleton } from './GridSkeleton';
import { GridStatus } from './GridStatus';
import { QuarterWinners } from './QuarterWinners';
import { Scoreboard } from './Scoreboard';

type GridTabProps = {
  pool: Pool;
  entry: Pick<MyEntry, 'id' | 'name'> | undefined;
  /** Whether the commissioner is claiming for someone else's `entry`. */
  isProxy?: boolean;
};

export function GridTab({ pool, entry, isProxy = false }: GridTabProps) {
  const boxQuery = useBox(pool.id);
  const { claimSquare, pendingClaims } = useClaimSquare(pool.id);
  const refreshPool = useRefreshPool(pool.id);
  const paddingBottom = useListBottomPadding();
  const proxyEntry = isProxy ? entry : undefined;
  useLockRefetch(pool.id, boxQuery.data && [boxQuery.data.game]);

  function claimForEntry(position: SquarePosition, entryId: string) {
    void selectionAsync();
    claimSquare({ ...position, entryId });
  }

  return (
    <ScrollView
      refreshControl={<PullToRefresh onRefresh={refreshPool} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <QueryView query={boxQuery} skeleton={<GridSkeleton />}>
        {(box) => (
          <>
            <Scoreboard game={box.game} />
            <Board
              pool={pool}
              box={box}
              proxyEntryId={proxyEntry?.id}
              pendingClaims={pendingClaims}
              onClaim={entry && ((position) => claimForEntry(position, entry.id))}
            />
            {box.rowDigits && <QuarterWinners box={box} proxyEntryName={proxyEntry?.name} />}
            <GridStatus
              pool={pool}
              box={box}
              hasEntry={entry !== undefined}
              proxyEntry={proxyEntry}
            />
            {pool.isCommissioner && !isProxy && <GridActions poolId={pool.id} box={box} />}
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
