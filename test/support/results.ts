import type { AdminGame, Pool } from '@/services/api/models';

import { advanceTime, renderApp } from './renderApp';
import { createFakeServer } from '../fakeServer';

export function createResultServer(games: AdminGame[] = [], poolFields: Partial<Pool> = {}) {
  const server = createFakeServer();
  server.pools.addPool({ isCommissioner: true, usesSpread: true, ...poolFields });
  server.results.games.push(...games);
  return server;
}

/** Opens `path` under the Admin of `pool-1`. */
export async function renderAdminRoute(path: string, server = createResultServer()) {
  const app = await renderApp({ route: `/pools/pool-1/admin/${path}`, server });
  await advanceTime(100);
  return app;
}
