import { screen } from 'expo-router/testing-library';

import { createFakeServer } from '../fakeServer';
import { buildGame, getTimeInHours } from '../fixtures/games';
import { buildEntry } from '../fixtures/pools';
import { pressButton } from '../support/controls';
import { advanceTime, renderApp } from '../support/renderApp';

async function renderMyPools(poolFields = {}) {
  const server = createFakeServer();
  const pool = server.pools.addPool(poolFields);
  const app = await renderApp({ server });
  await screen.findByText(pool.name);
  return { ...app, pool };
}

it('offers Create pool and Join with code when there are no pools', async () => {
  await renderApp();
  expect(await screen.findByRole('button', { name: 'Create pool' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join with code' })).toBeOnTheScreen();
});

it('loads with one pool request', async () => {
  const { server } = await renderMyPools();
  expect(server.requests.filter(({ url }) => url.startsWith('/pools'))).toHaveLength(1);
});

it.each([
  ['3 picks due', { duePickCount: 3, nextLockAt: getTimeInHours(2) }],
  ['All picks in', { liveGameCount: 1, nextLockAt: getTimeInHours(2) }],
  ['LIVE', { liveGameCount: 1, nextLockAt: getTimeInHours(72) }],
  ['No picks due', { nextLockAt: getTimeInHours(72) }],
  ['Claim squares', { format: 'box', boxGame: buildGame() }],
  [
    'Grid open',
    { format: 'box', boxGame: buildGame(), myEntries: [buildEntry({ squareCount: 1 })] },
  ],
  ['Draw digits', { format: 'box', isCommissioner: true, isGridLocked: true, liveGameCount: 1 }],
  ['Champion', { status: 'completed' }],
])('marks a card "%s"', async (expected, poolFields) => {
  await renderMyPools(poolFields);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('refetches at the next lock', async () => {
  const { pool } = await renderMyPools({ duePickCount: 1, nextLockAt: getTimeInHours(1 / 120) });
  Object.assign(pool, { duePickCount: 0, nextLockAt: null });

  await advanceTime(25_000);
  expect(screen.getByText('Pick due')).toBeOnTheScreen();
  await advanceTime(7000);
  expect(screen.queryByText('Pick due')).toBeNull();
});

it('opens from the cache when the server is unreachable', async () => {
  const { server, restartApp } = await renderMyPools();
  server.isReachable = false;
  await restartApp();
  expect(await screen.findByText('Third Floor Picks')).toBeOnTheScreen();
});

it('opens a pool without waiting for its request', async () => {
  const { server } = await renderMyPools();
  server.on('get', '/pools/{poolId}', () => new Promise(() => {}));
  await pressButton(/Third Floor Picks/);
  expect(screen.getByRole('tab', { name: 'Standings' })).toBeOnTheScreen();
});

it('opens the entry and week whose picks are due', async () => {
  await renderMyPools({
    duePickCount: 1,
    dueWeek: 2,
    nextLockAt: getTimeInHours(2),
    myEntries: [buildEntry(), buildEntry({ id: 'entry-2', name: 'Long Shots', duePickCount: 1 })],
  });
  await pressButton(/Third Floor Picks/);
  expect(screen.getByRole('radio', { name: /Long Shots/ })).toBeChecked();
  expect(screen.getByRole('tab', { name: 'Week 2' })).toBeSelected();
});
