import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';

import { useRowStyles } from './RowContent';
import { Skeleton } from './Skeleton';
import { SkeletonBlock } from './SkeletonBlock';

type ListSkeletonProps = { rowCount?: number; label?: string; children?: ReactNode };

/** A skeleton in the shape of ListRow items, under the blocks in `children`. */
export function ListSkeleton({ rowCount = 6, label, children }: ListSkeletonProps) {
  const rowStyles = useRowStyles();
  return (
    <Skeleton label={label}>
      {children}
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={rowStyles.row}>
          <SkeletonBlock width={36} height={36} radius={radii.full} />
          <View style={styles.texts}>
            <SkeletonBlock width={index % 2 === 0 ? '55%' : '40%'} />
            <SkeletonBlock width="30%" height={10} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: spacing.sm } });
