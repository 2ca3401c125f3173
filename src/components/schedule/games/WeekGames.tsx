import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { useScheduleGames, type ScheduleGame } from '@/hooks/schedule/useScheduleGames';
import { getServerNow } from '@/store/serverClock';
import { formatDayHeading } from '@/utils/formatTime';

import { ScheduleGameCard } from './ScheduleGameCard';
import { ScheduleSkeleton } from './ScheduleSkeleton';

type WeekGamesProps = { poolId: string; week: number; onEdit: (game: ScheduleGame) => void };

export function WeekGames({ poolId, week, onEdit }: WeekGamesProps) {
  const gamesQuery = useScheduleGames(poolId, week);

  return (
    <QueryView query={gamesQuery} skeleton={<ScheduleSkeleton />}>
      {(games) => {
        const headings = games.map((game) => formatDayHeading(game.kickoff, getServerNow()));
        return games.map((game, index) => (
          <View key={game.id} style={styles.item}>
            {headings[index] !== headings[index - 1] && (
              <AppText
                role="heading"
                variant="overline"
                color="textSecondary"
                style={styles.heading}
              >
                {headings[index]}
              </AppText>
            )}
            <ScheduleGameCard game={game} onPress={() => onEdit(game)} />
          </View>
        ));
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  heading: { paddingTop: spacing.sm },
});
