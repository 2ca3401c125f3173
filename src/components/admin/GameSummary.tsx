import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useIsNarrow } from '@/hooks/picks/useIsNarrow';
import { isPlayed, SIDES } from '@/schemas/result';
import type { Schema } from '@/services/api/types';

type GameSummaryProps = {
  game: Schema<'GamePublic'>;
  /** Precedes the home team's name, where the sides matter. */
  homePrefix?: string;
  /** The status column. */
  children: ReactNode;
};

/** The main row of a game card that opens an editor: teams, scores and status. */
export function GameSummary({ game, homePrefix, children }: GameSummaryProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.row}>
      <View style={styles.teams}>
        {SIDES.map((side) => (
          <View key={side} style={styles.row}>
            <View aria-hidden>
              <TeamBadge team={game[side]} size={30} />
            </View>
            <AppText variant="label" style={styles.name}>
              {side === 'home' && homePrefix}
              {game[side].nickname}
            </AppText>
            {isPlayed(game.status) && (
              <AppText variant="scoreMedium">{game[`${side}Score`] ?? 0}</AppText>
            )}
          </View>
        ))}
      </View>
      <View style={styles.status}>{children}</View>
      {!isNarrow && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  teams: {
    flex: 1,
    gap: spacing.xs,
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  name: { flex: 1 },
  status: { alignItems: 'center', gap: spacing.xs, minWidth: 80 },
}));
