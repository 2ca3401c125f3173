import { useWatch } from 'react-hook-form';

import { useLeagueGames } from '@/hooks/leagues/useLeagues';
import { useServerNow } from '@/hooks/useServerNow';
import type { NewPool } from '@/schemas/newPool';
import type { LeagueSeason } from '@/services/api/models';

import { reviewSchedule, type ScheduleReview } from './scheduleReview';

const CLOCK_INTERVAL_MS = 10_000;

/** Follows the form and the clock, because a kickoff can pass while the form is open. */
export function useScheduleReview(league: LeagueSeason | undefined): ScheduleReview {
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const pool = useWatch({ compute: (values: NewPool) => values });
  const gamesQuery = useLeagueGames(league, pool.format === 'box' ? pool.boxWeek : pool.startWeek);
  return reviewSchedule(pool, league, gamesQuery.data ?? [], now);
}
