import { screen } from 'expo-router/testing-library';

import { getTeamButton, renderPicks } from './support';
import { buildTeamPick } from './weekFixtures';
import { buildGame } from '../fixtures/games';
import { advanceTime } from '../support/renderApp';

it.each([
  ['pickem', null],
  ['confidence', 1],
] as const)('marks a %s pick that the server adds after the lock', async (format, confidence) => {
  const games = [buildGame({ kickoff: new Date(Date.now() + 10_000).toISOString() })];
  const { server } = await renderPicks({ pool: { format, autoPickWeekLimit: 2 }, games });
  for (let second = 0; second < 12; second++) await advanceTime(1000);

  server.picks.setPicks([buildTeamPick('BUF', { confidence, source: 'automatic' })]);
  await advanceTime(5000);

  expect(getTeamButton('Bills')).toBeChecked();
  expect(screen.getByText('Picked automatically')).toBeOnTheScreen();
});
