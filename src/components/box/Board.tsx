import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import type { Box, SquarePosition } from '@/hooks/box/useBox';
import type { Pool } from '@/services/api/models';

import { DigitCell } from './DigitCell';
import { GridSquare } from './GridSquare';
import { findSquare, GRID_INDEXES, isSameSquare } from './squares';
import { SquareSheet } from './SquareSheet';
import { useSquareStyles } from './squareStyles';

type BoardProps = {
  pool: Pool;
  box: Box;
  pendingClaims?: SquarePosition[];
  /** Without it, open squares are disabled. */
  onClaim?: (position: SquarePosition) => void;
};

/** The 10 × 10 squares with their digits. A claimed square opens its sheet. */
export function Board({ pool, box, pendingClaims = [], onClaim }: BoardProps) {
  const squareStyles = useSquareStyles();
  const [selectedPosition, setSelectedPosition] = useState<SquarePosition>();
  const { away, home } = box.game;

  function getPressHandler(position: SquarePosition) {
    if (findSquare(box, position)) return () => setSelectedPosition(position);
    return onClaim && !box.isLocked ? () => onClaim(position) : undefined;
  }

  return (
    <View style={squareStyles.grid}>
      <View style={styles.axes}>
        <AppText variant="caption" color="textSecondary" style={styles.axis}>
          ↓ {home.nickname} (home)
        </AppText>
        <AppText variant="caption" color="textSecondary" align="right" style={styles.axis}>
          {away.nickname} (away) →
        </AppText>
      </View>
      <View style={squareStyles.row}>
        <View style={squareStyles.square} />
        {GRID_INDEXES.map((col) => (
          <DigitCell key={col} team={away} digit={box.colDigits?.[col]} revealIndex={col} />
        ))}
      </View>
      {GRID_INDEXES.map((row) => (
        <View key={row} style={squareStyles.row}>
          <DigitCell
            team={home}
            digit={box.rowDigits?.[row]}
            revealIndex={GRID_INDEXES.length + row}
          />
          {GRID_INDEXES.map((col) => (
            <GridSquare
              key={col}
              box={box}
              position={{ row, col }}
              isPending={pendingClaims.some((claim) => isSameSquare(claim, { row, col }))}
              onPress={getPressHandler({ row, col })}
            />
          ))}
        </View>
      ))}
      {selectedPosition && (
        <SquareSheet
          pool={pool}
          box={box}
          position={selectedPosition}
          onClose={() => setSelectedPosition(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  axes: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  axis: { flex: 1 },
});
