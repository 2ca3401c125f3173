import { OUTCOME_MARKS, SOURCE_MARKS } from '@/constants/pickMarks';
import type { FieldEntry } from '@/hooks/field/useField';
import { formatPoints } from '@/utils/formatNumber';
import { abbreviateName, formatEntryName, pluralize } from '@/utils/formatText';
import { describeSelection } from '@/utils/picks/games';

import type { FieldLayout } from './fieldLayout';

function describeElimination({ eliminated, eliminatedWeek }: FieldEntry): string | undefined {
  return eliminated ? `Out in week ${eliminatedWeek}` : undefined;
}

/** The lines under an entry's name. They repeat a sparse row's picks, which may be out of view. */
export function listEntryNotes(entry: FieldEntry, { games, isSparse }: FieldLayout): string[] {
  const picks = isSparse ? entry.cells.flatMap((cell) => cell.picks) : [];
  const pickLines = picks.map((pick) => {
    if (pick.playerName !== null) return abbreviateName(pick.playerName);
    const game = games.find(({ id }) => id === pick.gameId);
    return game && describeSelection(pick, game);
  });
  return [...pickLines, describeElimination(entry)].filter((line) => line !== undefined);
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
    ...listEntryNotes(entry, layout),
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
