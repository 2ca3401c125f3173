import { StyleSheet, View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { SLANT_WIDTH, SlantedFill } from '@/components/ui/SlantedFill';
import { radii, spacing } from '@/constants/theme';
import { useTeamColors } from '@/hooks/useTeamColors';
import type { PoolGame } from '@/services/api/models';
import { getServerNow } from '@/store/serverClock';
import { formatScoreLine, hasScore } from '@/utils/picks/games';

export function Scoreboard({ game }: { game: PoolGame }) {
  return (
    <View
      accessible
      role="img"
      aria-label={formatScoreLine(game, getServerNow())}
      style={styles.board}
    >
      <TeamScore game={game} side="away" />
      <TeamScore game={game} side="home" />
    </View>
  );
}

function TeamScore({ game, side }: { game: PoolGame; side: 'away' | 'home' }) {
  const team = game[side];
  const { fill, text } = useTeamColors(team);
  const isAway = side === 'away';
  return (
    <View style={[styles.side, !isAway && styles.homeSide]}>
      <SlantedFill
        color={fill}
        slantedEdge={isAway ? 'right' : 'left'}
        style={isAway ? styles.awayFill : styles.homeFill}
      />
      <TeamBadge team={team} />
      <AppText
        variant="bodyStrong"
        align={isAway ? 'left' : 'right'}
        numberOfLines={2}
        style={[styles.name, { color: text }]}
      >
        {team.nickname}
      </AppText>
      {hasScore(game) && (
        <AppText variant="score" style={[styles.score, { color: text }]}>
          {game[`${side}Score`] ?? 0}
        </AppText>
      )}
    </View>
  );
}

const SLANT_OVERLAP = 1 - SLANT_WIDTH / 2;

const styles = StyleSheet.create({
  board: { flexDirection: 'row', overflow: 'hidden', borderRadius: radii.card },
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 60,
    paddingHorizontal: spacing.sm,
  },
  homeSide: { flexDirection: 'row-reverse' },
  awayFill: { right: SLANT_OVERLAP },
  homeFill: { left: SLANT_OVERLAP },
  name: { flex: 1, paddingHorizontal: 2 },
  score: { paddingHorizontal: spacing.xs },
});
