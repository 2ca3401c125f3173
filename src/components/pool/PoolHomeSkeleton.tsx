import { StyleSheet } from 'react-native';

import { PicksSkeleton } from '@/components/picks/PicksSkeleton';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { spacing } from '@/constants/theme';

const TAB_COUNT = 4;

export function PoolHomeSkeleton() {
  return (
    <>
      <Skeleton label="Loading the pool" style={styles.tabs}>
        {Array.from({ length: TAB_COUNT }, (_, index) => (
          <SkeletonBlock key={index} width={56} height={18} />
        ))}
      </Skeleton>
      <PicksSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', justifyContent: 'space-around', padding: spacing.md },
});
