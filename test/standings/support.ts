import type { Standing } from '@/hooks/standings/useStandings';
import type { Pool } from '@/services/api/models';

import { createFakeServer } from '../fakeServer';
import { buildStanding } from '../fixtures/standings';
import { advanceTime, renderApp } from '../support/renderApp';

export const PRIYA = buildStanding(1, { entryName: 'Priya', points: 12, wins: 12, losses: 4 });
export const DANA = buildStanding(2, {
  entryName: 'Dana',
  points: 10,
  wins: 10,
  losses: 6,
  isMine: true,
});

export function createServer(season: Standing[] = [PRIYA, DANA], poolFields: Partial<Pool> = {}) {
  const server = createFakeServer();
  server.pools.addPool(poolFields);
  Object.assign(server.standings, { season, weeks: { 1: season } });
  return server;
}

export async function openStandings(server = createServer()) {
  const app = await renderApp({ route: '/pools/pool-1?tab=standings', server });
  await advanceTime(500);
  return app;
}

export function buildTable(rowCount: number, ownRank?: number) {
  return Array.from({ length: rowCount }, (_, index) =>
    buildStanding(index + 1, { isMine: index + 1 === ownRank }),
  );
}
