import { screen } from 'expo-router/testing-library';

import { openDetails, submitPool } from './createPoolSteps';
import { createFakeServer } from '../fakeServer';
import { createErrorResponse } from '../fakeServer/core';
import { getTimeInHours } from '../fixtures/games';
import { buildLeague } from '../fixtures/pools';
import { pressHardwareBack } from '../support/backButton';
import { enterText, pressButton, pressControl } from '../support/controls';
import { advanceTime, renderApp } from '../support/renderApp';

describe('the defaults', () => {
  it('create a named pool on the league', async () => {
    expect(await submitPool(await openDetails())).toMatchObject({
      name: "Dana’s Pick'em Pool",
      format: 'pickem',
      leagueId: 'nfl',
      season: '2026',
      shouldCreateEntry: true,
    });
  });

  it('leave the end week to the server', async () => {
    expect(await submitPool(await openDetails())).not.toHaveProperty('endWeek');
  });

  it('lead to the invite code', async () => {
    await submitPool(await openDetails());
    expect(await screen.findByText('Your pool is ready')).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code K 7 P M 4 Q')).toBeOnTheScreen();
  });

  it('use a private schedule on a server with no league', async () => {
    const server = await openDetails({ hasLeague: false });
    expect(await submitPool(server)).toMatchObject({ leagueId: null, season: null });
  });
});

describe('the weeks', () => {
  it('can end early', async () => {
    const server = await openDetails();
    await pressButton(/Last week/);
    await pressControl('radio', /Week 2/);
    expect(await submitPool(server)).toMatchObject({ endWeek: 2 });
  });

  it('drop an end that comes before a new start', async () => {
    const server = await openDetails();
    await pressButton(/Last week/);
    await pressControl('radio', /Week 1/);
    await pressButton(/First week/);
    await pressControl('radio', /Week 2/);
    expect(await submitPool(server)).not.toHaveProperty('endWeek');
  });

  it('can include the playoffs', async () => {
    const server = await openDetails();
    await pressControl('switch', 'Include the playoffs');
    expect(await submitPool(server)).toMatchObject({ includesPlayoffs: true });
  });
});

it('shows the playoffs as included when the last week is a playoff week', async () => {
  await openDetails();
  await pressButton(/Last week/);
  await pressControl('radio', /Wild Card/);
  expect(screen.getByRole('switch', { name: 'Include the playoffs' })).toBeChecked();
});

describe('a Box pool', () => {
  it('is played on the chosen game', async () => {
    const server = await openDetails({ format: /^Box/ });
    await pressControl('radio', /49ers @ Seahawks/);
    expect(await submitPool(server)).toMatchObject({ boxGameId: 'game-1-SF-SEA' });
  });

  it('needs only two teams and a kickoff on a private schedule', async () => {
    const server = await openDetails({ format: /^Box/, hasLeague: false });
    // The default route echoes the request, whose `boxGame` is not a whole game.
    server.on('post', '/pools', () => server.pools.addPool());
    const kickoff = getTimeInHours(5);
    await enterText('Away team', 'Central');
    await enterText('Home team', 'North');
    await enterText('Kickoff', kickoff);
    const { boxGame } = await submitPool(server);
    expect(boxGame).toEqual({ awayTeam: 'Central', homeTeam: 'North', kickoff });
  });

  it.each([
    ['Home team', '', 'Enter a team name.'],
    ['Home team', 'central', 'Name two different teams.'],
    ['Kickoff', '2020-01-01T00:00:00Z', 'Choose a time in the future.'],
  ])('refuses %s "%s"', async (label, text, expected) => {
    await openDetails({ format: /^Box/, hasLeague: false });
    await enterText('Away team', 'Central');
    await enterText(label, text);
    await pressButton('Next');
    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  });
});

it('keeps a name that was typed before the leagues loaded', async () => {
  const server = createFakeServer();
  server.on('get', '/leagues', () => createErrorResponse(500, 'internal_error', 'Server error'));
  await renderApp({ route: '/create', server });
  await pressButton('Next');
  await enterText('Pool name', 'Cousins Cup');

  await advanceTime(2000);
  server.on('get', '/leagues', () => ({ items: [buildLeague()], totalCount: 1 }));
  await pressButton('Try again');

  expect(await submitPool(server)).toMatchObject({ name: 'Cousins Cup', leagueId: 'nfl' });
});

it('keeps the input after a failed request', async () => {
  const server = await openDetails();
  await enterText('Pool name', 'Cousins Cup');
  server.isReachable = false;
  await submitPool(server);
  expect(await screen.findByText(/Can’t reach Hashmark/)).toBeOnTheScreen();

  server.isReachable = true;
  expect(await submitPool(server)).toMatchObject({ name: 'Cousins Cup' });
});

it('goes back one step on the hardware Back button', async () => {
  await openDetails();
  await pressHardwareBack();
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

describe('closing', () => {
  it('does not ask without input', async () => {
    await openDetails({ format: /Survivor/ });
    await pressButton('Close');
    expect(screen).toHavePathname('/');
  });

  it('asks before discarding input', async () => {
    await openDetails();
    await enterText('Pool name', 'Cousins Cup');
    await pressButton('Close');
    expect(screen).toHavePathname('/create');
    await pressButton('Discard');
    expect(screen).toHavePathname('/');
  });
});
