import { router } from 'expo-router';
import { useState } from 'react';

import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import { useAdminGames } from '@/hooks/admin/useAdminGames';
import { usePoolSelection } from '@/hooks/pools/usePoolSelection';
import { getWeekLabel } from '@/utils/weeks';

import { AdminScreen } from '../AdminScreen';
import { GameCardsSkeleton } from '../GameCards';
import { ResultForm } from './ResultForm';

export function ResultEditorScreen({ gameId }: { gameId: string }) {
  const pool = useAdminPool();
  const { week } = usePoolSelection(pool);
  const gamesQuery = useAdminGames(pool.id, week);
  // Held above the form, so that the choice carries over to the next game.
  const [isShared, setIsShared] = useState(false);
  const games = gamesQuery.data ?? [];
  const gameIndex = games.findIndex(({ id }) => id === gameId);
  const game = games[gameIndex];

  if (game) {
    return (
      <ResultForm
        key={game.id}
        game={game}
        subtitle={`${getWeekLabel(pool, game.week)} · Game ${gameIndex + 1} of ${games.length}`}
        nextGame={games[gameIndex + 1]}
        isShared={isShared && game.otherPools.length > 0}
        onSharedChange={setIsShared}
      />
    );
  }
  const notFoundState = (
    <EmptyState
      icon="american-football-outline"
      title="Game not found"
      message="It may have been deleted, or moved to another week."
    >
      <Button label="Show all results" onPress={() => router.setParams({ gameId: undefined })} />
    </EmptyState>
  );
  return (
    <AdminScreen title="Result">
      {week === null ? (
        notFoundState
      ) : (
        <QueryView query={gamesQuery} skeleton={<GameCardsSkeleton />}>
          {() => notFoundState}
        </QueryView>
      )}
    </AdminScreen>
  );
}
