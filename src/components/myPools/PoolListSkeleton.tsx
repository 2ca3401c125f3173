import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { spacing } from '@/constants/theme';

import { CARD_HEIGHT, STRIPE_WIDTH } from './PoolCard';

export function PoolListSkeleton() {
  return (
    <Skeleton label="Loading your pools" style={styles.list}>
      <SkeletonBlock width={96} height={20} style={styles.heading} />
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} isPadded={false} style={styles.card}>
          <SkeletonBlock width={STRIPE_WIDTH} height={CARD_HEIGHT} radius={0} />
          <View style={styles.texts}>
            <SkeletonBlock width="70%" height={18} />
            <SkeletonBlock width="40%" height={10} />
            <SkeletonBlock width="55%" height={10} />
          </View>
          <SkeletonBlock width={44} height={32} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  heading: { marginTop: spacing.lg, marginBottom: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.md },
  texts: { flex: 1, gap: spacing.md },
});
