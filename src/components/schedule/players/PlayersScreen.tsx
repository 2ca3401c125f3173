import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdminScreen } from '@/components/admin/AdminScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import { useSearchText } from '@/hooks/admin/useSearch';
import { usePrivateSchedule } from '@/hooks/schedule/usePrivateSchedule';
import { useSchedulePlayers, type SchedulePlayer } from '@/hooks/schedule/useSchedulePlayers';

import { PlayerList } from './PlayerList';
import { PlayerSheet } from './PlayerSheet';

export function PlayersScreen() {
  const pool = useAdminPool();
  const router = useRouter();
  const { searchText, setSearchText, search } = useSearchText();
  const [editedPlayer, setEditedPlayer] = useState<SchedulePlayer | 'new'>();
  const [lastTeamName, setLastTeamName] = useState('');
  const playersQuery = useSchedulePlayers(pool.id, search);
  const teams = usePrivateSchedule(pool.id).data?.teams ?? [];

  const firstPage = playersQuery.data?.pages[0];
  const isRosterEmpty = firstPage?.totalCount === 0 && !firstPage.search;
  const openImport = () => router.push(`/pools/${pool.id}/admin/import?kind=players`);
  const addButton = <Button label="Add player" icon="add" onPress={() => setEditedPlayer('new')} />;

  function showSavedPlayer(player: SchedulePlayer) {
    // A search could hide the new player.
    if (editedPlayer === 'new') setSearchText('');
    setEditedPlayer(undefined);
    setLastTeamName(player.team.name);
  }

  return (
    <AdminScreen
      isScrollable={false}
      title="Players"
      subtitle={pool.name}
      actions={[{ icon: 'cloud-upload-outline', label: 'Import players', onPress: openImport }]}
      footer={playersQuery.data && !isRosterEmpty && addButton}
    >
      {!isRosterEmpty && (
        <View style={styles.gutter}>
          <SearchField
            label="Search name, team or position"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <PlayerList
        query={playersQuery}
        onEdit={setEditedPlayer}
        emptyState={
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
            <EmptyState
              icon="search-outline"
              title="No player matches"
              message="Check the spelling, or add the player."
            />
          )
        }
      />
      {editedPlayer && (
        <PlayerSheet
          poolId={pool.id}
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
