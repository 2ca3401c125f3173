import { screen } from 'expo-router/testing-library';

import { renderAdminRoute } from './support';
import { createErrorResponse } from '../fakeServer/core';
import { enterText, pressButton } from '../support/controls';

async function openMisspelledTeam() {
  const app = await renderAdminRoute('teams', ({ schedule }) =>
    schedule.addGame({ homeTeam: 'Tgiers' }),
  );
  await pressButton('Tgiers');
  return app;
}

it('lists a team under its corrected name', async () => {
  await openMisspelledTeam();

  await enterText('Name', 'Tigers');
  await pressButton('Save team');

  expect(screen.getByRole('button', { name: 'Tigers' })).toBeOnTheScreen();
  expect(screen.queryByText('Tgiers')).toBeNull();
});

it('sends a new abbreviation in capitals, to the old one’s route', async () => {
  const { server } = await openMisspelledTeam();

  await enterText('Abbreviation', 'tig ');
  await pressButton('Save team');

  expect(server.getRequests('put', '/pools/pool-1/teams/TGI')).toMatchObject([
    { body: { name: 'Tgiers', abbreviation: 'TIG' } },
  ]);
});

it('warns that a new abbreviation affects unsent picks', async () => {
  await openMisspelledTeam();

  await enterText('Abbreviation', 'TIG');

  expect(screen.getByText(/picked TGI offline/)).toBeOnTheScreen();
});

it('refuses an abbreviation of six letters', async () => {
  await openMisspelledTeam();

  await enterText('Abbreviation', 'TIGERS');
  await pressButton('Save team');

  expect(screen.getByText('Use 1 to 5 letters or digits.')).toBeOnTheScreen();
});

it('keeps the typed name when another team has it', async () => {
  const { server } = await openMisspelledTeam();
  server.on('put', '/pools/{poolId}/teams/{abbreviation}', () =>
    createErrorResponse(409, 'duplicate_team', 'That is another team'),
  );

  await enterText('Name', 'Wildcats');
  await pressButton('Save team');

  expect(screen.getByText('That is another team')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wildcats');
});

it('leads from an empty list to the schedule', async () => {
  await renderAdminRoute('teams');

  await pressButton('Add games');

  expect(screen).toHavePathname('/pools/pool-1/admin/schedule');
});
