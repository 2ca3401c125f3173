import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { formatDayHeading } from '@/utils/formatTime';

type LogDayHeadingProps = { time: string; previousTime: string | undefined; now: number };

/** Renders above the first row of each day in a log. */
export function LogDayHeading({ time, previousTime, now }: LogDayHeadingProps) {
  if (previousTime && dayjs(time).isSame(previousTime, 'day')) return null;
  return (
    <AppText role="heading" variant="overline" color="textSecondary" style={styles.heading}>
      {formatDayHeading(time, now)}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.md } });
