import { OUTCOME_MARKS, SOURCE_MARKS } from '@/constants/pickMarks';
import type { FieldEntry } from '@/hooks/field/useField';
import { formatPoints } from '@/utils/formatNumber';
import { formatEntryName, pluralize } from '@/utils/formatText';
import { describeSelection } from '@/utils/picks/games';

import type { FieldLayout } from './fieldLayout';

function describeElimination({ eliminated, eliminatedWeek }: FieldEntry): string | undefined {
  return eliminated ? `Out in week ${eliminatedWeek}` : undefined;
}

/** The text under an entry's name. It repeats a single pick, which may be scrolled out of view. */
export function getEntryNote(entry: FieldEntry, { games, hasSinglePick }: FieldLayout) {
  const [pick] = hasSinglePick ? entry.cells.flatMap((cell) => cell.picks) : [];
  const game = games.find(({ id }) => id === pick?.gameId);
  const lines = [pick && game && describeSelection(pick, game), describeElimination(entry)];
  return lines.filter(Boolean).join('\n');
}

/** A whole row, for screen readers. */
export function describeFieldEntry(entry: FieldEntry, games: FieldLayout['games']): string {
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
  return [
    `${formatEntryName(entry)}, ${formatPoints(entry.weekPoints)} this week`,
    describeElimination(entry),
    ...pickTexts,
    hiddenCount > 0 && `${pluralize(hiddenCount, 'game')} hidden`,
    entry.totalPointsPrediction !== null && `Tiebreak ${entry.totalPointsPrediction}`,
  ]
    .filter(Boolean)
    .join('. ');
}
