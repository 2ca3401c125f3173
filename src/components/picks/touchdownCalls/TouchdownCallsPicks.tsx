import { useRouter } from 'expo-router';

import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { useRosters } from '@/hooks/picks/useRosters';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import type { Pool } from '@/services/api/models';

import { PlayerList } from './PlayerList';
import type { FormatPicksProps } from '../types';

export function TouchdownCallsPicks({ pool }: FormatPicksProps) {
  return (
    <QueryView query={useRosters(pool.id)} skeleton={<ListSkeleton />}>
      {(rosters) =>
        rosters.some(({ players }) => players.length > 0) ? (
          <PlayerList rosters={rosters} />
        ) : (
          <NoPlayersState pool={pool} />
        )
      }
    </QueryView>
  );
}

function NoPlayersState({ pool }: { pool: Pool }) {
  const router = useRouter();
  const refreshPool = useRefreshPool(pool.id);
  const canAddPlayers = pool.isCommissioner && pool.leagueId === null;
  return (
    <EmptyState
      icon="people-outline"
      title="No players yet"
      message={
        canAddPlayers
          ? 'Add each team’s players, and your group can start calling touchdowns.'
          : 'You can call touchdowns once the rosters are added.'
      }
    >
      {canAddPlayers ? (
        <Button
          label="Add players"
          icon="add"
          onPress={() => router.push(`/pools/${pool.id}/admin/players`)}
        />
      ) : (
        <Button label="Check again" variant="outlined" onPress={refreshPool} />
      )}
    </EmptyState>
  );
}
