import { screen } from 'expo-router/testing-library';

import { buildAdminGame } from '../fixtures/adminGames';
import { enterText, pressButton, pressControl } from '../support/controls';
import { createResultServer, renderAdminRoute } from '../support/results';

const KC_SPREAD = 'spread for Chiefs @ Bills';

async function renderSpreads(firstGame = buildAdminGame()) {
  const server = createResultServer([
    firstGame,
    buildAdminGame({ awayTeam: 'PHI', homeTeam: 'DAL', homeLine: 3 }),
    buildAdminGame({ awayTeam: 'SF', homeTeam: 'SEA', week: 2 }),
  ]);
  await renderAdminRoute('spreads', server);
  const listSentLines = () =>
    server.getRequests('patch', '/pools/pool-1/spreads').map(({ body }) => body.homeLines);
  return { server, listSentLines };
}

it('sends all edits in one request, on Save', async () => {
  const { listSentLines } = await renderSpreads();
  await pressButton(`Increase ${KC_SPREAD}`);
  await pressButton(`Increase ${KC_SPREAD}`);
  await pressControl('radio', /Cowboys/);
  await pressButton('Save 2 changes');
  expect(listSentLines()).toEqual([{ 'game-1-KC-BUF': -4.5, 'game-1-PHI-DAL': -3 }]);
  expect(screen.getByText('Bills by 4.5')).toBeOnTheScreen();
  expect(screen.queryByText('Not saved')).toBeNull();
});

it('keeps an edit while another week is shown', async () => {
  const { listSentLines } = await renderSpreads();
  await enterText(KC_SPREAD, '7');
  await pressControl('tab', 'Week 2');
  await pressButton('Save 1 change');
  expect(listSentLines()).toEqual([{ 'game-1-KC-BUF': -7 }]);
});

it('blocks Save while a typed spread is past 30', async () => {
  await renderSpreads();
  await enterText(KC_SPREAD, '3');
  await enterText(KC_SPREAD, '35');
  expect(screen.getByText('Enter a whole or half number from 0 to 30.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save 1 change' })).toBeDisabled();
});

it('resets a line to the feed’s', async () => {
  const { listSentLines } = await renderSpreads({
    ...buildAdminGame(),
    homeLine: 7,
    isLineOverridden: true,
  });
  await pressButton(/Reset Chiefs @ Bills to the feed/);
  await pressButton('Save 1 change');
  expect(listSentLines()).toEqual([{ 'game-1-KC-BUF': null }]);
});

it('shows a locked game without controls', async () => {
  await renderSpreads(buildAdminGame({ isLocked: true }));
  expect(screen.getByText('Locked')).toBeOnTheScreen();
  expect(screen.queryByLabelText(KC_SPREAD)).toBeNull();
});

it('keeps the other edits when one game has locked', async () => {
  const { server } = await renderSpreads();
  await enterText(KC_SPREAD, '7');
  await pressControl('radio', /Cowboys/);
  server.results.games[0]!.isLocked = true;
  await pressButton('Save 2 changes');
  expect(screen.getByText('The spread locked')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save 1 change' })).toBeEnabled();
});
