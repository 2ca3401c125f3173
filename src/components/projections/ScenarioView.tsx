import { router } from 'expo-router';

import { PicksSkeleton } from '@/components/picks/PicksSkeleton';
import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLockRefetch } from '@/hooks/pools/useLockRefetch';
import { usePoolGames } from '@/hooks/pools/usePoolGames';
import type { Pool } from '@/services/api/models';
import { canProjectStandings, isScenarioGame } from '@/utils/projections';

import { ScenarioEditor } from './ScenarioEditor';

const NO_GAMES_TEXT = {
  title: 'No games to call right now',
  message: 'Come back when a game has locked and isn’t final yet.',
};

export function ScenarioView({ pool }: { pool: Pool }) {
  if (!canProjectStandings(pool)) {
    return <NoScenarioState title="Not in this pool" message="This pool doesn’t use What if." />;
  }
  if (pool.currentWeek === null) return <NoScenarioState {...NO_GAMES_TEXT} />;
  return <WeekScenario key={pool.currentWeek} pool={pool} week={pool.currentWeek} />;
}

function WeekScenario({ pool, week }: { pool: Pool; week: number }) {
  const gamesQuery = usePoolGames(pool.id, week);
  useLockRefetch(pool.id, gamesQuery.data);
  return (
    <QueryView query={gamesQuery} skeleton={<PicksSkeleton />}>
      {(games) =>
        games.some(isScenarioGame) ? (
          <ScenarioEditor pool={pool} week={week} games={games.filter(isScenarioGame)} />
        ) : (
          <NoScenarioState {...NO_GAMES_TEXT} />
        )
      }
    </QueryView>
  );
}

function NoScenarioState(text: { title: string; message: string }) {
  return (
    <EmptyState icon="git-branch-outline" {...text}>
      <Button label="Back to Standings" onPress={router.back} />
    </EmptyState>
  );
}
