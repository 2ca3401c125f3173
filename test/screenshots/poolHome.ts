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
  { name: 'box-rules', pool: 'Rivalry Squares', route, waitFor: 'How to play' },
  { name: 'rules-loading', pool: 'End Zone Club', route, hold: ['/pools/:poolId/rules'] },
  { name: 'rules-error', pool: 'Friday Five', route, fail: ['/pools/:poolId/rules'] },
  { name: 'rules-offline', pool: 'Last One Standing', route, isOffline: true, waitFor: 'Offline' },
  {
    name: 'actions',
    pool: 'Westmoreland Warehouse Workers',
    route,
    steps: async (page) => {
      await page.getByText('How to play').waitFor();
      await page.getByText('Leave pool').scrollIntoViewIfNeeded();
    },
  },
  { name: 'add-entry', pool: 'Neighborhood Picks', route, steps: clickButton('Add entry') },
  { name: 'rename-entry', pool: 'Neighborhood Picks', route, steps: clickButton(/Long Shots/) },
  { name: 'leave', pool: 'Neighborhood Picks', route, steps: clickButton('Leave pool') },
  { name: 'leave-refused', pool: 'Third Floor Picks', route, steps: clickButton('Leave pool') },
  { name: 'entries', pool: 'Westmoreland Warehouse Workers', route: '/pools/:poolId' },
  { name: 'loading', pool: 'Third Floor Picks', route, hold: ['/pools', '/pools/:poolId'] },
  { name: 'error', pool: 'Third Floor Picks', route, fail: ['/pools', '/pools/:poolId'] },
  {
    name: 'not-found',
    route: '/pools/00000000-0000-4000-8000-000000000000',
    prepare: async (_, { errors }) => errors.allowStatus(404),
    waitFor: 'This pool isn’t available',
  },
  buildNewPoolScreen('no-entry', { shouldCreateEntry: false }, 'You’re running this one'),
  buildNewPoolScreen('no-games', { leagueId: null, season: null }, 'Add games'),
]);
