import { View } from 'react-native';

import { radii } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useTeamColors } from '@/hooks/useTeamColors';
import type { PoolGame } from '@/services/api/models';
import type { Schema } from '@/services/api/types';

export type Distribution = Schema<'PickDistributionPublic'>;

type DistributionBarProps = { game: PoolGame; distribution?: Distribution; height: number };

/** The away team's share of the picks, then the home team's. It is empty while picks are hidden. */
export function DistributionBar({ game, distribution, height }: DistributionBarProps) {
  const styles = useStyles();
  const shares = [
    { flex: distribution?.awayCount ?? 0, backgroundColor: useTeamColors(game.away).fill },
    { flex: distribution?.homeCount ?? 0, backgroundColor: useTeamColors(game.home).fill },
  ];
  return (
    <View style={[styles.track, { height }]}>
      {shares.map((share, index) => share.flex > 0 && <View key={index} style={share} />)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    gap: 1,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
