import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

const ROW_COUNT = 7;

export function PicksSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton label="Loading games" style={styles.list}>
      <SkeletonBlock width={110} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={36} height={36} radius={radii.full} />
          <SkeletonBlock width={56} />
          <SkeletonBlock width={40} height={10} style={styles.time} />
          <SkeletonBlock width={56} />
          <SkeletonBlock width={36} height={36} radius={radii.full} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flex: 1, overflow: 'hidden', gap: spacing.sm, padding: spacing.gutter },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 72,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  time: { marginHorizontal: 'auto' },
}));
