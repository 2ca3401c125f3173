import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { useServerNow } from '@/hooks/useServerNow';
import { formatCountdown, formatDayHeading } from '@/utils/formatTime';

const CLOCK_INTERVAL_MS = 10_000;

type DayHeadingProps = {
  kickoff: string;
  /** Set on the day of the next game to lock. */
  nextLockTime?: string;
  /** Whether every game of the week locks at `nextLockTime`. */
  isWeekLock?: boolean;
};

export function DayHeading({ kickoff, nextLockTime, isWeekLock = false }: DayHeadingProps) {
  const now = useServerNow(CLOCK_INTERVAL_MS);
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {formatDayHeading(kickoff, now)}
      </AppText>
      {nextLockTime && (
        <AppText variant="caption" color="textSecondary">
          {isWeekLock ? 'All picks lock' : 'Next lock'} in {formatCountdown(nextLockTime, now)}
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
