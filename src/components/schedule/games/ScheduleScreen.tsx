import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AdminScreen } from '@/components/admin/AdminScreen';
import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { WeekSelector } from '@/components/ui/WeekSelector';
import { spacing } from '@/constants/theme';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import { usePrivateSchedule, type ScheduleGame } from '@/hooks/schedule/useScheduleGames';
import { useListBottomPadding } from '@/hooks/useListBottomPadding';
import { invalidatePool } from '@/services/query/queryKeys';

import { GameSheet } from './GameSheet';
import { ScheduleSkeleton } from './ScheduleSkeleton';
import { WeekGames } from './WeekGames';

export function ScheduleScreen() {
  const pool = useAdminPool();
  const router = useRouter();
  const queryClient = useQueryClient();
  const paddingBottom = useListBottomPadding();
  const scheduleQuery = usePrivateSchedule(pool.id);
  const [chosenWeek, setChosenWeek] = useState<number>();
  const [editedGame, setEditedGame] = useState<ScheduleGame | 'new'>();
  const [lastSavedGame, setLastSavedGame] = useState<ScheduleGame>();

  const { weeks = [], teams = [], currentWeek, canAddGames } = scheduleQuery.data ?? {};
  const week = [chosenWeek, currentWeek, weeks[0]?.week].find((number) =>
    weeks.some((option) => option.week === number),
  );
  const openImport = () => router.push(`/pools/${pool.id}/admin/import`);
  const addButton = <Button label="Add game" icon="add" onPress={() => setEditedGame('new')} />;

  function showSavedGame(game: ScheduleGame) {
    setEditedGame(undefined);
    setLastSavedGame(game);
    setChosenWeek(game.week);
  }

  return (
    <AdminScreen
      isScrollable={false}
      title="Schedule"
      subtitle={pool.name}
      actions={[{ icon: 'cloud-upload-outline', label: 'Import games', onPress: openImport }]}
      footer={canAddGames && weeks.length > 0 && addButton}
    >
      <QueryView query={scheduleQuery} skeleton={<ScheduleSkeleton hasWeeks />}>
        {() =>
          typeof week === 'number' ? (
            <>
              <WeekSelector weeks={weeks} selectedWeek={week} onSelect={setChosenWeek} />
              <ScrollView
                refreshControl={
                  <PullToRefresh onRefresh={() => invalidatePool(queryClient, pool.id)} />
                }
                contentContainerStyle={[styles.games, { paddingBottom }]}
              >
                <WeekGames poolId={pool.id} week={week} onEdit={setEditedGame} />
              </ScrollView>
            </>
          ) : (
            <EmptyState
              icon="calendar-outline"
              title="No games yet"
              message="Add them one at a time, or import the whole season from a spreadsheet."
            >
              {addButton}
              <Button label="Import a file" variant="outlined" onPress={openImport} />
            </EmptyState>
          )
        }
      </QueryView>
      {editedGame && (
        <GameSheet
          poolId={pool.id}
          game={editedGame === 'new' ? undefined : editedGame}
          teams={teams}
          defaultWeek={week ?? 1}
          defaultKickoff={lastSavedGame?.week === week ? lastSavedGame?.kickoff : undefined}
          onSaved={showSavedGame}
          onClose={() => setEditedGame(undefined)}
        />
      )}
    </AdminScreen>
  );
}

const styles = StyleSheet.create({ games: { flexGrow: 1, gap: spacing.sm } });
