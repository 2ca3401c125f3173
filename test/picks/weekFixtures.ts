import type { PoolFormat } from '@/constants/formats';
import type { PoolGame } from '@/services/api/models';
import { buildEdit } from '@/utils/picks/pendingEdits';
import { buildSelection } from '@/utils/picks/selections';
import type { SavedPick } from '@/utils/picks/types';

import { buildGame, getTimeInHours } from '../fixtures/games';
import { buildPick } from '../fixtures/picks';

const MATCHUPS = ['KC-BUF', 'PHI-DAL', 'SF-SEA', 'MIN-CHI', 'GB-DET', 'MIA-NYJ'];

export function getGameId(team: string): string {
  return `game-1-${MATCHUPS.find((matchup) => matchup.split('-').includes(team))}`;
}

/** The first games of MATCHUPS, which kick off 3, 4, 5… hours from now. */
export function buildWeek(gameCount = 4): PoolGame[] {
  return MATCHUPS.slice(0, gameCount).map((matchup, index) => {
    const [awayTeam, homeTeam] = matchup.split('-');
    return buildGame({ awayTeam, homeTeam, kickoff: getTimeInHours(3 + index) });
  });
}

export function buildTeamPick(team: string, fields: Partial<SavedPick> = {}): SavedPick {
  return buildPick({ gameId: getGameId(team), team, ...fields });
}

export function buildPicks(...teams: string[]): SavedPick[] {
  return teams.map((team) => buildTeamPick(team));
}

/** The edit that turns `before` into `after`, in a week of six games. */
export function buildWeekEdit(format: PoolFormat, before: SavedPick[], after: SavedPick[]) {
  const target = { poolId: 'pool-1', poolName: 'Office', entryId: 'entry-1', week: 1, format };
  const change = { before: before.map(buildSelection), after: after.map(buildSelection) };
  return buildEdit(target, buildWeek(6), change);
}

export function buildRanking(weights: Record<string, number>): SavedPick[] {
  return Object.entries(weights).map(([team, confidence]) => buildTeamPick(team, { confidence }));
}

export function getWeights(picks: { team: string; confidence: number | null }[]) {
  return Object.fromEntries(picks.map(({ team, confidence }) => [team, confidence]));
}
