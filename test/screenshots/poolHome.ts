import type { Page } from '@playwright/test';

import { captureScreens, type Screen } from './support/capture';

const route = '/pools/:poolId?tab=rules';

function clickButton(name: string | RegExp) {
  return (page: Page) => page.getByRole('button', { name }).click();
}

/** Creates a pool with `settings`, which the seed lacks, and opens it from My Pools. */
function buildNewPoolScreen(name: string, settings: object, waitFor: string): Screen {
  return {
    name,
    route: '/',
    steps: async (page, { user }) => {
      const { items } = await user!.get('/leagues');
      const { leagueId, season } = items[0];
      const pool = await user!.createPool({ name: 'Cousins Cup', leagueId, season, ...settings });
      await page.goto(`/pools/${pool.id}`);
    },
    prepare: async () => {},
    waitFor,
  };
}

captureScreens([
  { name: 'rules', pool: 'Third Floor Picks', route, waitFor: 'How to play' },
  { name: 'boxRules', pool: 'Rivalry Squares', route, waitFor: 'How to play' },
  { name: 'rulesLoading', pool: 'End Zone Club', route, hold: ['/pools/:poolId/rules'] },
  { name: 'rulesError', pool: 'Friday Five', route, fail: ['/pools/:poolId/rules'] },
  { name: 'rulesOffline', pool: 'Last One Standing', route, isOffline: true, waitFor: 'Offline' },
  {
    name: 'actions',
    pool: 'Westmoreland Warehouse Workers',
    route,
    steps: async (page) => {
      await page.getByText('How to play').waitFor();
      await page.getByText('Leave pool').scrollIntoViewIfNeeded();
    },
  },
  { name: 'addEntry', pool: 'Neighborhood Picks', route, steps: clickButton('Add entry') },
  { name: 'renameEntry', pool: 'Neighborhood Picks', route, steps: clickButton(/Long Shots/) },
  { name: 'leave', pool: 'Neighborhood Picks', route, steps: clickButton('Leave pool') },
  { name: 'leaveRefused', pool: 'Third Floor Picks', route, steps: clickButton('Leave pool') },
  { name: 'entries', pool: 'Westmoreland Warehouse Workers', route: '/pools/:poolId' },
  { name: 'loading', pool: 'Third Floor Picks', route, hold: ['/pools', '/pools/:poolId'] },
  { name: 'error', pool: 'Third Floor Picks', route, fail: ['/pools', '/pools/:poolId'] },
  {
    name: 'notFound',
    route: '/pools/00000000-0000-4000-8000-000000000000',
    prepare: async (_, { errors }) => errors.allowStatus(404),
    waitFor: 'This pool isn’t available',
  },
  buildNewPoolScreen('noEntry', { shouldCreateEntry: false }, 'You’re running this one'),
  buildNewPoolScreen('noGames', { leagueId: null, season: null }, 'Add games'),
]);
