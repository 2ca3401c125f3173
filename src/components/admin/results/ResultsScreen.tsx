import { router } from 'expo-router';

import { NoGamesState } from '@/components/pool/NoGamesState';
import { WeekSelector } from '@/components/ui/WeekSelector';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import { useAdminGames } from '@/hooks/admin/useAdminGames';
import { usePoolSelection } from '@/hooks/pools/usePoolSelection';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import type { AdminGame } from '@/services/api/models';

import { AdminScreen } from '../AdminScreen';
import { GameCards } from '../GameCards';
import { ResultCard } from './ResultCard';

export function ResultsScreen() {
  const pool = useAdminPool();
  const refreshPool = useRefreshPool(pool.id);
  const { week, selectWeek } = usePoolSelection(pool);
  const gamesQuery = useAdminGames(pool.id, week);

  function openEditor(game: AdminGame) {
    // Saving the week's last final advances the current week, which the list must not follow.
    selectWeek(game.week);
    router.push({
      pathname: '/pools/[poolId]/admin/results',
      params: { poolId: pool.id, week: game.week, gameId: game.id },
    });
  }

  return (
    <AdminScreen
      title="Results"
      subtitle={pool.name}
      toolbar={
        week !== null &&
        pool.weeks.length > 1 && (
          <WeekSelector weeks={pool.weeks} selectedWeek={week} onSelect={selectWeek} />
        )
      }
      onRefresh={refreshPool}
    >
      {week === null ? (
        <NoGamesState pool={pool} />
      ) : (
        <GameCards
          gamesQuery={gamesQuery}
          renderGame={(game) => (
            <ResultCard pool={pool} game={game} onPress={() => openEditor(game)} />
          )}
        />
      )}
    </AdminScreen>
  );
}
