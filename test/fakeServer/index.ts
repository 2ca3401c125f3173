import { FakeServerCore } from './core';
import { installAuthRoutes } from './routes/auth';
import { installPoolRoutes } from './routes/pools';

/** Each feature installs its routes, and returns the functions that tests arrange it with. */
export function createFakeServer() {
  const core = new FakeServerCore();
  return Object.assign(core, {
    auth: installAuthRoutes(core),
    pools: installPoolRoutes(core),
  });
}

export type FakeServer = ReturnType<typeof createFakeServer>;
