import { View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { ScheduleGame } from '@/hooks/schedule/useScheduleGames';
import { formatTime } from '@/utils/formatTime';

const STATUS_BADGES = {
  scheduled: undefined,
  live: { label: 'Live', tone: 'error' },
  final: { label: 'Final', tone: 'neutral' },
  postponed: { label: 'Postponed', tone: 'highlight' },
  cancelled: { label: 'Cancelled', tone: 'error' },
} as const;

export function ScheduleGameCard({ game, onPress }: { game: ScheduleGame; onPress: () => void }) {
  const styles = useStyles();
  const badge = STATUS_BADGES[game.status];
  const sides = [
    { team: game.away, score: game.awayScore, prefix: '' },
    { team: game.home, score: game.homeScore, prefix: '@ ' },
  ];

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.teams}>
        {sides.map(({ team, score, prefix }) => (
          <View key={team.abbreviation} style={styles.side}>
            <TeamBadge team={team} size={32} />
            <AppText variant="label" numberOfLines={2} style={styles.name}>
              {prefix}
              {team.nickname}
            </AppText>
            {score !== null && <AppText variant="scoreMedium">{score}</AppText>}
          </View>
        ))}
      </View>
      <View style={styles.details}>
        <AppText color="textSecondary">{formatTime(game.kickoff)}</AppText>
        {badge && <Badge {...badge} />}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  teams: {
    flex: 1,
    gap: spacing.xs,
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  side: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  details: { alignItems: 'center', gap: spacing.xs, minWidth: 84 },
}));
