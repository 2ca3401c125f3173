import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii, spacing } from '@/constants/theme';

export function ScheduleSkeleton({ hasWeeks = false }: { hasWeeks?: boolean }) {
  return (
    <Skeleton label="Loading games">
      <View style={styles.stack}>
        {hasWeeks && <SkeletonBlock height={36} radius={radii.button} />}
        <SkeletonBlock width="35%" />
        {Array.from({ length: 5 }, (_, index) => (
          <SkeletonBlock key={index} height={92} radius={radii.card} />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm, padding: spacing.gutter } });
