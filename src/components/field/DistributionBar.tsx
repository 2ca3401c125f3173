import { View } from 'react-native';

import { radii } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useTeamColors } from '@/hooks/useTeamColors';
import type { PoolGame } from '@/services/api/models';
import type { Schema } from '@/services/api/types';

export type Distribution = Schema<'PickDistributionPublic'>;

export function findDistribution(distributions: Distribution[], game: PoolGame) {
  return distributions.find(({ gameId }) => gameId === game.id);
}

type DistributionBarProps = { game: PoolGame; distribution?: Distribution; height: number };

/** The away team's share of the picks, then the home team's. It is empty while picks are hidden. */
export function DistributionBar({ game, distribution, height }: DistributionBarProps) {
  const styles = useStyles();
  const shares = [
    { flex: distribution?.awayCount ?? 0, backgroundColor: useTeamColors(game.away).fill },
    { flex: distribution?.homeCount ?? 0, backgroundColor: useTeamColors(game.home).fill },
  ].filter(({ flex }) => flex > 0);
  return (
    <View style={[styles.bar, { height }, shares.length === 0 && styles.emptyBar]}>
      {shares.map((share, index) => (
        <View key={index} style={[styles.share, share]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The gap separates two teams whose colors are alike.
  bar: { flexDirection: 'row', alignSelf: 'stretch', gap: 3 },
  emptyBar: { borderRadius: radii.full, backgroundColor: colors.surface },
  share: { borderRadius: radii.full },
}));
