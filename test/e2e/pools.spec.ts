import type { Page } from '@playwright/test';

import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import type { Server } from './support/Server';
import { signIn } from './support/signIn';

async function createAccount(page: Page, server: Server) {
  await signIn(page, server, 'sol@example.com');
  await page.getByLabel('Display name').fill('Sol');
  await clickButton(page, 'Continue');
}

async function copyNewPoolCode(page: Page) {
  await expect(page.getByText('Your pool is ready')).toBeVisible();
  await clickButton(page, 'Copy code');
  await expect(page.getByText('Code copied')).toBeVisible();
  return page.evaluate<string>('navigator.clipboard.readText()');
}

test('acceptance check 1: a new account reaches the empty My Pools', async ({
  server,
  openApp,
}) => {
  const page = await openApp();

  await createAccount(page, server);

  await expect(page.getByText('No pools yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create pool' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join with code' })).toBeVisible();
});

test('acceptance check 2: one user creates a pool and another joins by its code', async ({
  commissioner,
  member,
  league: _league,
  openApp,
}) => {
  const commissionerPage = await openApp({ user: commissioner });
  await clickButton(commissionerPage, 'Create pool');
  await commissionerPage.getByRole('radio', { name: /^\W*Pick.em/ }).click();
  await clickButton(commissionerPage, 'Next');
  await commissionerPage.getByLabel('Pool name').fill('Cousins Cup');
  await clickButton(commissionerPage, 'Next');
  await clickButton(commissionerPage, 'Create pool');
  const code = await copyNewPoolCode(commissionerPage);
  expect(code).toMatch(/^[A-Z2-9]{6}$/);
  const codeLabel = `Invite code ${[...code].join(' ')}`;
  await expect(commissionerPage.getByRole('img', { name: codeLabel })).toBeVisible();

  const page = await openApp({ user: member });
  await clickButton(page, 'Join with code');
  await page.getByLabel('Invite code').fill(code.toLowerCase());
  await clickButton(page, 'Join pool');
  await page.getByRole('tab', { name: 'Rules' }).click();

  await expect(page.getByRole('heading', { name: 'Cousins Cup' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Rename/ })).toHaveText([/Wen/]);
});

test('an invite link survives sign-in and Profile setup', async ({
  server,
  commissioner,
  league: _league,
  openApp,
}) => {
  const pool = await commissioner.createPool();
  const page = await openApp({ route: `/join/${pool.inviteCode}` });

  await createAccount(page, server);
  await clickButton(page, 'Join pool');

  await expect(page).toHaveURL(`/pools/${pool.id}`);
});

test('a Box pool is created on a server with no league', async ({ commissioner, openApp }) => {
  const page = await openApp({ user: commissioner, route: '/create' });

  await page.getByText('Box', { exact: true }).click();
  await clickButton(page, 'Next');
  await page.getByLabel('Away team').fill('Central');
  await page.getByLabel('Home team').fill('North');
  await clickButton(page, 'Next');
  await clickButton(page, 'Create pool');

  await expect(page.getByText('Your pool is ready')).toBeVisible();
  const { items } = await commissioner.get('/pools');
  expect(items).toMatchObject([
    { boxGame: { away: { name: 'Central' }, home: { name: 'North' } } },
  ]);
});
