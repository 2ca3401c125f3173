import { screen } from 'expo-router/testing-library';

import type { FakeServer } from '../fakeServer';
import { renderAdminRoute } from './support';
import { createErrorResponse } from '../fakeServer/core';
import { enterText, pressButton } from '../support/controls';
import { setOnline } from '../support/renderApp';

function addPlayers(server: FakeServer) {
  server.schedule.addPlayer('Marcus Bell');
  server.schedule.addPlayer('Eli Navarro');
}

async function addPlayerByForm() {
  await pressButton('Add player');
  await enterText('Name', 'Marcus Bell');
  await enterText('Team', 'Owls');
  await pressButton('Save player');
}

it('lists an added player', async () => {
  await renderAdminRoute('players');

  await addPlayerByForm();

  expect(screen.getByRole('button', { name: /Marcus Bell/ })).toBeOnTheScreen();
});

it('starts the next player on the same team', async () => {
  await renderAdminRoute('players');
  await addPlayerByForm();

  await pressButton('Add player');

  expect(screen.getByLabelText('Team')).toHaveDisplayValue('Owls');
});

it('narrows the list to the search', async () => {
  await renderAdminRoute('players', addPlayers);

  await enterText('Search name, team or position', 'Eli');

  expect(await screen.findByText('1 player')).toBeOnTheScreen();
  expect(screen.queryByText('Marcus Bell')).toBeNull();
});

it('does not show the previous rows as the results of an offline search', async () => {
  await renderAdminRoute('players', addPlayers);
  await setOnline(false);

  await enterText('Search name, team or position', 'Eli');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByText('Marcus Bell')).toBeNull();
});

it('shows an edited position', async () => {
  await renderAdminRoute('players', addPlayers);

  await pressButton(/Eli Navarro/);
  await enterText('Position (optional)', 'TE');
  await pressButton('Save player');

  expect(screen.getByText('TE · Tigers')).toBeOnTheScreen();
});

it('deletes a player after confirmation', async () => {
  await renderAdminRoute('players', addPlayers);

  await pressButton(/Eli Navarro/);
  await pressButton('Delete player');
  await pressButton('Delete');

  expect(screen.getByText('1 player')).toBeOnTheScreen();
});

it('shows why a picked player cannot be deleted', async () => {
  const { server } = await renderAdminRoute('players', addPlayers);
  server.on('delete', '/pools/{poolId}/players/{playerId}', () =>
    createErrorResponse(409, 'player_has_picks', 'Someone has picked Eli Navarro'),
  );

  await pressButton(/Eli Navarro/);
  await pressButton('Delete player');
  await pressButton('Delete');

  expect(screen.getByText('Someone has picked Eli Navarro')).toBeOnTheScreen();
});
