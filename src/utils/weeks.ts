import type { Pool } from '@/services/api/models';

/** "Week 9" or "Super Bowl" */
export function getWeekLabel({ weeks }: Pick<Pool, 'weeks'>, week: number): string {
  return weeks.find((option) => option.week === week)?.label ?? `Week ${week}`;
}

/** Whether a game of `week`, or of the season if that is undefined, is in play. */
export function hasLiveGames(pool: Pool, week: number | undefined): boolean {
  return pool.liveGameCount > 0 && (week === undefined || week === pool.currentWeek);
}
