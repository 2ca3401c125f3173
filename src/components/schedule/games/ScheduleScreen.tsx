import { router } from 'expo-router';
import { useState } from 'react';

import { AdminScreen } from '@/components/admin/AdminScreen';
import { GameCards, GameCardsSkeleton } from '@/components/admin/GameCards';
import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { WeekSelector } from '@/components/ui/WeekSelector';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import { usePrivateSchedule } from '@/hooks/schedule/usePrivateSchedule';
import { useScheduleGames, type ScheduleGame } from '@/hooks/schedule/useScheduleGames';

import { ExcludedWeekBanner } from './ExcludedWeekBanner';
import { GameSheet } from './GameSheet';
import { ScheduleGameCard } from './ScheduleGameCard';

export function ScheduleScreen() {
  const pool = useAdminPool();
  const refreshPool = useRefreshPool(pool.id);
  const scheduleQuery = usePrivateSchedule(pool.id);
  const [chosenWeek, setChosenWeek] = useState<number>();
  const [editedGame, setEditedGame] = useState<ScheduleGame | 'new'>();

  const { weeks = [], teams = [], currentWeek, canAddGames } = scheduleQuery.data ?? {};
  const week =
    [chosenWeek, currentWeek, weeks[0]?.week].find((number) =>
      weeks.some((option) => option.week === number),
    ) ?? null;
  const gamesQuery = useScheduleGames(pool.id, week);
  const openImport = () => router.push(`/pools/${pool.id}/admin/import`);
  const addButton = <Button label="Add game" icon="add" onPress={() => setEditedGame('new')} />;

  function showSavedGame(game: ScheduleGame) {
    setEditedGame(undefined);
    setChosenWeek(game.week);
  }

  return (
    <AdminScreen
      title="Schedule"
      subtitle={pool.name}
      actions={[{ icon: 'cloud-upload-outline', label: 'Import games', onPress: openImport }]}
      toolbar={
        week !== null && <WeekSelector weeks={weeks} selectedWeek={week} onSelect={setChosenWeek} />
      }
      footer={canAddGames && weeks.length > 0 && addButton}
      onRefresh={refreshPool}
    >
      <QueryView query={scheduleQuery} skeleton={<GameCardsSkeleton />}>
        {() =>
          week !== null ? (
            <>
              <ExcludedWeekBanner pool={pool} week={week} />
              <GameCards
                gamesQuery={gamesQuery}
                renderGame={(game) => (
                  <ScheduleGameCard game={game} onPress={() => setEditedGame(game)} />
                )}
              />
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
          shownWeek={{
            week: week ?? pool.startWeek ?? 1,
            isLastWeek: week === weeks.at(-1)?.week,
            lastKickoff: gamesQuery.data?.at(-1)?.kickoff,
          }}
          onSaved={showSavedGame}
          onClose={() => setEditedGame(undefined)}
        />
      )}
    </AdminScreen>
  );
}
