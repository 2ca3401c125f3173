import { memo, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { PoolFormat } from '@/constants/formats';
import type { Standing } from '@/hooks/standings/useStandings';

import { openBreakdown } from './openBreakdown';
import { StandingRow } from './StandingRow';
import { useRowHeight, useTableStyles } from './tableStyles';

const SLIDE_DURATION_MS = 450;
const MAX_SLIDE_ROW_COUNT = 8;

type TableRowProps = { poolId: string; format: PoolFormat; standing: Standing; isLast: boolean };

/** A row inside the table's outline, which slides from its previous rank to its new one. */
export const TableRow = memo(function TableRow({
  poolId,
  format,
  standing,
  isLast,
}: TableRowProps) {
  const table = useTableStyles();
  const slideStyle = useRankSlideStyle(standing.rank);
  return (
    <View style={[table.sides, isLast && table.bottom]}>
      <Animated.View style={slideStyle}>
        <StandingRow
          standing={standing}
          format={format}
          onPress={() => openBreakdown(poolId, standing.entryId)}
        />
      </Animated.View>
    </View>
  );
});

function useRankSlideStyle(rank: number) {
  const isMotionReduced = useReducedMotion();
  const rowHeight = useRowHeight();
  const offset = useSharedValue(0);
  const previousRankRef = useRef(rank);

  useLayoutEffect(() => {
    const change = previousRankRef.current - rank;
    previousRankRef.current = rank;
    if (change === 0 || isMotionReduced) return;
    offset.set(clamp(change, -MAX_SLIDE_ROW_COUNT, MAX_SLIDE_ROW_COUNT) * rowHeight);
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [rank, rowHeight, isMotionReduced, offset]);

  return useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
}
