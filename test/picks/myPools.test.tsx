import { screen } from 'expo-router/testing-library';

import { HOUR_MS, listSavedTeams, pressTeams, renderPicks } from './support';
import { buildTeamPick } from './weekFixtures';
import { pressButton } from '../support/controls';
import { advanceTime, setOnline } from '../support/renderApp';

/** Opens the pool for the first time with no network, picks the Chiefs, and returns to My Pools. */
async function pickOffline() {
  const app = await renderPicks({ route: '/', pool: { duePickCount: 4, dueWeek: 1 } });
  await setOnline(false);
  await pressButton(/Third Floor Picks/);
  await pressTeams('Chiefs');
  await pressButton('Back');
  return app;
}

it('prefetches a week with picks due, so that it can be picked offline', async () => {
  const { server } = await pickOffline();

  await setOnline(true);
  await advanceTime(10);

  expect(listSavedTeams(server)).toEqual(['KC']);
});

it('marks a pool that has pending picks', async () => {
  await pickOffline();

  expect(screen.getByText('1 pick pending')).toBeOnTheScreen();
});

it('marks a pool that has rejected picks, and lists them', async () => {
  const { server } = await pickOffline();
  server.clockSkewMs = 3.5 * HOUR_MS;

  await setOnline(true);
  await advanceTime(10);

  expect(screen.getByText('1 pick rejected')).toBeOnTheScreen();
  expect(screen.getByText('Third Floor Picks · Week 1 · Picks are locked')).toBeOnTheScreen();
});

it('shows no toast over the list of rejected picks', async () => {
  const { server } = await pickOffline();
  server.clockSkewMs = 3.5 * HOUR_MS;

  await setOnline(true);
  await advanceTime(100);

  expect(screen.getAllByText('1 pick wasn’t saved')).toHaveLength(1);
});

it("does not mark a pool as rejected for replacing another device's pick", async () => {
  const { server } = await pickOffline();
  server.picks.setPicks([buildTeamPick('BUF')]);

  await setOnline(true);
  await advanceTime(100);

  expect(screen.getByText('1 pick was replaced')).toBeOnTheScreen();
  expect(screen.queryByText('1 pick rejected')).toBeNull();
});
