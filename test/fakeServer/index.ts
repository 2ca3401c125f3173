import { FakeServerCore } from './core';
import { installAuthRoutes } from './routes/auth';
import { installPickRoutes } from './routes/picks';
import { installPoolRoutes } from './routes/pools';
import { installScheduleRoutes } from './routes/schedule';

/** Each feature installs its routes, and returns the functions that tests arrange it with. */
export function createFakeServer() {
  const core = new FakeServerCore();
  const pools = installPoolRoutes(core);
  return Object.assign(core, {
    auth: installAuthRoutes(core),
    pools,
    picks: installPickRoutes(core, pools),
    schedule: installScheduleRoutes(core),
  });
}

export type FakeServer = ReturnType<typeof createFakeServer>;
