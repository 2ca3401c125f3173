import type { Pool } from '@/services/api/models';

import { advanceTime, renderApp } from './renderApp';
import { createFakeServer, type FakeServer } from '../fakeServer';

type PoolRouteOptions = {
  pool?: Partial<Pool>;
  arrange?: (server: FakeServer, pool: Pool) => unknown;
};

/** Opens `/pools/pool-1/<path>`, by default as the pool's commissioner. */
export async function openPoolRoute(path: string, options: PoolRouteOptions = {}) {
  const server = createFakeServer();
  const pool = server.pools.addPool({ isCommissioner: true, ...options.pool });
  options.arrange?.(server, pool);
  const app = await renderApp({ route: `/pools/pool-1/${path}`, server });
  await advanceTime(100);
  await advanceTime(100);
  return { ...app, pool };
}
