import { expect, type Page } from '@playwright/test';
import dayjs from 'dayjs';

import { captureScreens } from './support/capture';
import { SEED_TIME } from './support/SeededServer';
import { pressButtons } from './support/steps';

const home = { pool: 'Third Floor Picks', route: '/pools/:poolId/admin' };
const members = { ...home, route: '/pools/:poolId/admin/members' };
const settings = { ...home, route: '/pools/:poolId/admin/settings' };
const openSettings = { ...settings, pool: 'Second Half Showdown' };
const privateSettings = { ...settings, pool: 'County League' };
const LONG_NAMES_POOL = 'Westmoreland Warehouse Workers';

function scrollTo(text: string) {
  return (page: Page) =>
    page
      .getByText(text, { exact: true })
      .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function searchMembers(page: Page, text: string) {
  await page.getByRole('searchbox').fill(text);
  await expect(page.getByRole('button', { name: /^Dana/ })).toBeHidden();
}

async function openPriya(page: Page, ...names: (string | RegExp)[]) {
  await searchMembers(page, 'priya');
  await pressButtons(/^Priya/, ...names)(page);
}

captureScreens([
  { ...home, name: 'home' },
  { ...home, name: 'home-long-names', pool: LONG_NAMES_POOL },
  { ...home, name: 'home-box', pool: 'Monday Night Squares' },
  { ...home, name: 'home-private', pool: 'County League' },
  { ...home, name: 'home-completed', pool: 'Opening Month Sprint' },
  { ...home, name: 'home-empty', user: 'ray', pool: 'Spring Scrimmages' },
  {
    ...home,
    name: 'home-attention',
    pool: 'Last One Standing',
    prepare: (_, { server }) => server.setTime(dayjs(SEED_TIME).add(9, 'hour').toDate()),
  },
  { ...home, name: 'home-loading', hold: ['/pools/:poolId/admin'] },
  { ...home, name: 'home-error', fail: ['/pools/:poolId/admin'] },
  { ...home, name: 'home-offline', isOffline: true },
  { ...home, name: 'home-as-member', user: 'wen' },
  { ...home, name: 'home-missing', steps: pressButtons(/Still to pick/) },
  { ...home, name: 'home-invite', steps: pressButtons(/Code K7PM4Q/) },
  { ...home, name: 'home-replace-code', steps: pressButtons(/Code K7PM4Q/, /Replace the code/) },
  { ...home, name: 'home-delete', steps: pressButtons('Delete pool', 'Delete forever') },

  { ...members, name: 'members' },
  { ...members, name: 'members-long-names', pool: LONG_NAMES_POOL },
  { ...members, name: 'members-survivor', pool: 'Last One Standing' },
  { ...members, name: 'members-loading', hold: ['/pools/:poolId/members'] },
  { ...members, name: 'members-error', fail: ['/pools/:poolId/members'] },
  { ...members, name: 'members-offline', isOffline: true },
  { ...members, name: 'members-no-matches', steps: (page) => searchMembers(page, 'zebra') },
  {
    ...members,
    name: 'members-none-removed',
    steps: (page) => page.getByRole('radio', { name: 'Removed' }).click(),
  },
  { ...members, name: 'members-member', steps: (page) => openPriya(page) },
  { ...members, name: 'members-entry', steps: (page) => openPriya(page, /Underdogs.*Active$/) },
  {
    ...members,
    name: 'members-hand-over',
    pool: LONG_NAMES_POOL,
    steps: pressButtons(/^Bartholomew/, 'Make commissioner'),
  },
  { ...members, name: 'members-remove', steps: (page) => openPriya(page, 'Remove from pool') },
  {
    ...members,
    name: 'members-undo',
    steps: async (page) => {
      await openPriya(page, 'Remove from pool', 'Remove member');
      await page.getByRole('radio', { name: 'Removed' }).click();
    },
    waitFor: 'Undo',
  },

  { ...settings, name: 'settings-frozen' },
  { ...settings, name: 'settings-frozen-rules', steps: scrollTo('Pool') },
  { ...settings, name: 'settings-box', pool: 'Monday Night Squares' },
  { ...settings, name: 'settings-loading', hold: ['/pools', '/pools/:poolId'] },
  { ...settings, name: 'settings-error', fail: ['/pools', '/pools/:poolId'] },
  { ...openSettings, name: 'settings-open' },
  { ...privateSettings, name: 'settings-private' },
  { ...privateSettings, name: 'settings-private-weeks', steps: pressButtons('Last week') },
  { ...openSettings, name: 'settings-offline', isOffline: true },
  { ...openSettings, name: 'settings-format', steps: pressButtons(/Rank your picks/) },
  {
    ...settings,
    name: 'settings-confirmation',
    pool: 'Monday Night Squares',
    steps: async (page, { errors }) => {
      errors.allowStatus(409);
      await pressButtons(/Claim squares/)(page);
      await page.getByRole('radio', { name: /^Survivor/ }).click();
      await pressButtons('Save changes')(page);
    },
    waitFor: 'Save anyway',
  },
]);
