import { useRouter } from 'expo-router';

import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { useRosters } from '@/hooks/picks/useRosters';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';

import { PlayerList } from './PlayerList';
import type { FormatPicksProps } from '../types';

export function TouchdownCallsPicks({ canAddPlayers }: FormatPicksProps) {
  const { poolId } = usePickEditor().target;
  return (
    <QueryView query={useRosters(poolId)} skeleton={<ListSkeleton />}>
      {(rosters) =>
        rosters.some(({ players }) => players.length > 0) ? (
          <PlayerList rosters={rosters} />
        ) : (
          <NoPlayersState poolId={poolId} canAddPlayers={canAddPlayers} />
        )
      }
    </QueryView>
  );
}

function NoPlayersState({ poolId, canAddPlayers }: { poolId: string; canAddPlayers: boolean }) {
  const router = useRouter();
  const refreshPool = useRefreshPool(poolId);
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
          onPress={() => router.push(`/pools/${poolId}/admin/players`)}
        />
      ) : (
        <Button label="Check again" variant="outlined" onPress={refreshPool} />
      )}
    </EmptyState>
  );
}
