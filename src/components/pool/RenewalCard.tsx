import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { openRenewal } from '@/components/createPool/openRenewal';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/RowContent';
import { spacing } from '@/constants/theme';
import type { Pool } from '@/services/api/models';

/** Offers the commissioner of a completed pool the next one, or more games in this one. */
export function RenewalCard({ pool }: { pool: Pool }) {
  const router = useRouter();
  // A private schedule that is entered week by week is completed after each week.
  const canAddGames = pool.leagueId === null && pool.format !== 'box' && pool.isEndWeekOpen;

  if (!canAddGames) {
    return (
      <Card style={[styles.card, styles.row]}>
        <RowContent title="Play again?" subtitle="Same group, same settings" />
        <Button label="Renew pool" icon="refresh" isCompact onPress={() => openRenewal(pool.id)} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <RowContent
          title="More games to play?"
          subtitle="Add them to keep these standings, or renew to start over."
        />
      </View>
      <View style={styles.row}>
        <Button
          label="Add games"
          icon="add"
          isCompact
          onPress={() => router.push(`/pools/${pool.id}/admin/schedule`)}
          style={styles.button}
        />
        <Button
          label="Renew pool"
          icon="refresh"
          variant="outlined"
          isCompact
          onPress={() => openRenewal(pool.id)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1 },
});
