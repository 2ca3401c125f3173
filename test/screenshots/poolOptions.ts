import type { Page } from '@playwright/test';

import { captureScreens, type Screen } from './support/capture';
import { pressButtons } from './support/steps';

const PROJECTION = '/pools/:poolId/projection';
const SCENARIO = '/pools/:poolId/weeks/:week/scenario';
const neighborhood = { pool: 'Neighborhood Picks', route: '/pools/:poolId' };
const nextWeek = { ...neighborhood, route: '/pools/:poolId?week=10' };
const standings = { ...neighborhood, route: '/pools/:poolId?tab=standings' };
const scenario = { ...neighborhood, route: '/pools/:poolId/what-if' };
const members = { pool: 'County League', route: '/pools/:poolId/admin/members' };
const admin = { pool: 'Westmoreland Warehouse Workers', route: '/pools/:poolId/admin' };
const completed = { pool: 'Opening Month Sprint', route: '/pools/:poolId?tab=standings' };

const addGrandpa: Screen['prepare'] = (_page, { user, pool }) =>
  user!.post(`/pools/${pool!.id}/managed-entries`, { name: 'Grandpa' });

const lockEmptyGame: Screen['prepare'] = async (page, { server, user, pool }) => {
  await user!.patch(`/pools/${pool!.id}`, { autoPickWeekLimit: 2, hasWeeklyTiebreak: true });
  const { items } = await user!.get(`/pools/${pool!.id}/games?week=10`);
  await server.setTime(items[0].kickoff);
  await page.clock.setSystemTime(server.getTime());
  await server.runJobs();
};

async function scrollToTiebreak(page: Page) {
  await page.getByRole('radiogroup', { name: '@' }).first().hover();
  await page.mouse.wheel(0, 5000);
  await page.getByText('Tiebreak · total points').scrollIntoViewIfNeeded();
}

captureScreens([
  { name: 'members', ...members, prepare: addGrandpa },
  { name: 'managed-add', ...members, steps: pressButtons('Add someone') },
  { name: 'managed-entry', ...members, prepare: addGrandpa, steps: pressButtons('Grandpa') },
  {
    name: 'managed-assign',
    ...members,
    prepare: addGrandpa,
    steps: pressButtons('Grandpa', 'Hand to a member'),
  },
  { name: 'proxy-missing', ...admin, steps: pressButtons('Still to pick') },
  {
    name: 'proxy-picks',
    ...admin,
    steps: pressButtons('Still to pick', 'Enter picks for Monday'),
    waitFor: / picked$/,
  },
  {
    name: 'proxy-grid',
    ...members,
    pool: 'Monday Night Squares',
    prepare: addGrandpa,
    steps: async (page) => {
      await page.getByLabel('Search members and entries').fill('Grandpa');
      await pressButtons('Grandpa', 'Claim squares')(page);
    },
    waitFor: 'Grandpa has',
  },
  { name: 'tiebreak-missing', ...nextWeek, steps: scrollToTiebreak },
  { name: 'tiebreak-sheet', ...nextWeek, steps: pressButtons('Add tiebreak') },
  {
    name: 'tiebreak-edit',
    ...nextWeek,
    steps: async (page) => {
      await pressButtons('Add tiebreak', 'Save tiebreak')(page);
      await scrollToTiebreak(page);
      await pressButtons('Tiebreak · total points')(page);
    },
    waitFor: 'Remove tiebreak',
  },
  {
    name: 'tiebreak-pending',
    ...nextWeek,
    isOffline: true,
    steps: async (page) => {
      await pressButtons('Add tiebreak', 'Save tiebreak')(page);
      await scrollToTiebreak(page);
    },
  },
  {
    name: 'auto-pick',
    pool: 'Second Half Showdown',
    route: '/pools/:poolId',
    prepare: lockEmptyGame,
    steps: scrollToTiebreak,
    waitFor: 'Picked automatically',
  },
  { name: 'quick-picks', ...nextWeek, steps: pressButtons('Quick picks') },
  { name: 'copy', ...neighborhood, steps: pressButtons('Quick picks', 'Copy to another') },
  {
    name: 'copy-report',
    ...neighborhood,
    steps: pressButtons('Quick picks', 'Copy to another', 'Copy picks'),
    waitFor: /picks? copied/,
  },
  { name: 'standings', ...standings },
  { name: 'projection', ...standings, steps: pressButtons('If scores hold') },
  {
    name: 'projection-loading',
    ...standings,
    hold: [PROJECTION],
    steps: pressButtons('If scores hold'),
  },
  { name: 'what-if', ...scenario, steps: (page) => page.getByRole('radio').first().click() },
  { name: 'what-if-margin', ...scenario, pool: 'Blowout Club' },
  {
    name: 'what-if-hidden',
    ...scenario,
    pool: 'Lock of the Week',
    steps: (page) => page.getByRole('radio').nth(1).click(),
    waitFor: 'only yours are counted',
  },
  { name: 'what-if-error', ...scenario, fail: [SCENARIO] },
  {
    name: 'what-if-empty',
    ...scenario,
    prepare: (page) =>
      page.route('**/games?*', async (request) => {
        await request.fulfill({
          response: await request.fetch(),
          json: { items: [], totalCount: 0 },
        });
      }),
    waitFor: 'No games to call',
  },
  { name: 'renew-offer', ...completed },
  { name: 'renew', ...completed, steps: pressButtons('Renew pool'), waitFor: 'Starting from' },
]);
