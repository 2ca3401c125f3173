import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii, spacing } from '@/constants/theme';

import { useSquareStyles } from './squareStyles';

const LINE_INDEXES = Array.from({ length: 11 }, (_, index) => index);

export function GridSkeleton() {
  const squareStyles = useSquareStyles();
  return (
    <Skeleton label="Loading the grid" style={squareStyles.grid}>
      <SkeletonBlock height={60} radius={radii.card} style={styles.scoreboard} />
      {LINE_INDEXES.map((row) => (
        <View key={row} style={squareStyles.row}>
          {LINE_INDEXES.map((col) => (
            <View key={col} style={[squareStyles.square, squareStyles.claimed]} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ scoreboard: { marginBottom: spacing.xxl } });
