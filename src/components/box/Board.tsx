import { useState } from 'react';
import { View } from 'react-native';

import type { Box, SquarePosition } from '@/hooks/box/useBox';
import type { Pool } from '@/services/api/models';

import { BoardHeading } from './BoardHeading';
import { DigitCell } from './DigitCell';
import { GridSquare } from './GridSquare';
import { findSquare, GRID_INDEXES, isSameSquare } from './squares';
import { SquareSheet } from './SquareSheet';
import { useSquareStyles } from './squareStyles';

type BoardProps = {
  pool: Pool;
  box: Box;
  /** The entry that the commissioner claims for. Its squares are highlighted, not the user's. */
  proxyEntryId?: string;
  pendingClaims?: SquarePosition[];
  /** Without it, open squares are disabled. */
  onClaim?: (position: SquarePosition) => void;
};

/** The 10 × 10 squares with their digits. A claimed square opens its sheet. */
export function Board({ pool, box, proxyEntryId, pendingClaims = [], onClaim }: BoardProps) {
  const squareStyles = useSquareStyles();
  const [selectedPosition, setSelectedPosition] = useState<SquarePosition>();
  const { away, home } = box.game;

  function getPressHandler(position: SquarePosition) {
    if (findSquare(box, position)) return () => setSelectedPosition(position);
    return onClaim && !box.isLocked ? () => onClaim(position) : undefined;
  }

  return (
    <View style={squareStyles.grid}>
      <BoardHeading game={box.game} />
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
              proxyEntryId={proxyEntryId}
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
          proxyEntryId={proxyEntryId}
          onClose={() => setSelectedPosition(undefined)}
        />
      )}
    </View>
  );
}
