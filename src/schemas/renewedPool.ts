import type { LeagueSeason, Pool } from '@/services/api/models';

import { buildDefaultPool, type NewPool } from './newPool';
import { poolRulesSchema } from './poolRules';

/** Returns the latest season of the pool's league, or undefined for a private schedule. */
function findRenewalLeague(pool: Pool, leagues: LeagueSeason[]): LeagueSeason | undefined {
  if (pool.leagueId === null) return undefined;
  const [latestSeason] = leagues
    .filter(({ leagueId }) => leagueId === pool.leagueId)
    .sort((first, second) => second.season.localeCompare(first.season));
  return latestSeason ?? leagues[0];
}

/** The Create pool form with the settings of `pool`. Weeks and the Box game are not carried over. */
export function buildRenewedPool(pool: Pool, leagues: LeagueSeason[], kickoff: Date): NewPool {
  return {
    ...buildDefaultPool(findRenewalLeague(pool, leagues), kickoff),
    ...poolRulesSchema.parse(pool),
    format: pool.format,
    name: pool.name,
    includesPlayoffs: pool.format !== 'box' && pool.includesPlayoffs,
    shouldCreateEntry: pool.myEntries.length > 0,
  };
}
