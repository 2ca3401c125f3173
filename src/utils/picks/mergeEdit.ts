import { listFreeWeights } from './confidence';
import { getEditedGameIds } from './pendingEdits';
import { buildSelection, partitionByGame, subtractChoices, subtractSlots } from './selections';
import type { PendingEdit, Selection } from './types';

type SavedSelections = { picks: Selection[]; pickLimit: number };

/** Appends `additions`. Each keeps its weight if that is free, and else takes the highest free. */
function appendWeighted(selections: Selection[], additions: Selection[], maxWeight: number) {
  const usedWeights = selections.map(({ confidence }) => confidence);
  const freeWeights = listFreeWeights(maxWeight, [
    ...usedWeights,
    ...additions.map(({ confidence }) => confidence),
  ]);
  const reweightedAdditions = additions.map((addition) =>
    usedWeights.includes(addition.confidence)
      ? { ...addition, confidence: freeWeights.shift() ?? null }
      : addition,
  );
  return [...selections, ...reweightedAdditions];
}

/** Returns the `savedSelections` that `edit` keeps. Those that were on screen come first. */
function listUneditedSelections(savedSelections: Selection[], edit: PendingEdit): Selection[] {
  const [onEditedGames, onOtherGames] = partitionByGame(savedSelections, getEditedGameIds(edit));
  // A game takes several Touchdown Calls, so an edit of one leaves the others.
  const calls = onEditedGames.filter(({ playerName }) => playerName !== null);
  const selections = [...subtractChoices(calls, edit.discardedSelections ?? []), ...onOtherGames];
  const unseenSelections = subtractSlots(selections, edit.selections);
  return [...subtractSlots(selections, unseenSelections), ...unseenSelections];
}

/**
 * Returns the pick set to send for `edit`. The edit decides its own games. On the other games,
 * what another device has saved meanwhile stays, as far as the week has room for it.
 */
export function mergeEdit(saved: SavedSelections, edit: PendingEdit): Selection[] {
  const [editedSelections] = partitionByGame(edit.selections, getEditedGameIds(edit));
  const uneditedSelections = listUneditedSelections(saved.picks.map(buildSelection), edit);
  const freeSlotCount = Math.max(0, saved.pickLimit - editedSelections.length);
  const additions = subtractSlots(uneditedSelections, editedSelections).slice(0, freeSlotCount);
  return edit.target.format === 'confidence'
    ? appendWeighted(editedSelections, additions, saved.pickLimit)
    : [...editedSelections, ...additions];
}

/** Returns the saved picks that a save of `edit` deletes although the user did not remove them. */
export function listOverwrittenSelections(saved: SavedSelections, edit: PendingEdit): Selection[] {
  const { discardedSelections = [] } = edit;
  const knownSelections = [...mergeEdit(saved, edit), ...discardedSelections];
  return subtractChoices(saved.picks.map(buildSelection), knownSelections);
}
