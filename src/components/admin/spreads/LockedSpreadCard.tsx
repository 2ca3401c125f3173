import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { spacing } from '@/constants/theme';
import type { AdminGame } from '@/services/api/models';
import { buildSpread, describeFeedLine, describeSpread } from '@/utils/admin/spreads';
import { formatMatchup, getVoidLabel } from '@/utils/picks/games';

export function LockedSpreadCard({ game, hasFeed }: { game: AdminGame; hasFeed: boolean }) {
  const line = game.hasLine ? describeSpread(game, buildSpread(game.homeLine)) : 'No spread';
  const feedNote = hasFeed && game.isLineOverridden ? ` · ${describeFeedLine(game)}` : '';
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="label">{formatMatchup(game)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {line}
          {feedNote}
        </AppText>
      </View>
      <StatusLabel icon="lock-closed" label={getVoidLabel(game) ?? 'Locked'} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
