import { screen } from 'expo-router/testing-library';

import { openDetails, openRules, submitPool } from './createPoolSteps';
import { buildGame, getTimeInHours } from '../fixtures/games';
import { enterText, pressButton, pressControl } from '../support/controls';
import { advanceTime } from '../support/renderApp';

describe('the summary', () => {
  it('names the league and the weeks', async () => {
    await openRules();
    expect(screen.getByText('NFL 2026 · Week 1 to Week 3')).toBeOnTheScreen();
  });

  it('says that the playoffs are included', async () => {
    await openDetails();
    await pressControl('switch', 'Include the playoffs');
    await pressButton('Next');
    expect(screen.getByText('NFL 2026 · Week 1 through the playoffs')).toBeOnTheScreen();
  });

  it('names the game of a Box pool', async () => {
    await openRules({ format: /^Box/ });
    expect(screen.getByText(/^Chiefs @ Bills · /)).toBeOnTheScreen();
  });
});

describe('the rules', () => {
  it('offer only the extras that the format supports', async () => {
    await openRules({ format: /High 5/ });
    await pressButton(/More options/);
    expect(screen.getByRole('switch', { name: 'Weekly tiebreak' })).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Auto-pick' })).toBeNull();
  });

  it('name the enabled extras while they are collapsed', async () => {
    await openRules();
    await pressButton(/More options/);
    await pressControl('switch', 'Quick picks');
    await pressButton(/More options/);
    expect(screen.getByText('On: Quick picks')).toBeOnTheScreen();
  });

  it('explain the chosen visibility', async () => {
    await openRules();
    await pressControl('radio', 'Never');
    expect(screen.getByText(/Members see only points/)).toBeOnTheScreen();
  });

  it('of a format chosen earlier are not sent', async () => {
    const server = await openRules();
    await pressControl('switch', 'Against the spread');
    await pressButton('Back');
    await pressButton('Back');
    await pressControl('radio', /Survivor/);
    await pressButton('Next');
    expect(await submitPool(server)).not.toHaveProperty('againstSpread');
  });

  it('block creation while a number is out of range', async () => {
    const server = await openRules();
    await enterText('Entries per member', '9');
    expect(await submitPool(server)).toBeUndefined();
    expect(screen.getByText('Enter a whole number from 1 to 5.')).toBeOnTheScreen();
  });

  it('keep the last valid number when an invalid one is collapsed', async () => {
    const server = await openRules();
    await pressButton(/More options/);
    await pressControl('switch', 'Auto-pick');
    await enterText('Auto-pick weeks', '4');
    await enterText('Auto-pick weeks', '44');
    await pressButton(/More options/);
    expect(await submitPool(server)).toMatchObject({ autoPickWeekLimit: 4 });
  });

  it('let the commissioner go without an entry', async () => {
    const server = await openRules();
    await pressControl('switch', 'I’m playing too');
    expect(await submitPool(server)).toMatchObject({ shouldCreateEntry: false });
  });
});

describe('a first week that is under way', () => {
  const buildStartedGame = () => buildGame({ kickoff: getTimeInHours(-1), status: 'live' });
  const buildGames = () => [buildStartedGame(), buildGame({ awayTeam: 'SF', homeTeam: 'SEA' })];

  it('is accepted with a warning that the rules are final', async () => {
    const server = await openRules({ games: buildGames() });
    expect(screen.getByText(/the rules are final once you create the pool/)).toBeOnTheScreen();
    expect(await submitPool(server)).toMatchObject({ lockRule: 'perGame' });
  });

  it('is refused when picks lock at the week’s first kickoff', async () => {
    const server = await openRules({ format: /Survivor/, games: buildGames() });
    await pressControl('radio', 'At the week’s first kickoff');
    expect(screen.getByText(/Week 1 has started, so nobody could pick/)).toBeOnTheScreen();
    expect(await submitPool(server)).toBeUndefined();
  });

  it('is refused when all of its games have started', async () => {
    const server = await openRules({ games: [buildStartedGame()] });
    expect(screen.getByText(/Week 1 has no games left to pick/)).toBeOnTheScreen();
    expect(await submitPool(server)).toBeUndefined();
  });
});

it('refuses a Box game that kicks off during the last step', async () => {
  const games = [buildGame({ kickoff: getTimeInHours(1 / 60) })];
  const server = await openRules({ format: /^Box/, games });
  await advanceTime(70_000);
  expect(screen.getByText(/This game is no longer open/)).toBeOnTheScreen();
  expect(await submitPool(server)).toBeUndefined();
});
