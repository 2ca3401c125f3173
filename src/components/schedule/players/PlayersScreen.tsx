import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdminScreen } from '@/components/admin/AdminScreen';
import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { usePrivateSchedule } from '@/hooks/schedule/useScheduleGames';
import { useSchedulePlayers, type SchedulePlayer } from '@/hooks/schedule/useSchedulePlayers';

import { PlayerList } from './PlayerList';
import { PlayerSheet } from './PlayerSheet';

export function PlayersScreen({ poolId }: { poolId: string }) {
  const router = useRouter();
  const [search, setSearch] = useState('');
  const [editedPlayer, setEditedPlayer] = useState<SchedulePlayer | 'new'>();
  const [lastTeamName, setLastTeamName] = useState('');
  const playersQuery = useSchedulePlayers(poolId, search);
  const teams = usePrivateSchedule(poolId).data?.teams ?? [];

  const isRosterEmpty = playersQuery.data?.totalCount === 0 && !playersQuery.data.search;
  const openImport = () => router.push(`/pools/${poolId}/admin/import?kind=players`);
  const addButton = <Button label="Add player" icon="add" onPress={() => setEditedPlayer('new')} />;

  function showSavedPlayer(player: SchedulePlayer) {
    // A search could hide the new player.
    if (editedPlayer === 'new') setSearch('');
    setEditedPlayer(undefined);
    setLastTeamName(player.team.name);
  }

  return (
    <AdminScreen
      isScrollable={false}
      title="Players"
      actions={[{ icon: 'cloud-upload-outline', label: 'Import players', onPress: openImport }]}
      footer={playersQuery.data && !isRosterEmpty && addButton}
    >
      {!isRosterEmpty && (
        <View style={styles.gutter}>
          <SearchField
            label="Search name, team or position"
            value={search}
            onChangeText={setSearch}
          />
        </View>
      )}
      <QueryView
        query={playersQuery}
        skeleton={
          <View style={styles.gutter}>
            <ListSkeleton rowCount={8} label="Loading players" />
          </View>
        }
      >
        {() =>
          isRosterEmpty ? (
            <EmptyState
              icon="shirt-outline"
              title="No players yet"
              message="Add the players that your group can call to score a touchdown."
            >
              {addButton}
              <Button label="Import a file" variant="outlined" onPress={openImport} />
            </EmptyState>
          ) : (
            <PlayerList query={playersQuery} onEdit={setEditedPlayer} />
          )
        }
      </QueryView>
      {editedPlayer && (
        <PlayerSheet
          poolId={poolId}
          player={editedPlayer === 'new' ? undefined : editedPlayer}
          teams={teams}
          defaultTeamName={lastTeamName}
          onSaved={showSavedPlayer}
          onClose={() => setEditedPlayer(undefined)}
        />
      )}
    </AdminScreen>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
