import { FakeServerCore } from './core';
import { installAuthRoutes } from './routes/auth';

/** Each feature installs its routes, and returns the functions that tests arrange it with. */
export function createFakeServer() {
  const core = new FakeServerCore();
  return Object.assign(core, {
    auth: installAuthRoutes(core),
  });
}

export type FakeServer = ReturnType<typeof createFakeServer>;
