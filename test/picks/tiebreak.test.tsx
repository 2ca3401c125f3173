import { screen } from 'expo-router/testing-library';

import {
  HOUR_MS,
  listSavedTeams,
  PICK_SET_URL,
  pressTeams,
  reconnectPhone,
  renderPicks,
} from './support';
import { buildTeamPick, buildWeek } from './weekFixtures';
import { enterText, pressButton } from '../support/controls';
import { setOnline } from '../support/renderApp';

const pool = { hasWeeklyTiebreak: true };

async function saveTiebreak(totalPoints: string) {
  await pressButton(/Tiebreak · total points/);
  await enterText('Total points', totalPoints);
  await pressButton('Save tiebreak');
}

it('is absent from a pool without the option', async () => {
  await renderPicks();
  expect(screen.queryByText(/tiebreak/i)).toBeNull();
});

it.each(['pickem', 'confidence', 'high5'] as const)('is saved in %s', async (format) => {
  const { server } = await renderPicks({ pool: { ...pool, format } });
  await saveTiebreak('41');
  expect(server.picks.getPickSet().totalPointsPrediction).toBe(41);
});

it('is requested by the status bar until it is entered', async () => {
  await renderPicks({ pool });
  await pressButton('Add tiebreak');
  await pressButton('Save tiebreak');
  expect(screen.queryByRole('button', { name: 'Add tiebreak' })).toBeNull();
});

it('can be removed', async () => {
  const { server } = await renderPicks({ pool });
  await saveTiebreak('41');

  await pressButton(/Tiebreak · total points/);
  await pressButton('Remove tiebreak');

  expect(server.picks.getPickSet().totalPointsPrediction).toBeNull();
});

it('stays when its removal arrives after the lock', async () => {
  await renderPicks({ pool });
  await saveTiebreak('41');
  await setOnline(false);
  await pressButton(/Tiebreak · total points/);
  await pressButton('Remove tiebreak');
  jest.setSystemTime(Date.now() + 7 * HOUR_MS);

  await reconnectPhone();

  expect(screen.getByText('Vikings @ Bears: removing the tiebreak')).toBeOnTheScreen();
  expect(screen.getByText('41')).toBeOnTheScreen();
});

it('is omitted from a later pick save', async () => {
  const { server } = await renderPicks({ pool });
  await saveTiebreak('41');
  await pressTeams('Chiefs');
  expect(server.getRequests('put', PICK_SET_URL)[1]?.body).not.toHaveProperty(
    'totalPointsPrediction',
  );
  expect(screen.getByText('41')).toBeOnTheScreen();
});

it('is sent on reconnection with the picks made before and after it', async () => {
  const { server } = await renderPicks({ pool: { ...pool, format: 'high5' } });
  await setOnline(false);
  await pressTeams('Chiefs');
  await saveTiebreak('0');
  await pressTeams('Eagles');

  await reconnectPhone();

  expect(server.picks.getPickSet().totalPointsPrediction).toBe(0);
  expect(listSavedTeams(server)).toEqual(['KC', 'PHI']);
});

it('keeps the picks that another device saved meanwhile', async () => {
  const { server } = await renderPicks({ pool: { ...pool, format: 'high5' } });
  server.picks.setPicks([buildTeamPick('SF')]);

  await saveTiebreak('41');

  expect(server.picks.getPickSet().totalPointsPrediction).toBe(41);
  expect(listSavedTeams(server)).toEqual(['SF']);
});

it('stays pending when only an earlier pick is rejected', async () => {
  const games = buildWeek();
  const { server } = await renderPicks({ pool, games });
  await setOnline(false);
  await pressTeams('Chiefs');
  await saveTiebreak('41');
  games[0]!.isLocked = true;

  await reconnectPhone();

  expect(screen.getByText('Chiefs @ Bills: Chiefs')).toBeOnTheScreen();
  expect(server.picks.getPickSet().totalPointsPrediction).toBe(41);
});

it('is rejected when its game locks before it is sent', async () => {
  const { server } = await renderPicks({ pool });
  await setOnline(false);
  await saveTiebreak('41');
  jest.setSystemTime(Date.now() + 7 * HOUR_MS);

  await reconnectPhone();

  expect(screen.getByText('Vikings @ Bears: tiebreak of 41')).toBeOnTheScreen();
  expect(server.picks.getPickSet().totalPointsPrediction).toBeNull();
});

it('shows its error against the final score', async () => {
  const result = { status: 'final', isLocked: true, awayScore: 20, homeScore: 27 } as const;
  await renderPicks({
    pool,
    games: buildWeek().map((game) => ({ ...game, ...result })),
    arrangeServer: (server) => (server.picks.getPickSet().totalPointsPrediction = 41),
  });
  expect(screen.getByText('Final: 47 points · off by 6')).toBeOnTheScreen();
});
