import { StyleSheet } from 'react-native';

import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii, spacing } from '@/constants/theme';

export function DeletionSkeleton() {
  return (
    <ListSkeleton rowCount={4}>
      <SkeletonBlock height={86} radius={radii.card} />
      <SkeletonBlock width="50%" height={20} style={styles.heading} />
    </ListSkeleton>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.xl, marginBottom: spacing.md } });
