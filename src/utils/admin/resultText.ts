import { buildQuarters, buildScorers, hasEveryBoxQuarter, isPlayed } from '@/schemas/result';
import type { AdminGame, Pool } from '@/services/api/models';
import { pluralize } from '@/utils/formatText';
import { formatTimeAgo } from '@/utils/formatTime';

export const STATUS_LABELS = {
  final: 'Final',
  live: 'Live',
  scheduled: 'Scheduled',
  postponed: 'Postponed',
  cancelled: 'Cancelled',
} as const;

/** "Final, KC 14, BUF 17" or "Scheduled" */
export function describeResult(game: AdminGame, result: AdminGame | AdminGame['feed']): string {
  const { status, awayScore, homeScore } = result;
  if (!isPlayed(status)) return STATUS_LABELS[status];
  const score = `${game.awayTeam} ${awayScore ?? 0}, ${game.homeTeam} ${homeScore ?? 0}`;
  return `${STATUS_LABELS[status]}, ${score}`;
}

/** "Feed: Live, KC 7, BUF 10 · Updated 5 min ago" */
export function describeFeed(game: AdminGame, now: number): string {
  const updateTime = formatTimeAgo(game.feed.updatedAt, now).replace('Just', 'just');
  return `Feed: ${describeResult(game, game.feed)} · Updated ${updateTime}`;
}

/** Returns what keeps a played game from scoring correctly in the pool's format. */
export function findResultProblem(pool: Pool, game: AdminGame): string | undefined {
  if (pool.format === 'box' && game.status === 'final') {
    return hasEveryBoxQuarter(pool, buildQuarters(game.quarterScores))
      ? undefined
      : 'Needs quarter scores';
  }
  if (pool.format !== 'tdcalls' || !isPlayed(game.status)) return;
  const scorers = buildScorers(game, game.touchdownScorers);
  if (!scorers) return game.status === 'final' ? 'Needs touchdown scorers' : undefined;
  const unmatchedCount = scorers.filter(({ isUnmatched }) => isUnmatched).length;
  if (unmatchedCount > 0) return `${pluralize(unmatchedCount, 'scorer')} not on a roster`;
}

/** States what a live or final result does to a game that has not kicked off. */
export function describeEarlyResult(pool: Pool, game: AdminGame): string {
  if (pool.format === 'box') return 'Saving a live or final result locks the grid now.';
  if (game.isLocked) return 'Saving a live or final result counts it as played.';
  const picks = pool.lockRule === 'weekStart' ? 'the whole week’s picks' : 'its picks';
  const reveal = pool.visibility === 'afterLock' ? ' and reveals them to everyone' : '';
  return `Saving a live or final result locks ${picks} now${reveal}.`;
}
