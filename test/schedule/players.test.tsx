import { screen } from 'expo-router/testing-library';

import type { FakeServer } from '../fakeServer';
import { press, renderAdminRoute, typeText } from './support';
import { createErrorResponse } from '../fakeServer/core';

function addPlayers(server: FakeServer) {
  server.schedule.addPlayer('Marcus Bell');
  server.schedule.addPlayer('Eli Navarro');
}

async function addPlayerByForm() {
  await press('Add player');
  await typeText('Name', 'Marcus Bell');
  await typeText('Team', 'Owls');
  await press('Save player');
}

it('lists an added player', async () => {
  await renderAdminRoute('players');

  await addPlayerByForm();

  expect(screen.getByRole('button', { name: /Marcus Bell/ })).toBeOnTheScreen();
});

it('starts the next player on the same team', async () => {
  await renderAdminRoute('players');
  await addPlayerByForm();

  await press('Add player');

  expect(screen.getByLabelText('Team')).toHaveDisplayValue('Owls');
});

it('narrows the list to the search', async () => {
  await renderAdminRoute('players', addPlayers);

  await typeText('Search name, team or position', 'Eli');

  expect(await screen.findByText('1 player')).toBeOnTheScreen();
  expect(screen.queryByText('Marcus Bell')).toBeNull();
});

it('shows an edited position', async () => {
  await renderAdminRoute('players', addPlayers);

  await press(/Eli Navarro/);
  await typeText('Position (optional)', 'TE');
  await press('Save player');

  expect(screen.getByText('TE · Tigers')).toBeOnTheScreen();
});

it('deletes a player after confirmation', async () => {
  await renderAdminRoute('players', addPlayers);

  await press(/Eli Navarro/);
  await press('Delete player');
  await press('Delete');

  expect(screen.getByText('1 player')).toBeOnTheScreen();
});

it('shows why a picked player cannot be deleted', async () => {
  const { server } = await renderAdminRoute('players', addPlayers);
  server.on('delete', '/pools/{poolId}/players/{playerId}', () =>
    createErrorResponse(409, 'player_has_picks', 'Someone has picked Eli Navarro'),
  );

  await press(/Eli Navarro/);
  await press('Delete player');
  await press('Delete');

  expect(screen.getByText('Someone has picked Eli Navarro')).toBeOnTheScreen();
});
