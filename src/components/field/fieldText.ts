import type { FieldEntry } from '@/hooks/field/useField';
import type { PoolGame } from '@/services/api/models';
import { formatPoints } from '@/utils/formatNumber';
import { pluralize } from '@/utils/formatText';
import { describeSelection } from '@/utils/picks/games';

import type { FieldLayout } from './fieldLayout';
import { OUTCOMES, SOURCES } from './pickAppearance';

/** The line under an entry's name. It repeats a single pick, which may be scrolled out of view. */
export function getEntryNote(entry: FieldEntry, { games, hasSinglePick }: FieldLayout) {
  if (entry.eliminated) return `Out in week ${entry.eliminatedWeek}`;
  if (!hasSinglePick) return undefined;
  const [pick] = entry.cells.flatMap((cell) => cell.picks);
  const game = games.find(({ id }) => id === pick?.gameId);
  return pick && game && describeSelection(pick, game);
}

/** A whole row, for screen readers. */
export function describeFieldEntry(entry: FieldEntry, games: PoolGame[]): string {
  const pickTexts = entry.cells
    .flatMap((cell) => cell.picks)
    .map((pick) => {
      const game = games.find(({ id }) => id === pick.gameId);
      const marks = [pick.outcome && OUTCOMES[pick.outcome].label, SOURCES[pick.source]?.label];
      return [game && describeSelection(pick, game), ...marks].filter(Boolean).join(', ');
    });
  const hiddenCount = entry.cells.filter(({ isHidden }) => isHidden).length;
  return [
    `${entry.entryName}${entry.isMine ? ' (you)' : ''}, ${formatPoints(entry.weekPoints)} this week`,
    entry.eliminated && `Out in week ${entry.eliminatedWeek}`,
    ...pickTexts,
    hiddenCount > 0 && `${pluralize(hiddenCount, 'game')} hidden`,
    entry.totalPointsPrediction !== null && `Tiebreak ${entry.totalPointsPrediction}`,
  ]
    .filter(Boolean)
    .join('. ');
}
