import { View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LiveLabel } from '@/components/ui/LiveLabel';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { isPlayed, SIDES } from '@/schemas/result';
import type { AdminGame, Pool } from '@/services/api/models';
import { findResultProblem, STATUS_LABELS } from '@/utils/admin/resultText';
import { formatTime } from '@/utils/formatTime';

import { FeedStatus } from './FeedStatus';

type ResultCardProps = { pool: Pool; game: AdminGame; onPress: () => void };

export function ResultCard({ pool, game, onPress }: ResultCardProps) {
  const styles = useStyles();
  const hasFeed = pool.leagueId !== null;
  const isOverride = hasFeed && game.isResultOverridden;
  const problem = findResultProblem(pool, game);

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.teams}>
          {SIDES.map((side) => (
            <View key={side} style={styles.row}>
              <View aria-hidden>
                <TeamBadge team={game[side]} size={30} />
              </View>
              <AppText variant="label" numberOfLines={2} style={styles.name}>
                {game[side].nickname}
              </AppText>
              {isPlayed(game.status) && (
                <AppText variant="scoreMedium">{game[`${side}Score`] ?? 0}</AppText>
              )}
            </View>
          ))}
        </View>
        <View style={styles.status}>
          {game.status === 'live' ? (
            <LiveLabel />
          ) : (
            <AppText>
              {game.status === 'scheduled' ? formatTime(game.kickoff) : STATUS_LABELS[game.status]}
            </AppText>
          )}
          {isOverride && <Badge label="Override" />}
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
      {problem && <StatusLabel icon="warning" color="warning" label={problem} />}
      {hasFeed && <FeedStatus game={game} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  teams: {
    flex: 1,
    gap: spacing.xs,
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  name: { flex: 1 },
  status: { alignItems: 'center', gap: spacing.xs, minWidth: 76 },
}));
