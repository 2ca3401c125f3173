import { OUTCOME_MARKS, SOURCE_MARKS } from '@/constants/pickMarks';
import type { FieldEntry } from '@/hooks/field/useField';
import type { Schema } from '@/services/api/types';
import { formatPoints } from '@/utils/formatNumber';
import { abbreviateName, formatEntryName, pluralize } from '@/utils/formatText';
import { describeSelection } from '@/utils/picks/games';

import type { FieldLayout } from './fieldLayout';

export type EntryNote = { text: string; outcome?: Schema<'Outcome'> | null };

/** The lines under an entry's name. They repeat a sparse row's picks, which may be out of view. */
export function listEntryNotes(entry: FieldEntry, { games, isSparse }: FieldLayout): EntryNote[] {
  const picks = isSparse ? entry.cells.flatMap((cell) => cell.picks) : [];
  const pickNotes = picks.flatMap((pick) => {
    const { gameId, playerName, outcome } = pick;
    const game = games.find(({ id }) => id === gameId);
    if (!game) return [];
    const text = playerName === null ? describeSelection(pick, game) : abbreviateName(playerName);
    return { text, outcome };
  });
  if (!entry.eliminated) return pickNotes;
  return [...pickNotes, { text: `Out in week ${entry.eliminatedWeek}` }];
}

/** A whole row, for screen readers. It starts with the visible text, which voice control matches. */
export function describeFieldEntry(entry: FieldEntry, layout: FieldLayout): string {
  const { games } = layout;
  const pickTexts = entry.cells
    .flatMap((cell) => cell.picks)
    .map((pick) => {
      const game = games.find(({ id }) => id === pick.gameId);
      const marks = [
        pick.outcome && OUTCOME_MARKS[pick.outcome].label,
        SOURCE_MARKS[pick.source]?.label,
      ];
      return [game && describeSelection(pick, game), ...marks].filter(Boolean).join(', ');
    });
  const hiddenCount = entry.cells.filter(({ isHidden }) => isHidden).length;
  const summary = [
    formatEntryName(entry),
    ...listEntryNotes(entry, layout).map(({ text }) => text),
    `${formatPoints(entry.weekPoints)} this week`,
  ];
  return [
    summary.join(', '),
    ...pickTexts,
    hiddenCount > 0 && `${pluralize(hiddenCount, 'game')} hidden`,
    entry.totalPointsPrediction !== null && `Tiebreak ${entry.totalPointsPrediction}`,
  ]
    .filter(Boolean)
    .join('. ');
}
