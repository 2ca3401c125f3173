import type { NewPool } from '@/schemas/newPool';
import type { LeagueSeason } from '@/services/api/models';
import type { Schema } from '@/services/api/types';
import { formatKickoff } from '@/utils/formatTime';
import { formatMatchup } from '@/utils/picks/games';
import { getWeekLabel } from '@/utils/weeks';

type LeagueGame = Schema<'GamePublic'>;

export type ScheduleReview = {
  summary: string;
  /** A consequence that the commissioner should know before creating the pool. */
  warning?: string;
  /** Why nobody could play the pool as it is configured. */
  error?: string;
};

export function isUpcomingGame(game: LeagueGame, now: number): boolean {
  return game.status === 'scheduled' && Date.parse(game.kickoff) > now;
}

function isStartedGame(game: LeagueGame, now: number): boolean {
  return !['postponed', 'cancelled'].includes(game.status) && !isUpcomingGame(game, now);
}

function reviewPrivateSchedule(pool: NewPool, now: number): ScheduleReview {
  if (pool.format !== 'box') return { summary: 'Private schedule' };
  const kickoff = formatKickoff(pool.kickoff, now);
  return { summary: `${pool.awayTeam.trim()} @ ${pool.homeTeam.trim()} · ${kickoff}` };
}

function reviewBoxGame(game: LeagueGame, now: number): ScheduleReview {
  return {
    summary: `${formatMatchup(game)} · ${formatKickoff(game.kickoff, now)}`,
    error: isUpcomingGame(game, now)
      ? undefined
      : 'This game is no longer open. Go back and choose another.',
  };
}

function describeWeeks(pool: NewPool, league: LeagueSeason, startWeek: number): string {
  const startsInPlayoffs = league.weeks.some(
    ({ week, isPlayoff }) => week === startWeek && isPlayoff,
  );
  const startLabel = getWeekLabel(league, startWeek);
  if (pool.endWeek === null && (pool.includesPlayoffs || startsInPlayoffs)) {
    return `${startLabel} through the playoffs`;
  }
  const endWeek = pool.endWeek ?? league.defaultEndWeek;
  return endWeek === startWeek ? startLabel : `${startLabel} to ${getWeekLabel(league, endWeek)}`;
}

function reviewWeeks(
  pool: NewPool,
  league: LeagueSeason,
  games: LeagueGame[],
  now: number,
): ScheduleReview {
  const startWeek = pool.startWeek ?? league.defaultStartWeek;
  const startLabel = getWeekLabel(league, startWeek);
  const summary = `${league.name} · ${describeWeeks(pool, league, startWeek)}`;
  if (!games.some((game) => isStartedGame(game, now))) return { summary };
  if (!games.some((game) => isUpcomingGame(game, now))) {
    return {
      summary,
      error: `${startLabel} has no games left to pick. Go back and choose a later first week.`,
    };
  }
  if (pool.lockRule === 'weekStart') {
    return {
      summary,
      error: `${startLabel} has started, so nobody could pick in it. Lock picks at each game’s kickoff, or choose a later first week.`,
    };
  }
  return {
    summary,
    warning: `${startLabel} is under way, so the rules are final once you create the pool. You can still change the note and who sees picks.`,
  };
}

/** `games` are those of the pool's first week, or of the week of its Box game. */
export function reviewSchedule(
  pool: NewPool,
  league: LeagueSeason | undefined,
  games: LeagueGame[],
  now: number,
): ScheduleReview {
  if (!league) return reviewPrivateSchedule(pool, now);
  if (pool.format !== 'box') return reviewWeeks(pool, league, games, now);
  const game = games.find(({ id }) => id === pool.boxGameId);
  return game ? reviewBoxGame(game, now) : { summary: league.name };
}
