import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';
import { useWindowDimensions, type ScaledSize } from 'react-native';

import type { PoolFormat } from '@/constants/formats';
import { spacing } from '@/constants/theme';
import type { PoolGame } from '@/services/api/models';

export const ROW_HEIGHT = 50;
export const MAX_FONT_SCALE = 1.5;

/** The gutter and the border on each side of the table. */
const FRAME_INSET = spacing.gutter + 1;
const ENTRY_COLUMN_WIDTH = 122;
/** Leaves room for the picks that a sparse row repeats under the entry's name. */
const SPARSE_ENTRY_COLUMN_WIDTH = 142;
const DEFAULT_CELL_WIDTH = 58;
/** Formats whose cells also hold a weight, a margin or a player's name. */
const CELL_WIDTHS: Partial<Record<PoolFormat, number>> = {
  confidence: 72,
  margin: 84,
  tdcalls: 104,
};
/** Formats with so few picks a week that most cells of a row are empty. */
const SPARSE_FORMATS: PoolFormat[] = ['bestbet', 'margin', 'survivor', 'tdcalls'];

export type FieldLayout = ReturnType<typeof buildLayout>;

function buildLayout(
  format: PoolFormat,
  games: PoolGame[],
  hasPrediction: boolean,
  window: ScaledSize,
) {
  const scale = Math.min(Math.max(window.fontScale, 1), MAX_FONT_SCALE);
  const cellWidth = Math.round((CELL_WIDTHS[format] ?? DEFAULT_CELL_WIDTH) * scale);
  const cellsWidth = cellWidth * (games.length + Number(hasPrediction));
  const isSparse = SPARSE_FORMATS.includes(format);
  const minEntryWidth = isSparse ? SPARSE_ENTRY_COLUMN_WIDTH : ENTRY_COLUMN_WIDTH;
  // In a week with few games, the entry column takes the remaining width.
  const remainingWidth = window.width - 2 * FRAME_INSET - cellsWidth;
  const entryWidth = Math.max(Math.round(minEntryWidth * scale), remainingWidth);
  return {
    games: games.map(({ id, away, home, lockTime }) => ({ id, away, home, lockTime })),
    hasPrediction,
    isSparse,
    entryWidth,
    cellWidth,
    tableWidth: entryWidth + cellsWidth,
  };
}

/** The columns that every row shares. A live score keeps their identity, so it renders no row. */
export function useFieldLayout(format: PoolFormat, games: PoolGame[], hasPrediction: boolean) {
  const builtLayout = buildLayout(format, games, hasPrediction, useWindowDimensions());
  const [previousLayout, setPreviousLayout] = useState(builtLayout);
  const layout = replaceEqualDeep(previousLayout, builtLayout);
  if (layout !== previousLayout) setPreviousLayout(layout);
  return layout;
}
