import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { formatDayHeading } from '@/utils/formatTime';

type DayHeadingProps = { time: string; previousTime: string | undefined; now: number };

/** Renders above the first row of each day in a log. */
export function DayHeading({ time, previousTime, now }: DayHeadingProps) {
  if (previousTime && dayjs(time).isSame(previousTime, 'day')) return null;
  return (
    <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.heading}>
      {formatDayHeading(time, now)}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.lg } });
