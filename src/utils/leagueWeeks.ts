import dayjs from 'dayjs';

import type { LeagueSeason } from '@/services/api/models';

export type LeagueWeek = LeagueSeason['weeks'][number];

/** A week that starts on Thursday night has games until Monday night. */
const WEEK_DURATION_DAYS = 4;

/** The weeks that a new pool can start in: the one under way, and every later one. */
export function listOpenWeeks(league: LeagueSeason, now: number): LeagueWeek[] {
  return league.weeks.filter(
    ({ week, firstKickoff }) =>
      week >= league.defaultStartWeek ||
      dayjs(firstKickoff).add(WEEK_DURATION_DAYS, 'day').isAfter(now),
  );
}
