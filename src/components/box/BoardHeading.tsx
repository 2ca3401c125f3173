import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LiveLabel } from '@/components/ui/LiveLabel';
import { spacing } from '@/constants/theme';
import type { PoolGame } from '@/services/api/models';
import { getServerNow } from '@/store/serverClock';
import { describeGameState } from '@/utils/picks/games';

/** The team of each axis, with the game's state between them. */
export function BoardHeading({ game }: { game: PoolGame }) {
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary" style={styles.axis}>
        ↓ {game.home.nickname} (home)
      </AppText>
      {game.status === 'live' ? (
        <LiveLabel />
      ) : (
        <AppText variant="captionStrong">{describeGameState(game, getServerNow())}</AppText>
      )}
      <AppText variant="caption" color="textSecondary" align="right" style={styles.axis}>
        {game.away.nickname} (away) →
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  axis: { flex: 1 },
});
