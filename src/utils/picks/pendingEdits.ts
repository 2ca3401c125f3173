import { getChangedGameIds, isSameSelection, partitionByGame } from './selections';
import type { DisplayedPick, PendingEdit, PickSetId, SavedPick, Selection } from './types';

export function getPickSetKey({ entryId, week }: Omit<PickSetId, 'poolId'>): string {
  return `${entryId}/${week}`;
}

export function getEditedGameIds(edit: PendingEdit): Set<string> {
  return new Set(edit.games.map((game) => game.id));
}

/**
 * Returns the pick set that `edit` makes of `selections`. Pick'em games are independent, so its
 * edits merge by game. In the other formats the picks constrain each other, so the edit replaces,
 * unless it changes only the prediction.
 */
export function applyEdit(selections: Selection[], edit: PendingEdit): Selection[] {
  if (edit.target.format !== 'pickem' && edit.games.length > 0) return edit.selections;
  const gameIds = getEditedGameIds(edit);
  const [, untouchedSelections] = partitionByGame(selections, gameIds);
  const [editedSelections] = partitionByGame(edit.selections, gameIds);
  return [...untouchedSelections, ...editedSelections];
}

export function combineEdits(earlier: PendingEdit | undefined, later: PendingEdit): PendingEdit {
  if (!earlier) return later;
  const laterGameIds = getEditedGameIds(later);
  return {
    ...earlier,
    ...later,
    selections: applyEdit(earlier.selections, later),
    games: [...earlier.games.filter((game) => !laterGameIds.has(game.id)), ...later.games],
  };
}

/** Returns the part of `edit` that differs from `selections`, or undefined if there is none. */
export function trimEdit(edit: PendingEdit, selections: Selection[]): PendingEdit | undefined {
  const changedGameIds = getChangedGameIds(edit.selections, selections);
  const games = edit.games.filter((game) => changedGameIds.has(game.id));
  return games.length > 0 || edit.prediction ? { ...edit, games, hasFailed: false } : undefined;
}

export function listDisplayedPicks(savedPicks: SavedPick[], edit?: PendingEdit): DisplayedPick[] {
  const selections = edit ? applyEdit(savedPicks, edit) : savedPicks;
  return selections.map((selection) => {
    const savedPick = savedPicks.find((pick) => isSameSelection(pick, selection));
    return savedPick
      ? { ...savedPick, isPending: false }
      : { ...selection, source: 'member', points: null, outcome: null, isPending: true };
  });
}
