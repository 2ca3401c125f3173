import { formats } from '@/constants/formats';
import type { MyEntry, Pool } from '@/services/api/models';

import { formatOrdinal, formatPoints } from './formatNumber';
import { pluralize } from './formatText';
import { formatCountdown, formatKickoff } from './formatTime';
import { getWeekLabel } from './weeks';

type PoolHeadline = { value: string; caption: string };

export function findBestEntry(pool: Pool): MyEntry | undefined {
  return [...pool.myEntries].sort((first, second) => first.rank - second.rank)[0];
}

/** Whether the user won a completed pool. Rank 1 may be only the order of joining. */
export function isChampion(pool: Pool): boolean {
  const entry = findBestEntry(pool);
  if (entry?.rank !== 1) return false;
  return pool.format === 'survivor' ? entry.isSoleSurvivor : !isScoreless(entry);
}

function isScoreless({ points, pointsLead }: MyEntry): boolean {
  return points === 0 && pointsLead === 0;
}

export function describeSurvivors(pool: Pool): string {
  return `${pool.activeEntryCount} of ${pool.entryCount} left`;
}

function describeGrid(pool: Pool): string {
  if (pool.areDigitsDrawn) return 'digits drawn';
  return pool.isGridLocked ? 'grid locked' : 'squares open';
}

function describeVariant(pool: Pool): string {
  if (pool.status === 'completed') return 'finished';
  if (pool.format === 'box') return describeGrid(pool);
  if (pool.format === 'tdcalls') return `${pool.tdPicksPerWeek} a week`;
  if (pool.format === 'survivor' && pool.status === 'active') return describeSurvivors(pool);
  if (pool.format === 'pickem' && pool.usesSpread) return 'against the spread';
  return pool.leagueName;
}

/** "Pick'em · against the spread", "Survivor · 11 of 64 left" */
export function getHeaderSubtitle(pool: Pool): string {
  return `${formats[pool.format].label} · ${describeVariant(pool)}`;
}

/** "Pick'em · Week 9 · 2 entries", "Box · Chiefs @ Bills" */
export function getCardSubtitle(pool: Pool): string {
  const { boxGame, myEntries } = pool;
  const week = pool.dueWeek ?? pool.currentWeek;
  const period =
    pool.status === 'completed' ? pool.leagueName : week !== null && getWeekLabel(pool, week);
  return [
    formats[pool.format].label,
    boxGame ? `${boxGame.away.nickname} @ ${boxGame.home.nickname}` : period,
    myEntries.length > 1 && `${myEntries.length} entries`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Until somebody scores, ranks are only the order of joining. */
function isAwaitingPoints(pool: Pool, entry: MyEntry): boolean {
  return pool.status === 'active' && isScoreless(entry);
}

function getMemberHeadline({ memberCount }: Pool): PoolHeadline {
  return { value: String(memberCount), caption: memberCount === 1 ? 'member' : 'members' };
}

/** The card's large figure. It describes the user's best entry. */
export function getCardHeadline(pool: Pool): PoolHeadline {
  const entry = findBestEntry(pool);
  if (entry && pool.format === 'box') {
    const squareCount = pool.myEntries.reduce((sum, item) => sum + item.squareCount, 0);
    return { value: String(squareCount), caption: squareCount === 1 ? 'square' : 'squares' };
  }
  if (!entry || pool.status === 'setup') return getMemberHeadline(pool);
  if (entry.isSoleSurvivor) return { value: 'Winner', caption: `of ${pool.entryCount}` };
  if (pool.format === 'survivor' || entry.eliminated) {
    return { value: entry.eliminated ? 'Out' : 'Alive', caption: describeSurvivors(pool) };
  }
  if (isAwaitingPoints(pool, entry)) return getMemberHeadline(pool);
  return { value: formatOrdinal(entry.rank), caption: `of ${pool.entryCount}` };
}

function describeBoxProgress(pool: Pool, now: number): string {
  const wonQuarters = pool.myEntries.flatMap((entry) => entry.wonQuarters);
  const [firstQuarter] = wonQuarters;
  if (wonQuarters.length > 1) return `You won ${wonQuarters.length} quarters`;
  if (firstQuarter !== undefined) return `You won the ${formatOrdinal(firstQuarter)} quarter`;
  if (pool.boxGame?.status === 'postponed') return 'Game postponed';
  if (pool.boxGame?.status === 'cancelled') return 'Game cancelled';
  if (pool.boxGame && pool.status === 'setup') {
    return `Kickoff ${formatKickoff(pool.boxGame.kickoff, now)}`;
  }
  if (!pool.areDigitsDrawn) return 'Waiting for the draw';
  return pool.status === 'completed' ? 'No quarters won' : 'No quarters won yet';
}

function describePoints(pool: Pool, entry: MyEntry): string {
  if (isAwaitingPoints(pool, entry)) return 'No points scored yet';
  const { points, pointsLead } = entry;
  const total = `${formatPoints(points)} ${points === 1 ? 'pt' : 'pts'}`;
  if (pointsLead === null) return total;
  if (pointsLead === 0) {
    return `${total} · ${pool.status === 'completed' ? 'tied on points' : 'tied for the lead'}`;
  }
  return `${total} · ${formatPoints(Math.abs(pointsLead))} ${pointsLead > 0 ? 'ahead' : 'behind'}`;
}

/** The card's last line: the deadline if there is one to meet, else how the user is doing. */
export function getCardDetail(pool: Pool, now: number): string {
  const entry = findBestEntry(pool);
  const countdown = pool.nextLockAt && formatCountdown(pool.nextLockAt, now);
  if (pool.weeks.length === 0) return 'No games yet';
  if (countdown && pool.duePickCount > 0) return `Next lock in ${countdown}`;
  if (!entry) return pool.isCommissioner ? 'You run this pool' : 'You have no entry';
  if (pool.format === 'box') return describeBoxProgress(pool, now);
  if (countdown && pool.status === 'setup') return `Starts in ${countdown}`;
  if (entry.eliminated) {
    const week = entry.eliminatedWeek;
    return week === null ? 'Eliminated' : `Eliminated in ${getWeekLabel(pool, week)}`;
  }
  return pool.format === 'survivor' ? pluralize(entry.points, 'win') : describePoints(pool, entry);
}
