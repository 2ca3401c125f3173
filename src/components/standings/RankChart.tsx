import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import type { Schema } from '@/services/api/types';
import { formatOrdinal } from '@/utils/formatNumber';

const HEIGHT = 60;
const DOT_RADIUS = 4;
/** Keeps a change of one rank from filling the chart's height. */
const MIN_RANK_SPAN = 4;

/** The season rank after each week, best at the top. It draws nothing for fewer than two weeks. */
export function RankChart({ weeks }: { weeks: Schema<'WeekTotalPublic'>[] }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [previousWeek, lastWeek] = weeks.slice(-2);
  if (!previousWeek || !lastWeek) return null;

  const ranks = weeks.map(({ seasonRank }) => seasonRank);
  const [bestRank, worstRank] = [Math.min(...ranks), Math.max(...ranks)];
  const rankSpan = Math.max(worstRank - bestRank, MIN_RANK_SPAN);
  const getX = (index: number) => getInsetPosition(index / (ranks.length - 1), width);
  const getY = (rank: number) =>
    getInsetPosition(0.5 + (rank - (bestRank + worstRank) / 2) / rankSpan, HEIGHT);
  const change = previousWeek.seasonRank - lastWeek.seasonRank;
  const changeColor = change > 0 ? colors.success : colors.error;

  return (
    <View
      accessible
      role="img"
      aria-label={`Rank by week: ${ranks.map(formatOrdinal).join(', ')}`}
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        {width > 0 && (
          <>
            <Polyline
              points={ranks.map((rank, index) => `${getX(index)},${getY(rank)}`).join(' ')}
              fill="none"
              stroke={colors.text}
              strokeWidth={2}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            <Circle
              cx={getX(ranks.length - 1)}
              cy={getY(lastWeek.seasonRank)}
              r={DOT_RADIUS}
              fill={change === 0 ? colors.text : changeColor}
            />
          </>
        )}
      </Svg>
      <View style={styles.axis}>
        {[weeks[0], lastWeek].map((total) => (
          <AppText key={total?.week} variant="footnote" color="textSecondary">
            W{total?.week}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** Maps `fraction` (0 to 1) onto `length`, leaving room for the dot at both ends. */
function getInsetPosition(fraction: number, length: number): number {
  return DOT_RADIUS + fraction * (length - 2 * DOT_RADIUS);
}

const styles = StyleSheet.create({
  chart: { flex: 1, gap: 2 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
