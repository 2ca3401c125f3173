import type { Box, SquarePosition } from '@/hooks/box/useBox';
import type { Schema } from '@/services/api/types';

export const GRID_INDEXES = Array.from({ length: 10 }, (_, index) => index);
export const SQUARE_COUNT = GRID_INDEXES.length ** 2;

export function isSameSquare(first: SquarePosition, second: SquarePosition | null): boolean {
  return first.row === second?.row && first.col === second.col;
}

export function findSquare({ squares }: Box, position: SquarePosition) {
  return squares.find((square) => isSameSquare(square, position));
}

/** Whether `square` belongs to the player: the entry `proxyEntryId` if given, else the user. */
export function isPlayerSquare(
  square: Schema<'SquarePublic'> | undefined,
  proxyEntryId: string | undefined,
): boolean {
  if (!square) return false;
  return proxyEntryId === undefined ? square.isMine : square.entryId === proxyEntryId;
}
