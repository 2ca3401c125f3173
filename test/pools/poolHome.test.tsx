import { act, screen } from 'expo-router/testing-library';

import { createFakeServer } from '../fakeServer';
import { enterText, pressButton } from '../support/controls';
import { renderApp } from '../support/renderApp';

async function openPool(poolFields = {}, tab = 'rules') {
  const server = createFakeServer();
  const pool = server.pools.addPool(poolFields);
  const app = await renderApp({ route: `/pools/pool-1?tab=${tab}`, server });
  await screen.findByRole('tab', { name: 'Rules' });
  return { ...app, pool };
}

it('has Grid and no Field in a Box pool', async () => {
  await openPool({ format: 'box' });
  expect(screen.getByRole('tab', { name: 'Grid' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Field' })).toBeNull();
});

it.each([
  [true, 1],
  [false, 0],
])('with isCommissioner=%s, has %i Admin buttons', async (isCommissioner, expectedCount) => {
  await openPool({ isCommissioner });
  expect(screen.queryAllByRole('button', { name: 'Admin' })).toHaveLength(expectedCount);
});

it.each([
  [true, 1],
  [false, 0],
])('with no games and isCommissioner=%s, has %i "Add games"', async (isCommissioner, count) => {
  await openPool({ isCommissioner, weeks: [], currentWeek: null }, 'picks');
  expect(screen.getByText('No games yet')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: 'Add games' })).toHaveLength(count);
});

it('offers an entry to a commissioner who has none', async () => {
  await openPool({ isCommissioner: true, myEntries: [] }, 'picks');
  await pressButton('Add entry');
  expect(await screen.findByDisplayValue('Dana')).toBeOnTheScreen();
});

it('offers more games to the commissioner of a completed private schedule', async () => {
  await openPool({ isCommissioner: true, status: 'completed', leagueId: null });
  await pressButton('Add games');
  expect(screen).toHavePathname('/pools/pool-1/admin/schedule');
});

it('leads the commissioner to what needs attention', async () => {
  const server = createFakeServer();
  server.pools.addPool({ isCommissioner: true });
  const item = { title: '1 game with no spread', description: 'Week 1', week: 1, entry: null };
  server.admin.summary.attentionItems.push({ kind: 'missingLines', ...item });
  await renderApp({ route: '/pools/pool-1', server });

  await pressButton(/1 game with no spread/);

  expect(screen).toHavePathname('/pools/pool-1/admin');
});

it('withdraws the pool when the user is removed', async () => {
  const { server, services } = await openPool();
  server.pools.removePool('pool-1');
  await act(async () => services.sockets[0]!.emitMessage({ poolId: 'pool-1', poolVersion: 2 }));
  await pressButton('Go to My Pools');
  expect(await screen.findByText('No pools yet')).toBeOnTheScreen();
});

describe('Rules', () => {
  it('shows the note as plain text', async () => {
    await openPool({ note: '<b>Bring</b> **snacks**' });
    expect(await screen.findByText('<b>Bring</b> **snacks**')).toBeOnTheScreen();
  });

  it('shows the example and the no-money statement', async () => {
    await openPool();
    expect(await screen.findByText(/You pick the Bills/)).toBeOnTheScreen();
    expect(screen.getByText(/never handles money/)).toBeOnTheScreen();
  });

  it('opens from the cache when the server is unreachable', async () => {
    const { server, restartApp } = await openPool();
    await screen.findByText('How to play');
    server.isReachable = false;
    await restartApp();
    expect(await screen.findByText('How to play')).toBeOnTheScreen();
  });
});

describe('entries', () => {
  async function submitNewEntry(name: string) {
    await pressButton('Add entry');
    await enterText('Entry name', name);
    await pressButton('Create entry');
  }

  it('selects a new entry', async () => {
    await openPool({ maxEntries: 2 });
    await submitNewEntry('Long Shots');
    expect(await screen.findByRole('radio', { name: 'Long Shots' })).toBeChecked();
  });

  it('states the limit at maxEntries', async () => {
    await openPool({ maxEntries: 1 });
    expect(screen.getByText('This pool allows 1 entry per member')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add entry/ })).toBeNull();
  });

  it('keeps the typed name when the server refuses', async () => {
    const { pool } = await openPool({ maxEntries: 2 });
    pool.maxEntries = 1;
    await submitNewEntry('Long Shots');
    expect(await screen.findByRole('alert')).toHaveTextContent(/allows 1 entry per member/);
    expect(screen.getByDisplayValue('Long Shots')).toBeOnTheScreen();
  });

  it('shows a new name after a rename', async () => {
    await openPool();
    await pressButton(/Rename/);
    await enterText('Entry name', 'The Favorite');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: /The Favorite/ })).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('returns to My Pools, without the pool', async () => {
    await openPool();
    await pressButton('Leave pool');
    await pressButton(/^Leave$/);
    expect(await screen.findByText('No pools yet')).toBeOnTheScreen();
  });

  it('sends the commissioner to reassign the role first', async () => {
    await openPool({ isCommissioner: true });
    await pressButton('Leave pool');
    expect(await screen.findByRole('button', { name: 'Choose a member' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Leave$/ })).toBeNull();
  });
});
