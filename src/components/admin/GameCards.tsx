import type { UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayHeading } from '@/components/picks/DayHeading';
import { QueryView } from '@/components/QueryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii, spacing } from '@/constants/theme';

const SKELETON_CARD_COUNT = 4;

type ListedGame = { id: string; kickoff: string };

type GameCardsProps<Game> = {
  gamesQuery: UseQueryResult<Game[]>;
  renderGame: (game: Game) => ReactNode;
};

/** A week's game cards under their days, with the loading, error and empty states. */
export function GameCards<Game extends ListedGame>({
  gamesQuery,
  renderGame,
}: GameCardsProps<Game>) {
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

function isFirstOfDay(game: ListedGame, previousGame?: ListedGame): boolean {
  return !previousGame || !dayjs(game.kickoff).isSame(previousGame.kickoff, 'day');
}

export function GameCardsSkeleton() {
  return (
    <Skeleton label="Loading games" style={styles.cards}>
      <SkeletonBlock width={110} />
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={100} radius={radii.card} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } });
