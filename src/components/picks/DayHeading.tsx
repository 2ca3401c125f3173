import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { useServerNow } from '@/hooks/useServerNow';
import { formatCountdown, formatDayHeading } from '@/utils/formatTime';

const CLOCK_INTERVAL_MS = 10_000;

/** `nextLockTime` is set on the day of the next game to lock. */
export function DayHeading({ kickoff, nextLockTime }: { kickoff: string; nextLockTime?: string }) {
  const now = useServerNow(CLOCK_INTERVAL_MS);
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {formatDayHeading(kickoff, now)}
      </AppText>
      {nextLockTime && (
        <AppText variant="caption" color="textSecondary">
          Next lock in {formatCountdown(nextLockTime, now)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: spacing.sm,
  },
});
