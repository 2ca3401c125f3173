import { fireEvent, screen, within } from 'expo-router/testing-library';

import { renderAdminRoute } from './support';
import { createErrorResponse } from '../fakeServer/core';
import { enterText, pressButton, pressControl } from '../support/controls';

const GAME_CARD = '@ Tigers';

async function fillNewGame(awayTeam: string, homeTeam: string) {
  await pressButton('Add game');
  await enterText('Away team', awayTeam);
  await enterText('Home team', homeTeam);
}

it('shows an added game in its week', async () => {
  await renderAdminRoute('schedule', (server) => server.schedule.addGame());

  await fillNewGame('Hornets', 'Owls');
  await enterText('Week', '2');
  await pressButton('Save game');

  expect(await screen.findByRole('button', { name: '@ Owls' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: GAME_CARD })).toBeNull();
});

it('sends the chosen kickoff', async () => {
  const { server, pool } = await renderAdminRoute('schedule');

  await fillNewGame('Hornets', 'Owls');
  await enterText('Kickoff', '2040-09-08T17:00:00.000Z');
  await pressButton('Save game');

  const [request] = server.getRequests('post', `/pools/${pool.id}/games`);
  expect(request?.body.kickoff).toBe('2040-09-08T17:00:00.000Z');
});

it('refuses a team that plays itself', async () => {
  await renderAdminRoute('schedule');

  await fillNewGame('Owls', 'owls');
  await pressButton('Save game');

  expect(screen.getByText('A team can’t play itself.')).toBeOnTheScreen();
});

it('completes a team name from the schedule', async () => {
  await renderAdminRoute('schedule', (server) => server.schedule.addGame());

  await fillNewGame('wild', '');
  fireEvent.press(within(screen.getByLabelText('Suggested teams')).getByText('Wildcats'));

  expect(screen.getByLabelText('Away team')).toHaveDisplayValue('Wildcats');
});

it('keeps the form when the server refuses the game', async () => {
  await renderAdminRoute('schedule', (server) =>
    server.on('post', '/pools/{poolId}/games', () =>
      createErrorResponse(413, 'too_many_games', 'A week can have up to 150 games'),
    ),
  );

  await fillNewGame('Hornets', 'Owls');
  await pressButton('Save game');

  expect(screen.getByText('A week can have up to 150 games')).toBeOnTheScreen();
  expect(screen.getByLabelText('Away team')).toHaveDisplayValue('Hornets');
});

it('cancels a game', async () => {
  await renderAdminRoute('schedule', (server) => server.schedule.addGame());

  await pressButton(GAME_CARD);
  await pressControl('radio', 'Cancelled');
  await pressButton('Save game');

  expect(screen.getByRole('button', { name: 'Cancelled' })).toBeOnTheScreen();
});

it('keeps the status of a final game that is edited', async () => {
  await renderAdminRoute('schedule', (server) => server.schedule.addGame({ status: 'final' }));

  await pressButton(GAME_CARD);
  await enterText('Home team', 'Owls');
  await pressButton('Save game');

  expect(screen.getByText('@ Owls')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Final' })).toBeOnTheScreen();
});

it('deletes a game after confirmation', async () => {
  await renderAdminRoute('schedule', (server) => server.schedule.addGame());

  await pressButton(GAME_CARD);
  await pressButton('Delete game');
  await pressButton('Delete');

  expect(screen.getByText('No games yet')).toBeOnTheScreen();
});

it('explains why a game with picks cannot be deleted', async () => {
  await renderAdminRoute('schedule', (server) =>
    server.schedule.addGame({ deletionRefusal: 'This game has picks.' }),
  );

  await pressButton(GAME_CARD);

  expect(screen.getByText(/This game has picks. It can be cancelled/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete game' })).toBeNull();
});

it('says that members do not see a week outside the pool’s', async () => {
  await renderAdminRoute('schedule', (server) => server.schedule.addGame({ week: 9 }));

  expect(await screen.findByText(/The pool doesn’t play this week/)).toBeOnTheScreen();
});
