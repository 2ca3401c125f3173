import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii, spacing } from '@/constants/theme';

import { useRowHeight, useTableStyles } from './tableStyles';

const ROW_COUNT = 7;

type StandingsSkeletonProps = { hasSwitch?: boolean; hasSummary?: boolean };

export function StandingsSkeleton({
  hasSwitch = false,
  hasSummary = false,
}: StandingsSkeletonProps) {
  return (
    <Skeleton label="Loading standings" style={styles.skeleton}>
      {hasSwitch && <SkeletonBlock height={40} radius={radii.full} />}
      {hasSummary && <SkeletonBlock height={104} radius={radii.card} />}
      <Card variant="outlined" isPadded={false}>
        <SkeletonBlock width={80} height={10} style={styles.heading} />
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <PlaceholderRow key={index} />
        ))}
      </Card>
    </Skeleton>
  );
}

export function PlaceholderRow() {
  const table = useTableStyles();
  const height = useRowHeight();
  return (
    <View style={[table.columns, table.row, { height }]}>
      <SkeletonBlock width={26} height={26} radius={radii.full} />
      <View style={table.name}>
        <SkeletonBlock width="55%" />
      </View>
      <SkeletonBlock width={48} height={10} />
      <SkeletonBlock width={36} height={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  heading: { margin: spacing.md },
});
