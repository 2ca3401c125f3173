import type { Pool } from '@/services/api/models';
import type { Schema } from '@/services/api/types';
import { formatOrdinal } from '@/utils/formatNumber';
import { pluralize } from '@/utils/formatText';
import { getWeekLabel } from '@/utils/weeks';

import { formatTotal } from './standingText';

/** "Wen", "Wen and Sol", or the listed names and "3 others". */
export function formatWinners({
  winners,
  winnerCount,
}: {
  winners: { entryName: string }[];
  winnerCount: number;
}): string {
  const names = winners.map(({ entryName }) => entryName);
  if (winnerCount > names.length) names.push(pluralize(winnerCount - names.length, 'other'));
  const lastName = names.pop() ?? '';
  return names.length > 0 ? `${names.join(', ')} and ${lastName}` : lastName;
}

/** "Week 8 winner" or "Week 8 winners" */
export function formatWinnersTitle(pool: Pool, { week, winnerCount }: Schema<'WeekWinnersPublic'>) {
  return `${getWeekLabel(pool, week)} ${winnerCount === 1 ? 'winner' : 'winners'}`;
}

export function describeMover({ entryName, previousRank, rank }: Schema<'RankChangePublic'>) {
  return `${entryName}, up ${previousRank - rank} to ${formatOrdinal(rank)}`;
}

export function buildRecapText(recap: Schema<'WeekRecapPublic'>, pool: Pool): string {
  const topLines = recap.topEntries.map(
    ({ rank, entryName, points }) => `${rank}. ${entryName}: ${formatTotal(points, pool.format)}`,
  );
  return [
    `${pool.name}\n${formatWinnersTitle(pool, recap)}: ${formatWinners(recap)}`,
    topLines.join('\n'),
    recap.biggestMover && `Biggest mover: ${describeMover(recap.biggestMover)}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
