import type { PoolGame } from '@/services/api/models';

import { buildEditedGame } from './games';
import { getChangedGameIds, isSameSelection, partitionByGame, subtractChoices } from './selections';
import type {
  DisplayedPick,
  PendingEdit,
  PickSetId,
  PickTarget,
  SavedPick,
  Selection,
} from './types';

export function getPickSetKey({ entryId, week }: Omit<PickSetId, 'poolId'>): string {
  return `${entryId}/${week}`;
}

export function getEditedGameIds(edit: PendingEdit): Set<string> {
  return new Set(edit.games.map((game) => game.id));
}

/** Returns the edit that turns `before` into `after`. `games` are those of the week. */
export function buildEdit(
  target: PickTarget,
  games: PoolGame[],
  { before, after }: { before: Selection[]; after: Selection[] },
): PendingEdit {
  const changedGameIds = getChangedGameIds(before, after);
  return {
    target,
    selections: after,
    games: games.filter((game) => changedGameIds.has(game.id)).map(buildEditedGame),
    discardedSelections: subtractChoices(before, after),
  };
}

/** Whether `edit` waits for a connection or a retry, as opposed to being sent now. */
export function isEditDelayed(edit: PendingEdit | undefined, isOnline: boolean): boolean {
  return edit !== undefined && (!isOnline || edit.hasFailed === true);
}

/** Whether `edit` picks a Survivor team that `other` removes from another week. */
function dependsOnEdit(edit: PendingEdit, other: PendingEdit): boolean {
  if (edit === other || edit.target.format !== 'survivor') return false;
  const freedTeams = (other.discardedSelections ?? []).map(({ team }) => team);
  return edit.selections.some(({ team }) => freedTeams.includes(team));
}

/** Returns the edit of `entryId` to send next: the oldest that depends on no other, if any. */
export function findNextEdit(edits: PendingEdit[], entryId: string): PendingEdit | undefined {
  const entryEdits = edits.filter(({ target }) => target.entryId === entryId);
  return (
    entryEdits.find((edit) => !entryEdits.some((other) => dependsOnEdit(edit, other))) ??
    entryEdits[0]
  );
}

/**
 * Returns the pick set that `edit` makes of `selections`. Pick'em games are independent, so its
 * edits merge by game. In the other formats the picks constrain each other, so the edit replaces,
 * unless it changes only the prediction.
 */
function applyEdit(selections: Selection[], edit: PendingEdit): Selection[] {
  if (edit.target.format !== 'pickem' && edit.games.length > 0) return edit.selections;
  const gameIds = getEditedGameIds(edit);
  const [, untouchedSelections] = partitionByGame(selections, gameIds);
  const [editedSelections] = partitionByGame(edit.selections, gameIds);
  return [...untouchedSelections, ...editedSelections];
}

export function combineEdits(earlier: PendingEdit | undefined, later: PendingEdit): PendingEdit {
  if (!earlier) return later;
  const laterGameIds = getEditedGameIds(later);
  const { discardedSelections = [] } = later;
  return {
    ...earlier,
    ...later,
    selections: applyEdit(earlier.selections, later),
    games: [...earlier.games.filter((game) => !laterGameIds.has(game.id)), ...later.games],
    discardedSelections: [
      ...subtractChoices(earlier.discardedSelections ?? [], discardedSelections),
      ...discardedSelections,
    ],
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
