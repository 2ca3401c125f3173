import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayHeading } from '@/components/picks/DayHeading';
import { NoGamesState } from '@/components/pool/NoGamesState';
import { QueryView } from '@/components/QueryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii, spacing } from '@/constants/theme';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import type { useAdminGames } from '@/hooks/admin/useAdminGames';
import type { AdminGame } from '@/services/api/models';

const SKELETON_CARD_COUNT = 5;

type WeekGamesProps = {
  gamesQuery: ReturnType<typeof useAdminGames>;
  renderGame: (game: AdminGame) => ReactNode;
};

/** A week's game cards under their days, with the loading, error and empty states. */
export function WeekGames({ gamesQuery, renderGame }: WeekGamesProps) {
  const pool = useAdminPool();
  if (pool.weeks.length === 0) return <NoGamesState pool={pool} />;

  return (
    <QueryView query={gamesQuery} skeleton={<GameCardsSkeleton />}>
      {(games) =>
        games.length === 0 ? (
          <EmptyState
            icon="calendar-outline"
            title="No games this week"
            message="They moved to other weeks. Choose one above."
          />
        ) : (
          <View style={styles.cards}>
            {games.map((game, index) => (
              <View key={game.id}>
                {isFirstOfDay(game, games[index - 1]) && <DayHeading kickoff={game.kickoff} />}
                {renderGame(game)}
              </View>
            ))}
          </View>
        )
      }
    </QueryView>
  );
}

function isFirstOfDay(game: AdminGame, previousGame?: AdminGame): boolean {
  return !previousGame || !dayjs(game.kickoff).isSame(previousGame.kickoff, 'day');
}

export function GameCardsSkeleton() {
  return (
    <Skeleton label="Loading games" style={styles.cards}>
      <SkeletonBlock width={110} />
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={112} radius={radii.card} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } });
