import type { PoolGame } from '@/services/api/models';

import { formatMatchup, getVoidLabel, isGameOpen } from './games';
import { buildSelection } from './selections';
import type { SavedPick, Selection } from './types';
import { describeRange, parseNumberInRange } from '../numberRange';

/** `weight` is null for a game that has no pick and can no longer take one. */
export type RankedGame = { game: PoolGame; team: string | undefined; weight: number | null };

/** Returns the weights in 1..`maxWeight` that are not in `usedWeights`, highest first. */
export function listFreeWeights(maxWeight: number, usedWeights: (number | null)[]): number[] {
  const weights = Array.from({ length: maxWeight }, (_, index) => maxWeight - index);
  return weights.filter((weight) => !usedWeights.includes(weight));
}

function sortByWeight(rows: RankedGame[]): RankedGame[] {
  return [...rows].sort((first, second) => (second.weight ?? 0) - (first.weight ?? 0));
}

export function isMovable({ game, weight }: RankedGame): boolean {
  return !game.isLocked && weight !== null;
}

/** Gives `selections` the highest weights that `lockedSelections` leave free, in the same order. */
export function reweightSelections(
  selections: Selection[],
  lockedSelections: Selection[],
  maxWeight: number,
): Selection[] {
  const lockedWeights = lockedSelections.map((selection) => selection.confidence);
  const weights = listFreeWeights(maxWeight, lockedWeights);
  return [...selections]
    .sort((first, second) => (second.confidence ?? 0) - (first.confidence ?? 0))
    .map((selection, index) => ({ ...selection, confidence: weights[index] ?? null }));
}

/**
 * Orders the week by weight. The server stores no weight for a game without a pick, so open ones
 * take the highest free weights: in the order of `preferredOrder` (game ids), then of kickoff.
 */
export function rankGames(
  games: PoolGame[],
  selections: Selection[],
  preferredOrder: string[] = [],
): RankedGame[] {
  const selectionsByGameId = new Map(selections.map((selection) => [selection.gameId, selection]));
  const usedWeights = selections.map((selection) => selection.confidence);
  const freeWeights = listFreeWeights(games.length, usedWeights);
  const openGameIds = games.filter(isGameOpen).map((game) => game.id);
  const unpickedGameIds = [...new Set([...preferredOrder, ...openGameIds])].filter(
    (gameId) => openGameIds.includes(gameId) && !selectionsByGameId.has(gameId),
  );

  return sortByWeight(
    games.map((game) => {
      const selection = selectionsByGameId.get(game.id);
      const weight = selection?.confidence ?? freeWeights[unpickedGameIds.indexOf(game.id)] ?? null;
      return { game, team: selection?.team, weight };
    }),
  );
}

/** Returns the weights that the movable rows get from a reorder, highest first. */
export function listMovableWeights(rows: RankedGame[]): number[] {
  const lockedWeights = rows.filter((row) => !isMovable(row)).map((row) => row.weight);
  return listFreeWeights(rows.length, lockedWeights).slice(0, rows.filter(isMovable).length);
}

/** Moves a game to `index` among the movable rows. Locked rows keep their weights. */
export function moveGame(rows: RankedGame[], gameId: string, index: number): RankedGame[] {
  const weights = listMovableWeights(rows);
  const movableRows = rows.filter(isMovable);
  const order = movableRows.filter((row) => row.game.id !== gameId);
  order.splice(index, 0, ...movableRows.filter((row) => row.game.id === gameId));
  const reweightedRows = order.map((row, position) => ({
    ...row,
    weight: weights[position] ?? null,
  }));
  return sortByWeight([...rows.filter((row) => !isMovable(row)), ...reweightedRows]);
}

/** Moves the row at index `from` to the movable position nearest to index `to`. */
export function dropRow(rows: RankedGame[], from: number, to: number): RankedGame[] {
  const draggedRow = rows[from];
  if (!draggedRow) return rows;
  const rowsAbove = rows.filter((row) => row !== draggedRow).slice(0, to);
  return moveGame(rows, draggedRow.game.id, rowsAbove.filter(isMovable).length);
}

export function listRankedSelections(rows: RankedGame[]): Selection[] {
  return rows.flatMap(({ game, team, weight }) =>
    team ? [buildSelection({ gameId: game.id, team, confidence: weight })] : [],
  );
}

/** Returns the duplicate-weight message if another of `rows` has the weight of `row`. */
function describeDuplicateWeight(row: RankedGame, rows: RankedGame[]): string | undefined {
  const other = rows.find(({ game, weight }) => game.id !== row.game.id && weight === row.weight);
  if (!other) return undefined;
  return `${formatMatchup(other.game)} also has weight ${row.weight}. Use each weight once.`;
}

/** Sums the weights that are won or can still be. */
export function sumPossiblePoints(rows: RankedGame[], picks: SavedPick[]): number {
  const pointsByGameId = new Map(picks.map((pick) => [pick.gameId, pick.points]));
  return rows
    .filter(({ game }) => getVoidLabel(game) === undefined)
    .reduce((total, { game, weight }) => total + (pointsByGameId.get(game.id) ?? weight ?? 0), 0);
}

/** Applies typed weights, by game id, to the picked rows. Returns the errors by game id too. */
export function parseTypedWeights(rows: RankedGame[], texts: Partial<Record<string, string>>) {
  const range = { min: 1, max: rows.length, step: 1 } as const;
  const typedRows = rows.map((row) => {
    const text = isMovable(row) ? texts[row.game.id] : undefined;
    return text === undefined ? row : { ...row, weight: parseNumberInRange(text, range) };
  });
  const pickedRows = typedRows.filter((row) => row.team !== undefined);
  const errors = new Map<string, string>();
  for (const row of pickedRows) {
    const error =
      row.weight === null ? describeRange(range) : describeDuplicateWeight(row, pickedRows);
    if (error) errors.set(row.game.id, error);
  }
  return { typedRows, errors };
}
