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
/** The longest word that fits in a card when all four share a row. */
const MAX_WORD_LENGTH = 11;

type QuarterWinnersProps = {
  box: Box;
  /** The name of the entry whose squares are highlighted, if it is not the user's. */
  proxyEntryName?: string;
};

export function QuarterWinners({ box, proxyEntryName }: QuarterWinnersProps) {
  const { swatch, own, winner, leader } = useSquareStyles();
  const hasLongWord = [...box.winners, box.leader].some((winner) =>
    winner?.entryName?.split(' ').some((word) => word.length > MAX_WORD_LENGTH),
  );
  const legendItems = [
    { label: proxyEntryName ?? 'Yours', style: own },
    { label: 'Winner', style: winner },
    ...(box.leader ? [{ label: 'If the score holds', style: leader }] : []),
  ].map(({ label, style }) => ({ label, symbol: <View style={[swatch, style]} /> }));
  return (
    <>
      <View style={styles.row}>
        {QUARTERS.map((quarter) => (
          <QuarterCard key={quarter} box={box} quarter={quarter} isWide={hasLongWord} />
        ))}
      </View>
      <Legend items={legendItems} />
    </>
  );
}

function QuarterCard({ box, quarter, isWide }: { box: Box; quarter: number; isWide: boolean }) {
  const winner = box.winners.find((item) => item.quarter === quarter);
  const leader = box.leader?.quarter === quarter ? box.leader : undefined;
  const position = winner ?? leader;
  const square = position && findSquare(box, position);
  const detail = winner ? `${winner.awayScore}–${winner.homeScore}` : leader && 'Live';
  const emptyLabel = winner ? 'No winner' : leader ? 'Unclaimed' : '–';

  return (
    <Card isPadded={false} style={[styles.card, isWide && styles.wideCard]}>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexBasis: '20%', flexGrow: 1, paddingVertical: spacing.sm, paddingHorizontal: 2 },
  wideCard: { flexBasis: '40%' },
});
