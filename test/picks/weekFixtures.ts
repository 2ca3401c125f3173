import type { PoolGame } from '@/services/api/models';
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

export function buildRanking(weights: Record<string, number>): SavedPick[] {
  return Object.entries(weights).map(([team, confidence]) => buildTeamPick(team, { confidence }));
}

export function getWeights(picks: { team: string; confidence: number | null }[]) {
  return Object.fromEntries(picks.map(({ team, confidence }) => [team, confidence]));
}
