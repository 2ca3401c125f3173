import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii, spacing } from '@/constants/theme';

const BODY_WIDTHS = ['90%', '70%', '85%', '60%'] as const;

/** A skeleton in the shape of notification and message cards. */
export function NoticeListSkeleton({ label }: { label: string }) {
  return (
    <Skeleton label={label} style={styles.list}>
      {BODY_WIDTHS.map((bodyWidth) => (
        <Card key={bodyWidth} style={styles.card}>
          <SkeletonBlock width={38} height={38} radius={radii.full} />
          <View style={styles.texts}>
            <SkeletonBlock width="45%" height={18} />
            <SkeletonBlock width={bodyWidth} />
            <SkeletonBlock width="30%" height={10} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingTop: spacing.md },
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.md },
});
