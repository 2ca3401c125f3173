import type { Page } from '@playwright/test';

import { captureScreens, type Screen } from './support/capture';

const route = '/pools/:poolId';
const adminRoute = '/pools/:poolId/admin/box';
const livePool = 'Rivalry Squares';
const openPool = 'Monday Night Squares';

const lockGrid: Screen['prepare'] = (_page, { user, pool }) =>
  user!.post(`/pools/${pool!.id}/box/lock`);

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).first().click();
  };
}

captureScreens([
  { name: 'live', pool: livePool, route },
  { name: 'open', pool: openPool, route },
  { name: 'open-member', user: 'priya', pool: openPool, route },
  { name: 'own-square', pool: openPool, route, steps: pressButtons(/\(you\)/) },
  { name: 'winning-square', user: 'wen', pool: livePool, route, steps: pressButtons(/Won the/) },
  { name: 'confirm-lock', pool: openPool, route, steps: pressButtons('Lock grid') },
  { name: 'loading', pool: livePool, route, hold: ['/pools/:poolId/box'] },
  { name: 'error', pool: livePool, route, fail: ['/pools/:poolId/box'] },
  { name: 'offline', pool: livePool, route, isOffline: true },
  { name: 'admin', pool: openPool, route: adminRoute },
  { name: 'admin-drawn', pool: livePool, route: adminRoute },
  {
    name: 'admin-unclaim',
    pool: livePool,
    route: adminRoute,
    steps: pressButtons(/: Priya/, 'Unclaim square'),
  },
  { name: 'locked', pool: openPool, route, prepare: lockGrid },
  {
    name: 'confirm-draw',
    pool: openPool,
    route,
    prepare: lockGrid,
    steps: pressButtons('Draw digits'),
  },
]);
