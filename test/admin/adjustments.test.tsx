import { screen } from 'expo-router/testing-library';

import { enterText, pressButton } from '../support/controls';
import { advanceTime } from '../support/renderApp';
import { createResultServer, renderAdminRoute } from '../support/results';

async function openAdjustmentForm() {
  const server = createResultServer();
  server.admin.addMember('Wen');
  await renderAdminRoute('standings', server);
  await pressButton('Add adjustment');
  await advanceTime(100);
  await pressButton(/Wen/);
  return server;
}

async function addAdjustment() {
  const server = await openAdjustmentForm();
  await enterText('Points', '-1.5');
  await enterText('Reason', 'Late picks');
  await pressButton('Save adjustment');
  return server;
}

it('lists an adjustment after adding it', async () => {
  const server = await addAdjustment();
  expect(server.results.adjustments).toMatchObject([{ entryId: 'entry-Wen', points: -1.5 }]);
  expect(screen.getByText(/^Late picks · /)).toBeOnTheScreen();
});

it('refuses an adjustment of 0 points', async () => {
  await openAdjustmentForm();
  await enterText('Points', '0');
  await pressButton('Save adjustment');
  expect(screen.getByText('Enter the points to add or take away.')).toBeOnTheScreen();
});

it('refuses an adjustment without a reason', async () => {
  await openAdjustmentForm();
  await pressButton('Save adjustment');
  expect(screen.getByText('Enter a reason.')).toBeOnTheScreen();
});

it('removes an adjustment after a confirmation', async () => {
  await addAdjustment();
  await pressButton('Remove −1.5 for Wen');
  await pressButton('Remove');
  expect(screen.getByText('No adjustments')).toBeOnTheScreen();
});

it('recalculates the standings', async () => {
  const { server } = await renderAdminRoute('standings');
  server.on('post', '/pools/{poolId}/standings/recalculate', () => undefined);
  await pressButton(/Recalculate/);
  expect(screen.getByText('Standings recalculated')).toBeOnTheScreen();
});

it.each(['', '\uFEFF'])('shares a week’s picks with one byte order mark (%#)', async (prefix) => {
  const { server, services } = await renderAdminRoute('standings');
  server.on('get', '/pools/{poolId}/exports/picks', ({ query }) => `${prefix}Week,${query.week}`);
  await pressButton(/Week 1 picks/);
  expect(services.sharing.files).toEqual([
    {
      name: 'Third Floor Picks - Week 1 picks.csv',
      contents: '\uFEFFWeek,1',
      mimeType: 'text/csv',
    },
  ]);
});
