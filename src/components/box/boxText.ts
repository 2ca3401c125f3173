import type { Box, SquarePosition } from '@/hooks/box/useBox';
import { formatOrdinal } from '@/utils/formatNumber';
import { formatEntryName, getInitials } from '@/utils/formatText';

import { findSquare, isSameSquare } from './squares';

/** "Chiefs 7, Bills 3" once the digits are drawn; before that, "Row 1, column 4". */
export function describePosition(
  { game, rowDigits, colDigits }: Box,
  { row, col }: SquarePosition,
) {
  if (!rowDigits || !colDigits) return `Row ${row + 1}, column ${col + 1}`;
  return `${game.away.nickname} ${colDigits[col]}, ${game.home.nickname} ${rowDigits[row]}`;
}

/** What the square has won, or is about to. */
export function listSquareResults(box: Box, position: SquarePosition): string[] {
  const results = box.winners
    .filter((winner) => isSameSquare(position, winner))
    .map(({ quarter, entryId }) =>
      entryId
        ? `Won the ${formatOrdinal(quarter)} quarter`
        : `No winner in the ${formatOrdinal(quarter)} quarter`,
    );
  return isSameSquare(position, box.leader) ? [...results, 'Wins if the score holds'] : results;
}

/** A square, for screen readers. */
export function describeSquare(box: Box, position: SquarePosition): string {
  const square = findSquare(box, position);
  const claimer = square ? formatEntryName(square) : box.isLocked ? 'unclaimed' : 'open';
  const summary = `${describePosition(box, position)}: ${claimer}`;
  // Voice control finds a button by its visible text.
  const initials = square ? [`Marked ${getInitials(square.entryName)}`] : [];
  return [summary, ...listSquareResults(box, position), ...initials].join('. ');
}
