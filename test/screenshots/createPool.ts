import type { Page } from '@playwright/test';

import { captureScreens } from './support/capture';
import { clickButton } from '../e2e/support/controls';

async function openDetails(page: Page, format = 'Pick') {
  await page.getByRole('radio', { name: new RegExp(`^\\W*${format}`) }).click();
  await clickButton(page, 'Next');
  await page.getByText('Step 2 of 3').waitFor();
}

async function openRules(page: Page, format?: string) {
  await openDetails(page, format);
  await page
    .getByRole('radio', { name: format === 'Box' ? /@/ : /NFL/ })
    .first()
    .waitFor();
  await clickButton(page, 'Next');
  await page.getByText('Step 3 of 3').waitFor();
}

async function openRulesInCurrentWeek(page: Page) {
  await openDetails(page);
  await clickButton(page, /First week/);
  await page.getByRole('radio', { name: 'Week 9' }).click();
  await clickButton(page, 'Next');
}

const route = '/create';

captureScreens([
  { name: 'format', route, steps: (page) => page.getByText('Confidence', { exact: true }).click() },
  { name: 'details', route, steps: (page) => openDetails(page) },
  { name: 'detailsLoading', route, hold: ['/leagues'], steps: (page) => openDetails(page) },
  { name: 'detailsError', route, fail: ['/leagues'], steps: (page) => openDetails(page) },
  {
    name: 'weeks',
    route,
    steps: (page) => openDetails(page).then(() => clickButton(page, /First week/)),
  },
  {
    name: 'privateSchedule',
    route,
    steps: (page) => openDetails(page).then(() => page.getByText('Private schedule').click()),
  },
  { name: 'boxGame', route, steps: (page) => openDetails(page, 'Box') },
  {
    name: 'privateBoxGame',
    route,
    steps: async (page) => {
      await openDetails(page, 'Box');
      await page.getByText('Private schedule').click();
      await page.getByLabel('Away team').fill('Central High');
      await clickButton(page, 'Next');
    },
    waitFor: 'Enter a team name.',
  },
  { name: 'rules', route, steps: (page) => openRules(page) },
  { name: 'boxRules', route, steps: (page) => openRules(page, 'Box') },
  {
    name: 'moreOptions',
    route,
    steps: async (page) => {
      await openRules(page);
      await clickButton(page, 'More options');
      await page.getByRole('switch', { name: 'Auto-pick' }).click();
      await page.getByText('until the first kickoff').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'longName',
    route,
    steps: async (page) => {
      await openDetails(page, 'Survivor');
      await page
        .getByLabel('Pool name')
        .fill('Westmoreland Warehouse Workers and Their Extended Families');
      await page.getByRole('switch', { name: 'Include the playoffs' }).click();
      await clickButton(page, 'Next');
    },
    waitFor: 'through the playoffs',
  },
  { name: 'weekUnderWay', route, steps: openRulesInCurrentWeek, waitFor: 'rules are final' },
  {
    name: 'weekLocked',
    route,
    steps: async (page) => {
      await openRulesInCurrentWeek(page);
      await page.getByRole('radio', { name: 'first kickoff' }).click();
    },
    waitFor: 'nobody could pick',
  },
  {
    name: 'failed',
    route,
    steps: async (page, { network }) => {
      await openRules(page, 'Touchdown');
      await network.failRequests(page, '/pools');
      await clickButton(page, 'Create pool');
      await page.getByRole('alert').first().waitFor();
    },
  },
  {
    name: 'discard',
    route,
    steps: async (page) => {
      await openDetails(page);
      await page.getByLabel('Pool name').fill('Cousins Cup');
      await clickButton(page, 'Close');
    },
    waitFor: 'Discard this pool?',
  },
  {
    name: 'ready',
    route,
    steps: (page) => openRules(page).then(() => clickButton(page, 'Create pool')),
    waitFor: 'Your pool is ready',
  },
]);
