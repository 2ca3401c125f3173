import { fireEvent, screen } from 'expo-router/testing-library';

import { getTeamButton, listSavedTeams, pressTeams, renderPicks } from './support';
import { buildRanking, buildTeamPick, buildWeek, getWeights } from './weekFixtures';
import { buildTeam } from '../fixtures/games';
import { buildEntry } from '../fixtures/pools';
import { buildStanding } from '../fixtures/standings';
import { pressButton, pressControl } from '../support/controls';
import { advanceTime } from '../support/renderApp';

describe('High 5', () => {
  it('refuses a sixth pick', async () => {
    const { server } = await renderPicks({ pool: { format: 'high5' }, games: buildWeek(6) });

    await pressTeams('Chiefs', 'Eagles', '49ers', 'Vikings', 'Packers', 'Dolphins');

    expect(
      screen.getByText('You already have 5 picks. Remove one to add another.'),
    ).toBeOnTheScreen();
    expect(listSavedTeams(server)).toEqual(['GB', 'KC', 'MIN', 'PHI', 'SF']);
  });

  it('removes a pick when its slot is tapped', async () => {
    const { server } = await renderPicks({
      pool: { format: 'high5' },
      picks: [buildTeamPick('KC'), buildTeamPick('SF')],
    });

    await pressButton('Remove KC +3.5');

    expect(listSavedTeams(server)).toEqual(['SF']);
  });
});

describe('Best Bet', () => {
  it('moves the pick with a tap', async () => {
    const { server } = await renderPicks({ pool: { format: 'bestbet' } });

    await pressTeams('Chiefs', 'Eagles');

    expect(listSavedTeams(server)).toEqual(['PHI']);
    expect(screen.getByText('Your pick: Eagles')).toBeOnTheScreen();
  });

  it('names the entry when a commissioner picks for it', async () => {
    await renderPicks({
      pool: { format: 'bestbet', isCommissioner: true, allowsProxyPicks: true },
      route: '/pools/pool-1/admin/entries/entry-2',
      arrangeServer: (server) =>
        server.standings.season.push(buildStanding(2, { entryName: 'Grandpa' })),
    });
    await screen.findByText('No pick yet');

    await pressTeams('Eagles');

    expect(screen.getByText('Grandpa’s pick: Eagles')).toBeOnTheScreen();
  });

  it('does not exchange a locked pick for a later game', async () => {
    const games = buildWeek();
    games[0]!.isLocked = true;
    await renderPicks({ pool: { format: 'bestbet' }, games, picks: [buildTeamPick('KC')] });

    await pressTeams('Eagles');

    expect(screen.getByText('Picks are locked')).toBeOnTheScreen();
    expect(getTeamButton('Chiefs')).toBeChecked();
  });
});

describe('a locked single pick', () => {
  function renderLockedPick() {
    const games = buildWeek();
    games[0]!.isLocked = true;
    return renderPicks({ pool: { format: 'bestbet' }, games, picks: [buildTeamPick('KC')] });
  }

  it('replaces the hint', async () => {
    await renderLockedPick();
    expect(screen.getByText('This week’s pick is locked.')).toBeOnTheScreen();
  });

  it('ends the countdown to the later games', async () => {
    await renderLockedPick();
    expect(screen.queryByText(/^Next lock in/)).toBeNull();
  });
});

describe('Confidence', () => {
  const pool = { format: 'confidence' } as const;

  it("saves a tapped team with its row's weight", async () => {
    const { server } = await renderPicks({ pool });

    await pressTeams('49ers', 'Bills');

    expect(getWeights(server.picks.getPickSet().picks)).toEqual({ BUF: 4, SF: 2 });
  });

  it('reorders without a drag when a weight is chosen', async () => {
    const { server } = await renderPicks({
      pool,
      picks: buildRanking({ KC: 4, PHI: 3, SF: 2, MIN: 1 }),
    });
    await pressButton('Weight 1 for Vikings @ Bears');

    fireEvent.press(screen.getByRole('radio', { name: '3' }));
    await advanceTime(10);

    expect(getWeights(server.picks.getPickSet().picks)).toEqual({ KC: 4, MIN: 3, PHI: 2, SF: 1 });
  });

  it('keeps the order of unpicked games through a visit to another tab', async () => {
    await renderPicks({ pool });
    await pressButton('Weight 1 for Vikings @ Bears');
    await pressControl('radio', '4');

    await pressControl('tab', 'Rules');
    await pressControl('tab', 'Picks');

    expect(screen.getByRole('button', { name: 'Weight 4 for Vikings @ Bears' })).toBeOnTheScreen();
  });

  it('blocks a typed weight that another game has', async () => {
    const { server } = await renderPicks({ pool, picks: buildRanking({ KC: 4, PHI: 3 }) });
    await pressButton('Type weights');

    fireEvent.changeText(screen.getByLabelText('Eagles weight'), '4');
    await pressButton('Save weights');

    expect(
      screen.getByText('Chiefs @ Bills also has weight 4. Use each weight once.'),
    ).toBeOnTheScreen();
    expect(getWeights(server.picks.getPickSet().picks)).toEqual({ KC: 4, PHI: 3 });
  });
});

describe('Margin', () => {
  async function typeMargin(text: string) {
    const app = await renderPicks({ pool: { format: 'margin' } });
    await pressTeams('Chiefs');
    await advanceTime(500);
    fireEvent.changeText(screen.getByLabelText('Margin'), text);
    await advanceTime(10);
    return app;
  }

  it('saves the team with the typed margin', async () => {
    const { server } = await typeMargin('7');

    await pressButton('Save pick');

    expect(server.picks.getPickSet().picks).toMatchObject([{ team: 'KC', margin: 7 }]);
  });

  it('blocks a margin over 99', async () => {
    await typeMargin('100');

    expect(screen.getByRole('button', { name: 'Save pick' })).toBeDisabled();
  });
});

describe('Survivor', () => {
  it('refuses a team that was used in another week', async () => {
    await renderPicks({
      pool: { format: 'survivor' },
      arrangeServer: (server) =>
        server.picks.getPickSet().usedTeams.push({ week: 2, team: buildTeam('KC'), outcome: null }),
    });

    await pressTeams('Chiefs, Used week 2');

    expect(screen.getByText('You used the Chiefs in week 2')).toBeOnTheScreen();
    expect(getTeamButton('Chiefs')).not.toBeChecked();
  });

  it.each([
    ['Eliminated', { eliminated: true, eliminatedWeek: 1 }],
    ['Revived', { revivedWeek: 1 }],
    ['Winner', { isSoleSurvivor: true }],
  ])('shows the state %s', async (label, fields) => {
    await renderPicks({ pool: { format: 'survivor', myEntries: [buildEntry(fields)] } });

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('takes no pick from an eliminated entry', async () => {
    const myEntries = [buildEntry({ eliminated: true, eliminatedWeek: 1 })];
    const { server } = await renderPicks({ pool: { format: 'survivor', myEntries } });

    await pressTeams('Chiefs');

    expect(screen.getByText('This entry is out and can’t pick')).toBeOnTheScreen();
    expect(listSavedTeams(server)).toEqual([]);
  });
});
