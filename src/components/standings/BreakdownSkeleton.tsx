import { StyleSheet, View } from 'react-native';

import { useRowStyles } from '@/components/ui/RowContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii, spacing } from '@/constants/theme';

export function BreakdownSkeleton() {
  const rowStyles = useRowStyles();
  return (
    <Skeleton label="Loading the entry">
      <SkeletonBlock height={104} radius={radii.card} />
      <SkeletonBlock width={120} height={20} style={styles.heading} />
      {Array.from({ length: 6 }, (_, index) => (
        <View key={index} style={[rowStyles.row, styles.row]}>
          <SkeletonBlock width="45%" />
          <SkeletonBlock width={36} height={18} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xl },
  row: { justifyContent: 'space-between' },
});
