import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createThemedStyles } from '@/contexts/ThemeContext';

type PinnedCellProps = { width: number; scrollX: SharedValue<number>; children: ReactNode };

/** The first cell of a row. It offsets the horizontal scroll on the UI thread, so it does not move. */
export function PinnedCell({ width, scrollX, children }: PinnedCellProps) {
  const styles = useStyles();
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return <Animated.View style={[styles.cell, { width }, pinnedStyle]}>{children}</Animated.View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    zIndex: 1,
    justifyContent: 'center',
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.background,
  },
}));
