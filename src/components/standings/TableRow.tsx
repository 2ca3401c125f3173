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
import { ROW_HEIGHT, useTableStyles } from './tableStyles';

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
  const slideStyle = useRankSlideStyle(standing);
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

function useRankSlideStyle({ entryId, rank }: Standing) {
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(0);
  const previousRef = useRef({ entryId, rank });

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { entryId, rank };
    // The list recycles rows: a different entryId is a scroll, not a change of rank.
    if (previous.entryId !== entryId || previous.rank === rank || isMotionReduced) {
      offset.set(0);
      return;
    }
    const rowCount = clamp(previous.rank - rank, -MAX_SLIDE_ROW_COUNT, MAX_SLIDE_ROW_COUNT);
    offset.set(rowCount * ROW_HEIGHT);
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [entryId, rank, isMotionReduced, offset]);

  return useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
}
