import { fireEvent, screen } from 'expo-router/testing-library';

import { createErrorResponse } from '../fakeServer/core';
import { buildMemberEntry, buildWeekSummary } from '../fixtures/admin';
import { buildBox, buildSquare, buildStanding } from '../fixtures/standings';
import { pressTeams, renderPicks } from '../picks/support';
import { enterText, pressButton } from '../support/controls';
import { advanceTime } from '../support/renderApp';

const ENTRY_ID = 'entry-Grandpa';

async function openAdmin(path: string, pool = {}) {
  const app = await renderPicks({
    pool: { isCommissioner: true, allowsProxyPicks: true, ...pool },
    route: `/pools/pool-1/admin${path}`,
    arrangeServer: (server) => {
      const entries = [buildMemberEntry('Grandpa', { isManaged: true })];
      const missingEntries = [{ id: ENTRY_ID, name: 'Grandpa', pickCount: 0, duePickCount: 4 }];
      const squares = [buildSquare({ entryId: ENTRY_ID, entryName: 'Grandpa' })];
      server.admin.addMember('Grandpa', { id: ENTRY_ID, hasAccount: false, entries });
      server.admin.addMember('Wen', { entries: [] });
      server.admin.summary.currentWeek = buildWeekSummary({
        completeEntryCount: 11,
        missingEntries,
      });
      server.standings.season = [buildStanding(1, { entryId: ENTRY_ID, entryName: 'Grandpa' })];
      server.on('get', '/pools/{poolId}/box', () => buildBox({ squares }));
      server.on('put', '/pools/{poolId}/box/squares/{row}/{col}', () => undefined);
    },
  });
  await advanceTime(100);
  return app;
}

async function assignEntryToWen() {
  await pressButton(/Grandpa/);
  await pressButton(/Hand to a member/);
  await screen.findByText('Not here? They need to join the pool first.');
  fireEvent.press(screen.getAllByRole('button', { name: /Wen/ }).at(-1)!);
  await advanceTime(100);
  await pressButton('Hand over');
}

it('offers nothing in a pool without the option', async () => {
  await openAdmin('/members', { allowsProxyPicks: false });
  expect(screen.queryByText('Add someone without the app')).toBeNull();
  await pressButton(/Grandpa/);
  expect(screen.queryByText('Enter picks')).toBeNull();
});

it('lists a managed entry once it is added', async () => {
  await openAdmin('/members');
  await pressButton('Add someone without the app');
  await enterText('Entry name', 'Nana');
  await pressButton('Add entry');
  expect(await screen.findByRole('button', { name: /Nana/ })).toHaveTextContent(/Managed/);
});

it('saves picks to the named entry and not the commissioner’s', async () => {
  const { server } = await openAdmin('/members');
  await pressButton(/Grandpa/);
  await pressButton(/Enter picks/);
  expect(await screen.findByText('Picking for Grandpa')).toBeOnTheScreen();
  await screen.findByText('0 of 4 picked');

  await pressTeams('Chiefs');

  expect(server.picks.getPickSet(ENTRY_ID).picks).toMatchObject([{ team: 'KC' }]);
  expect(server.picks.getPickSet().picks).toEqual([]);
});

it('opens from the list of missing entries, and leads back to the own entry', async () => {
  await openAdmin('');
  await pressButton(/Still to pick/);
  await pressButton('Enter picks for Grandpa');
  await screen.findByText('Picking for Grandpa');

  await pressButton('My entry');

  expect(screen).toHavePathname('/pools/pool-1');
});

it('claims a square for the named entry', async () => {
  const { server } = await openAdmin(`/entries/${ENTRY_ID}`, { format: 'box' });
  expect(await screen.findByText('Grandpa has 1 of 2 squares')).toBeOnTheScreen();

  await pressButton(/^Row 2, column 3/);

  expect(server.getRequests('put', '/pools/pool-1/box/squares/1/2')).toMatchObject([
    { body: { entryId: ENTRY_ID } },
  ]);
});

it('hands a managed entry to a member', async () => {
  await openAdmin('/members');
  await assignEntryToWen();
  expect(await screen.findByText('1 entry · Grandpa')).toBeOnTheScreen();
});

it('shows why a member cannot take the entry', async () => {
  const { server } = await openAdmin('/members');
  server.on('put', '/entries/{entryId}/owner', () =>
    createErrorResponse(409, 'entry_limit', 'This pool allows 1 entry per member'),
  );
  await assignEntryToWen();
  expect(screen.getByText('This pool allows 1 entry per member')).toBeOnTheScreen();
});
