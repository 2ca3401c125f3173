import type { PoolFormat } from '@/constants/formats';
import type { Standing, StandingsPage } from '@/hooks/standings/useStandings';
import type { Pool } from '@/services/api/models';
import {
  formatOrdinal,
  formatPoints,
  formatRecord,
  formatSignedPoints,
} from '@/utils/formatNumber';
import { formatEntryName } from '@/utils/formatText';

import { getTableRules } from './tableRules';

/** "2 pts", "1 win", "−7 pts" */
export function formatTotal(points: number, format: PoolFormat): string {
  const { unit } = getTableRules(format);
  return `${formatPoints(points)} ${Math.abs(points) === 1 ? unit : `${unit}s`}`;
}

/** Positive when the entry rose. */
export function getRankChange({ rank, previousRank }: Standing): number {
  return previousRank === null ? 0 : previousRank - rank;
}

/** "up 3" or "down 1" */
export function describeRankChange(change: number): string {
  return `${change > 0 ? 'up' : 'down'} ${Math.abs(change)}`;
}

export function describeStatus({ isSoleSurvivor, eliminatedWeek }: Standing): string {
  if (isSoleSurvivor) return 'Winner';
  return eliminatedWeek === null ? 'Alive' : `Eliminated in week ${eliminatedWeek}`;
}

export function hasScoredPicks({ wins, losses, ties }: Pick<Standing, 'wins' | 'losses' | 'ties'>) {
  return wins + losses + ties > 0;
}

/** Explains the order of the first two `standings`, if they have equal points. */
export function describeTie([first, second]: Standing[]): string | undefined {
  if (!first || first.points !== second?.points || first.eliminatedWeek !== second.eliminatedWeek) {
    return undefined;
  }
  const reason = first.tiebreak === second.tiebreak ? 'earlier entry' : 'lower tiebreak';
  return `Tied on points, so the ${reason} wins.`;
}

/** The line under an entry's name. */
export function listStandingNotes(standing: Standing, format: PoolFormat): string[] {
  const { adjustmentPoints, eliminated, isWeekWinner, predictionError, tiebreak } = standing;
  return [
    eliminated && describeStatus(standing),
    isWeekWinner && 'Week winner',
    getTableRules(format).hasTiebreak &&
      hasScoredPicks(standing) &&
      `Tiebreak: off by ${formatPoints(tiebreak)}`,
    predictionError !== null && `Tiebreak: off by ${predictionError}`,
    adjustmentPoints !== 0 && `${formatSignedPoints(adjustmentPoints)} adjustment`,
  ].filter((note) => note !== false);
}

/** A table row, for screen readers. */
export function describeStanding(standing: Standing, format: PoolFormat): string {
  const { detail } = getTableRules(format);
  const change = getRankChange(standing);
  return [
    formatOrdinal(standing.rank),
    formatEntryName(standing),
    formatTotal(standing.points, format),
    detail === 'record' && `record ${formatRecord(standing.wins, standing.losses, standing.ties)}`,
    detail === 'status' && !standing.eliminated && describeStatus(standing),
    change !== 0 && describeRankChange(change),
    ...listStandingNotes(standing, format),
  ]
    .filter(Boolean)
    .join(', ');
}

/** The gap to the best other entry, as in "2 pts behind Priya N.", or the week in which the entry was eliminated. */
export function describeGap(standing: Standing, page: StandingsPage, pool: Pool) {
  if (standing.eliminated) return describeStatus(standing);
  const rival = page.items.find(({ entryId }) => entryId !== standing.entryId);
  if (!rival) return formatTotal(standing.points, pool.format);
  const lead = standing.points - rival.points;
  if (lead === 0) return 'Tied for the lead';
  const gap = formatTotal(Math.abs(lead), pool.format);
  return `${gap} ${lead > 0 ? 'ahead of' : 'behind'} ${rival.entryName}`;
}
