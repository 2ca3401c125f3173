import { listFreeWeights } from './confidence';
import { applyEdit, getEditedGameIds } from './pendingEdits';
import { buildSelection, getSlotKey, partitionByGame, subtractSlots } from './selections';
import type { PendingEdit, PickSet, Selection } from './types';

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

/**
 * Returns the pick set to send for `edit`. The edit decides its own games and the order. On the
 * other games, what another device has saved meanwhile stays, as far as the week has room for it.
 */
export function mergeEdit(saved: Pick<PickSet, 'picks' | 'pickLimit'>, edit: PendingEdit) {
  const savedSelections = saved.picks.map(buildSelection);
  const [, uneditedSelections] = partitionByGame(savedSelections, getEditedGameIds(edit));
  const selections = applyEdit(savedSelections, edit).map((selection) => {
    const savedSelection = uneditedSelections.find(
      (other) => getSlotKey(other) === getSlotKey(selection),
    );
    return { ...(savedSelection ?? selection), confidence: selection.confidence };
  });
  const freeSlotCount = Math.max(0, saved.pickLimit - selections.length);
  const additions = subtractSlots(uneditedSelections, selections).slice(0, freeSlotCount);
  return edit.target.format === 'confidence'
    ? appendWeighted(selections, additions, saved.pickLimit)
    : [...selections, ...additions];
}
