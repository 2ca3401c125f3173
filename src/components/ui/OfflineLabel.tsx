import { useState } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { formatPastTime, type Instant } from '@/utils/formatTime';

import { StatusLabel } from './StatusLabel';

/** `updatedAt` is when the cached data was fetched; undefined or 0 means that it never was. */
export function OfflineLabel({ updatedAt }: { updatedAt?: Instant }) {
  const styles = useStyles();
  const [mountedAt] = useState(() => Date.now());
  const label = updatedAt
    ? `Offline – last updated ${formatPastTime(updatedAt, mountedAt)}`
    : 'Offline';
  return (
    <View accessible role="status" style={styles.strip}>
      <StatusLabel icon="cloud-offline" color="warning" label={label} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    backgroundColor: colors.warningSurface,
  },
}));
