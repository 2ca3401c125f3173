import { StyleSheet } from 'react-native';

import { openRenewal } from '@/components/createPool/openRenewal';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/RowContent';
import { spacing } from '@/constants/theme';

/** Offers the commissioner of a completed pool the next one. */
export function RenewalCard({ poolId }: { poolId: string }) {
  return (
    <Card style={styles.card}>
      <RowContent title="Play again?" subtitle="Same group, same settings" />
      <Button label="Renew pool" icon="refresh" isCompact onPress={() => openRenewal(poolId)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
