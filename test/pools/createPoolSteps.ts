import { screen } from 'expo-router/testing-library';

import { createFakeServer } from '../fakeServer';
import { buildGame } from '../fixtures/games';
import { buildLeague } from '../fixtures/pools';
import { pressButton, pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

export async function openDetails({
  format = /Pick'em/,
  hasLeague = true,
  games = [buildGame(), buildGame({ awayTeam: 'SF', homeTeam: 'SEA' })],
} = {}) {
  const server = createFakeServer();
  if (hasLeague) server.poolSetup.addLeague(buildLeague(), games);
  await renderApp({ route: '/create', server });
  await pressControl('radio', format);
  await pressButton('Next');
  return server;
}

export async function openRules(options: Parameters<typeof openDetails>[0] = {}) {
  const server = await openDetails(options);
  await pressButton('Next');
  return server;
}

/** Returns the body of the request, or undefined if none was sent. */
export async function submitPool(server) {
  if (screen.queryByRole('button', { name: 'Next' })) await pressButton('Next');
  await pressButton('Create pool');
  return server.getRequests('post', '/pools').at(-1)?.body;
}
