import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { spacing } from '@/constants/theme';

export function RulesSkeleton() {
  return (
    <Skeleton label="Loading the rules">
      {Array.from({ length: 3 }, (_, index) => (
        <View key={index} style={styles.section}>
          <SkeletonBlock width="35%" height={20} />
          <SkeletonBlock />
          <SkeletonBlock />
          <SkeletonBlock width="60%" />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md, paddingVertical: spacing.md } });
