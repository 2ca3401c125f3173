import type { Selection } from './types';

type SelectionFields = Pick<Selection, 'gameId' | 'team'> & Partial<Selection>;

/** Fills the fields that a format does not use with null, and omits those of a saved pick. */
export function buildSelection(fields: SelectionFields): Selection {
  const { gameId, team, confidence = null, margin = null, playerName = null } = fields;
  return { gameId, team, confidence, margin, playerName };
}

/** A pick set holds one selection per key: one per game, or one per player in Touchdown Calls. */
export function getSlotKey({ gameId, team, playerName }: SelectionFields): string {
  return playerName ? `${gameId}/${team}/${playerName}` : gameId;
}

export function isSameSelection(first: Selection, second: Selection): boolean {
  return (
    getSlotKey(first) === getSlotKey(second) &&
    first.team === second.team &&
    first.confidence === second.confidence &&
    first.margin === second.margin
  );
}

export function subtractSelections(selections: Selection[], others: Selection[]): Selection[] {
  return selections.filter(
    (selection) => !others.some((other) => isSameSelection(selection, other)),
  );
}

/** `subtractSelections`, but a selection that differs only in its weight counts as the same. */
export function subtractChoices(selections: Selection[], others: Selection[]): Selection[] {
  return selections.filter(
    (selection) =>
      !others.some((other) =>
        isSameSelection(selection, { ...other, confidence: selection.confidence }),
      ),
  );
}

/** Returns the selections whose slot is empty in `others`. */
export function subtractSlots(selections: Selection[], others: Selection[]): Selection[] {
  const slotKeys = new Set(others.map(getSlotKey));
  return selections.filter((selection) => !slotKeys.has(getSlotKey(selection)));
}

/** Adds `selection`, in place of the one in its slot. */
export function upsertSelection(selections: Selection[], selection: Selection): Selection[] {
  return [...subtractSlots(selections, [selection]), selection];
}

/** Returns the ids of the games on which the two pick sets differ. */
export function getChangedGameIds(first: Selection[], second: Selection[]): Set<string> {
  const changes = [...subtractSelections(first, second), ...subtractSelections(second, first)];
  return new Set(changes.map((selection) => selection.gameId));
}

/** Returns the selections that are on `gameIds`, then the others. */
export function partitionByGame(
  selections: Selection[],
  gameIds: Set<string>,
): [Selection[], Selection[]] {
  return [
    selections.filter((selection) => gameIds.has(selection.gameId)),
    selections.filter((selection) => !gameIds.has(selection.gameId)),
  ];
}

/** Removes `selection` if it is in the pick set. Otherwise adds it, as `upsertSelection` does. */
export function toggleSelection(selections: Selection[], selection: Selection): Selection[] {
  const others = subtractSelections(selections, [selection]);
  return others.length < selections.length ? others : upsertSelection(selections, selection);
}

/** Makes `selection` the week's only pick, or removes it if it already is. */
export function toggleSingleSelection(selections: Selection[], selection: Selection): Selection[] {
  return subtractSelections([selection], selections);
}
