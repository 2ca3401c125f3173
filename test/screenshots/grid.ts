import { captureScreens, type Screen } from './support/capture';
import { pressButtons } from './support/steps';

const route = '/pools/:poolId';
const adminRoute = '/pools/:poolId/admin/box';
const livePool = 'Rivalry Squares';
const openPool = 'Monday Night Squares';

const lockGrid: Screen['prepare'] = (_page, { user, pool }) =>
  user!.post(`/pools/${pool!.id}/box/lock`);

const finishWithLongName: Screen['prepare'] = async (_page, { user, pool }) => {
  await user!.patch(`/entries/${pool!.myEntries[0]!.id}`, {
    name: 'Maximiliana Wolfeschlegelstein',
  });
  const { game } = await user!.get(`/pools/${pool!.id}/box`);
  await user!.put(`/pools/${pool!.id}/results/${game.id}`, {
    status: 'final',
    awayScore: 28,
    homeScore: 23,
    quarterScores: [
      { away: 7, home: 3 },
      { away: 14, home: 10 },
      { away: 21, home: 17 },
      { away: 28, home: 23 },
    ],
  });
};

captureScreens([
  { name: 'live', pool: livePool, route },
  { name: 'open', pool: openPool, route },
  { name: 'open-member', user: 'priya', pool: openPool, route },
  { name: 'own-square', pool: openPool, route, steps: pressButtons(/\(you\)/) },
  { name: 'winning-square', user: 'wen', pool: livePool, route, steps: pressButtons(/Won the/) },
  { name: 'confirm-lock', pool: openPool, route, steps: pressButtons('Lock grid') },
  { name: 'final-long-names', pool: livePool, route, prepare: finishWithLongName },
  {
    name: 'no-entry',
    pool: openPool,
    route,
    prepare: (_page, { user, pool }) => user!.delete(`/entries/${pool!.myEntries[0]!.id}`),
    waitFor: 'Add entry',
  },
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
