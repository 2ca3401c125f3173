import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { palette, radii } from '@/constants/theme';

export const MEDAL_COLORS = [palette.gold, palette.silver, palette.bronze];

const SIZE = 26;

export function RankBadge({ rank, medalColor }: { rank: number; medalColor: string | undefined }) {
  return (
    <View style={[styles.badge, { backgroundColor: medalColor }]}>
      <AppText
        variant="scoreSmall"
        color={medalColor ? 'textOnHighlight' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {rank}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZE,
    height: SIZE,
    borderRadius: radii.full,
  },
});
