import type { PoolGame } from '@/services/api/models';

import type { EditedGame, Selection, Team } from './types';
import { formatSpread } from '../formatNumber';
import { formatKickoff } from '../formatTime';

export const PICKS_LOCKED_MESSAGE = 'Picks are locked';

type Matchup = Pick<PoolGame, 'away' | 'home'>;

/** "Chiefs @ Bills" */
export function formatMatchup({ away, home }: Matchup): string {
  return `${away.nickname} @ ${home.nickname}`;
}

export function getTeam({ away, home }: Matchup, abbreviation: string): Team {
  return abbreviation === home.abbreviation ? home : away;
}

export function buildEditedGame({ id, away, home, lockTime }: PoolGame): EditedGame {
  return { id, away, home, lockTime };
}

export function getTeamLine(game: PoolGame, abbreviation: string): number {
  return abbreviation === game.homeTeam ? game.homeLine : -game.homeLine;
}

/** Returns "Postponed", "Cancelled" or "Moved" for a game that takes no new pick. */
export function getVoidLabel({ status, isMoved }: PoolGame): string | undefined {
  if (isMoved) return 'Moved';
  if (status === 'postponed') return 'Postponed';
  return status === 'cancelled' ? 'Cancelled' : undefined;
}

export function isGameOpen(game: PoolGame): boolean {
  return !game.isLocked && getVoidLabel(game) === undefined;
}

/** Returns the reason that `game` takes no new pick, or undefined while it is open. */
export function getClosedReason(game: PoolGame): string | undefined {
  const voidLabel = getVoidLabel(game);
  if (voidLabel) return `This game was ${voidLabel.toLowerCase()}`;
  return game.isLocked ? PICKS_LOCKED_MESSAGE : undefined;
}

/** Returns the earliest lock time in epoch milliseconds, or undefined without a game. */
export function getEarliestLockTime(games: Pick<PoolGame, 'lockTime'>[]): number | undefined {
  const lockTimes = games.map((game) => Date.parse(game.lockTime));
  return lockTimes.length > 0 ? Math.min(...lockTimes) : undefined;
}

/** "Chiefs", "Chiefs by 7", "Chiefs at weight 12" or a player's name. */
export function describeSelection(selection: Selection, game: EditedGame): string {
  const { nickname } = getTeam(game, selection.team);
  if (selection.margin !== null) return `${nickname} by ${selection.margin}`;
  if (selection.confidence !== null) return `${nickname} at weight ${selection.confidence}`;
  return selection.playerName ?? nickname;
}

export function hasScore({ status }: PoolGame): boolean {
  return status === 'live' || status === 'final';
}

/** Returns null before kickoff. */
export function getTeamScore(game: PoolGame, abbreviation: string): number | null {
  if (!hasScore(game)) return null;
  return abbreviation === game.homeTeam ? game.homeScore : game.awayScore;
}

/**
 * A pool that scores against the spread counts a missing line as even. Others show a line only as
 * a guide to an open game: beside a result, it would look like part of the scoring.
 */
export function formatTeamLine(game: PoolGame, abbreviation: string, usesSpread: boolean): string {
  const isShown = usesSpread || (game.hasLine && !game.isLocked);
  return isShown ? formatSpread(getTeamLine(game, abbreviation)) : '';
}

/** "Postponed", "Final", "Live", "Locked", or the kickoff of an open game. */
export function describeGameState(game: PoolGame, now: number): string {
  if (game.status === 'final') return 'Final';
  if (game.status === 'live') return 'Live';
  return getVoidLabel(game) ?? (game.isLocked ? 'Locked' : formatKickoff(game.kickoff, now));
}

/** "KC 7, BUF 10 · Live", or "KC @ BUF · Today 4:25 PM" */
export function formatScoreLine(game: PoolGame, now: number): string {
  const { awayTeam, homeTeam, awayScore, homeScore } = game;
  if (!hasScore(game)) {
    return `${awayTeam} @ ${homeTeam} · ${getVoidLabel(game) ?? formatKickoff(game.kickoff, now)}`;
  }
  const score = `${awayTeam} ${awayScore ?? 0}, ${homeTeam} ${homeScore ?? 0}`;
  return `${score} · ${describeGameState(game, now)}`;
}
