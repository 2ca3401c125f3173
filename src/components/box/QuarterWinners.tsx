import { StyleSheet, View } from 'react-native';

import { Legend } from '@/components/Legend';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import type { Box } from '@/hooks/box/useBox';
import { formatOrdinal } from '@/utils/formatNumber';
import { formatEntryName } from '@/utils/formatText';

import { findSquare } from './squares';
import { useSquareStyles } from './squareStyles';

const QUARTERS = [1, 2, 3, 4];
const LEGEND_LABELS = [
  ['own', 'Yours'],
  ['winner', 'Winner'],
  ['leader', 'If the score holds'],
] as const;

export function QuarterWinners({ box }: { box: Box }) {
  const squareStyles = useSquareStyles();
  const legendItems = LEGEND_LABELS.map(([style, label]) => ({
    label,
    symbol: <View style={[squareStyles.swatch, squareStyles[style]]} />,
  }));
  return (
    <>
      <View style={styles.row}>
        {QUARTERS.map((quarter) => (
          <QuarterCard key={quarter} box={box} quarter={quarter} />
        ))}
      </View>
      <Legend items={legendItems} />
    </>
  );
}

function QuarterCard({ box, quarter }: { box: Box; quarter: number }) {
  const winner = box.winners.find((item) => item.quarter === quarter);
  const leader = box.leader?.quarter === quarter ? box.leader : undefined;
  const position = winner ?? leader;
  const square = position && findSquare(box, position);
  const detail = winner ? `${winner.awayScore}–${winner.homeScore}` : leader && 'Live';
  const emptyLabel = winner ? 'No winner' : leader ? 'Unclaimed' : '–';

  return (
    <Card isPadded={false} style={styles.card}>
      <View accessible>
        <AppText
          variant="overline"
          color={winner ? 'warning' : leader ? 'error' : 'textSecondary'}
          align="center"
        >
          {[formatOrdinal(quarter), detail].filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="captionStrong" color={square ? 'text' : 'textSecondary'} align="center">
          {square ? formatEntryName(square) : emptyLabel}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1, paddingVertical: spacing.sm, paddingHorizontal: 2 },
});
