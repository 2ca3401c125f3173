import { FakeServerCore } from './core';
import { installAccountRoutes } from './routes/account';
import { installAdminRoutes } from './routes/admin';
import { installAuthRoutes } from './routes/auth';
import { installMessageRoutes } from './routes/messages';
import { installNotificationRoutes } from './routes/notifications';
import { installPickRoutes } from './routes/picks';
import { installPoolRoutes } from './routes/pools';
import { installPoolSetupRoutes } from './routes/poolSetup';
import { installResultRoutes } from './routes/results';
import { installScheduleRoutes } from './routes/schedule';
import { installStandingsRoutes } from './routes/standings';

/** Each feature installs its routes, and returns the functions that tests arrange it with. */
export function createFakeServer() {
  const core = new FakeServerCore();
  const pools = installPoolRoutes(core);
  return Object.assign(core, {
    account: installAccountRoutes(core),
    messages: installMessageRoutes(core),
    notifications: installNotificationRoutes(core),
    admin: installAdminRoutes(core),
    auth: installAuthRoutes(core),
    pools,
    picks: installPickRoutes(core, pools),
    results: installResultRoutes(core),
    schedule: installScheduleRoutes(core),
    poolSetup: installPoolSetupRoutes(core, pools),
    standings: installStandingsRoutes(core),
  });
}

export type FakeServer = ReturnType<typeof createFakeServer>;
