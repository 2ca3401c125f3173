import type { Box, SquarePosition } from '@/hooks/box/useBox';

export const GRID_INDEXES = Array.from({ length: 10 }, (_, index) => index);

export function isSameSquare(first: SquarePosition, second: SquarePosition | null): boolean {
  return first.row === second?.row && first.col === second.col;
}

export function findSquare({ squares }: Box, position: SquarePosition) {
  return squares.find((square) => isSameSquare(square, position));
}
