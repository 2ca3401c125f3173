import { screen } from 'expo-router/testing-library';

import { buildLeague } from '../fixtures/pools';
import { pressButton, pressControl } from '../support/controls';
import { openPoolRoute } from '../support/openPoolRoute';

const SETTINGS = { againstSpread: true, maxEntries: 3, hasWeeklyTiebreak: true, note: 'Be nice' };

async function openRenewal({ path = 'admin', pool = {}, seasons = ['2026', '2027'] } = {}) {
  const { server } = await openPoolRoute(path, {
    pool: { ...SETTINGS, ...pool },
    arrange: ({ poolSetup }) =>
      seasons.forEach((season) => poolSetup.addLeague(buildLeague({ season }))),
  });
  await pressButton(/Renew pool/);
  return server;
}

async function submitPool(server) {
  await pressButton('Next');
  await screen.findByText('Name your pool');
  await pressButton('Next');
  await pressButton('Create pool');
  return server.getRequests('post', '/pools').at(-1)?.body;
}

it('says that the members will be invited', async () => {
  await openRenewal();
  expect(await screen.findByText(/11 other members will be invited/)).toBeOnTheScreen();
});

it('confirms the invitations', async () => {
  await submitPool(await openRenewal());
  expect(screen.getByText('Invited 11 other members')).toBeOnTheScreen();
});

it('warns when the league has no new season', async () => {
  await openRenewal({ seasons: [] });
  expect(await screen.findByText('Next season isn’t available yet')).toBeOnTheScreen();
});

it('creates next season’s pool with the same settings', async () => {
  expect(await submitPool(await openRenewal())).toMatchObject({
    ...SETTINGS,
    name: 'Third Floor Picks',
    season: '2027',
    renewedPoolId: 'pool-1',
  });
});

it('drops the settings that another format lacks', async () => {
  const server = await openRenewal({ seasons: ['2026'] });
  await pressControl('radio', /Survivor/);
  const body = await submitPool(server);
  expect(body).toMatchObject({ format: 'survivor', season: '2026', maxEntries: 3 });
  expect(body).not.toHaveProperty('hasWeeklyTiebreak');
});

it('keeps a private schedule private', async () => {
  const server = await openRenewal({ pool: { leagueId: null, season: null } });
  expect(await submitPool(server)).toMatchObject({ leagueId: null });
});

it('is offered to the commissioner on a completed pool', async () => {
  await openRenewal({ path: '?tab=rules', pool: { status: 'completed' } });
  expect(await screen.findByText('Starting from Third Floor Picks')).toBeOnTheScreen();
});

it('is not offered again on a renewed pool', async () => {
  await openPoolRoute('?tab=rules', { pool: { status: 'completed', isRenewed: true } });
  expect(screen.getByText('How to play')).toBeOnTheScreen();
  expect(screen.queryByText('Renew pool')).toBeNull();
});

it('is not offered to a member', async () => {
  await openPoolRoute('?tab=rules', { pool: { status: 'completed', isCommissioner: false } });
  expect(screen.getByText('How to play')).toBeOnTheScreen();
  expect(screen.queryByText('Renew pool')).toBeNull();
});
