import type { Schema } from '@/services/api/types';

export type PickSetChange = Schema<'PickSetChangePublic'>;
type HistoryPick = Schema<'HistoryPickPublic'>;

/** One pick that a save added (`newValue` only), removed (`oldValue` only) or changed. */
export type ChangeLine = { key: string; subject: string; oldValue?: string; newValue?: string };

function formatPick({ team, margin, confidence, playerName }: HistoryPick): string {
  if (margin !== null) return `${team} by ${margin}`;
  if (confidence !== null) return `${team} for ${confidence}`;
  return playerName ?? team;
}

/** A game takes one team pick, but any number of touchdown calls. */
function getPickKey({ gameId, team, playerName }: HistoryPick): string {
  return playerName === null ? gameId : `${gameId} ${team} ${playerName}`;
}

export function listChangeLines(change: PickSetChange): ChangeLine[] {
  const lines = new Map<string, ChangeLine>();

  function addPick(pick: HistoryPick, side: 'oldValue' | 'newValue') {
    const key = getPickKey(pick);
    lines.set(key, { ...lines.get(key), key, subject: pick.gameLabel, [side]: formatPick(pick) });
  }

  for (const pick of change.removedPicks) addPick(pick, 'oldValue');
  for (const pick of change.addedPicks) addPick(pick, 'newValue');
  if (change.oldPrediction !== change.newPrediction) {
    lines.set('prediction', {
      key: 'prediction',
      subject: 'Tiebreak',
      oldValue: change.oldPrediction?.toString(),
      newValue: change.newPrediction?.toString(),
    });
  }
  return [...lines.values()];
}

export function describeChangeLine({ oldValue, newValue }: ChangeLine): string {
  if (newValue === undefined) return `Removed ${oldValue}`;
  return oldValue === undefined ? `Picked ${newValue}` : `Changed ${oldValue} to ${newValue}`;
}
