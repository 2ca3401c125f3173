import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii, spacing } from '@/constants/theme';

export function PoolHomeSkeleton() {
  return (
    <Skeleton label="Loading the pool" style={styles.screen}>
      <View style={styles.tabs}>
        {Array.from({ length: 4 }, (_, index) => (
          <SkeletonBlock key={index} width={56} height={18} />
        ))}
      </View>
      {Array.from({ length: 5 }, (_, index) => (
        <SkeletonBlock key={index} height={72} radius={radii.card} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  screen: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  tabs: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: spacing.md },
});
