import type { PoolGame } from '@/services/api/models';

import { describeSelection, getVoidLabel, isGameOpen } from './games';
import type { SavedPick, Selection } from './types';
import { formatPoints, formatRecord } from '../formatNumber';

export type Progress = { label: string; value: number; max: number };

export type ProgressInput = {
  picks: Selection[];
  games: PoolGame[];
  pickLimit: number;
  /** The name of the entry, when a commissioner picks for someone else. */
  proxyEntryName: string | undefined;
};

function buildCountProgress(value: number, max: number, verb: string): Progress {
  return { label: `${value} of ${max} ${verb}`, value, max };
}

/** A postponed or cancelled game needs no pick, so it counts only while it has one. */
export function getGameProgress({ picks, games, pickLimit }: ProgressInput, verb = 'picked') {
  const countedGames = games.filter(
    (game) => !getVoidLabel(game) || picks.some((pick) => pick.gameId === game.id),
  );
  return buildCountProgress(picks.length, Math.min(pickLimit, countedGames.length), verb);
}

export function getPlayerProgress({ picks, pickLimit }: ProgressInput): Progress {
  return buildCountProgress(picks.length, pickLimit, 'called');
}

export function getSinglePickProgress({ picks, games, proxyEntryName }: ProgressInput): Progress {
  const [pick] = picks;
  const game = games.find(({ id }) => id === pick?.gameId);
  if (!pick || !game)
    return { label: games.some(isGameOpen) ? 'No pick yet' : 'No pick', value: 0, max: 1 };
  const owner = proxyEntryName === undefined ? 'Your' : `${proxyEntryName}’s`;
  return { label: `${owner} pick: ${describeSelection(pick, game)}`, value: 1, max: 1 };
}

/** "9–5 · 9 pts", or undefined until one of `picks` is scored. */
export function describeWeekResult(picks: SavedPick[]): string | undefined {
  if (picks.every(({ outcome }) => outcome === null)) return undefined;
  const countPicks = (outcome: SavedPick['outcome']) =>
    picks.filter((pick) => pick.outcome === outcome).length;
  const record = formatRecord(countPicks('win'), countPicks('loss'), countPicks('tie'));
  const points = picks.reduce((total, pick) => total + (pick.points ?? 0), 0);
  return `${record} · ${formatPoints(points)} ${points === 1 ? 'pt' : 'pts'}`;
}
