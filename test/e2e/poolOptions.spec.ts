import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getSavedStatus, getTeamButton } from './support/picks';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

test('the commissioner adds a managed entry and picks for it', async ({
  commissioner,
  league: _league,
  openApp,
}) => {
  const pool = await commissioner.createPool({ allowsProxyPicks: true });
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/members` });
  await clickButton(page, 'Add someone without the app');
  await page.getByLabel('Entry name').fill('Grandpa');
  await clickButton(page, 'Add entry');
  await expect(page.getByRole('dialog')).toBeHidden();
  await clickButton(page, 'Grandpa');
  await clickButton(page, 'Enter picks');
  await expect(page.getByText('Picking for Grandpa')).toBeVisible();

  await getTeamButton(page, 'Chiefs').click();

  await expect(page.getByText('Entered by the commissioner')).toBeVisible();
  const { items } = await commissioner.get(`/pools/${pool.id}/members?search=Grandpa`);
  const { picks } = await commissioner.get(`/entries/${items[0].id}/weeks/1/picks`);
  expect(picks).toMatchObject([{ team: 'KC', source: 'commissioner' }]);

  await clickButton(page, 'My entry');
  await expect(page.getByText('Picking for Grandpa')).toBeHidden();
  await expect(page.getByText('0 of 4 picked')).toBeVisible();
});

test('a tiebreak entered offline is saved, and survives a later pick', async ({
  commissioner,
  league: _league,
  network,
  openApp,
}) => {
  const pool = await commissioner.createPool({ hasWeeklyTiebreak: true });
  const path = `/entries/${await commissioner.getEntryId(pool)}/weeks/1/picks`;
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}` });
  await clickButton(page, 'Add tiebreak');
  await network.goOffline(page);
  await page.getByRole('textbox', { name: 'Total points' }).fill('38');
  await clickButton(page, 'Save tiebreak');
  await expect(page.getByText('Pending – sends when you’re back online')).toBeVisible();

  await network.goOnline(page);
  await expect(getSavedStatus(page)).toBeVisible();
  await getTeamButton(page, 'Chiefs').click();

  await expect
    .poll(() => commissioner.get(path))
    .toMatchObject({ totalPointsPrediction: 38, picks: [{ team: 'KC' }] });
});

test('a member joins a renewed pool from its notification', async ({
  commissioner,
  member,
  league: _league,
  openApp,
}) => {
  const pool = await commissioner.createPool({ maxEntries: 3 });
  await member.joinPool(pool);
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin` });
  await clickButton(page, 'Renew pool');
  await page.getByRole('radio', { name: 'Survivor' }).click();
  await page.getByRole('button', { name: 'Next', exact: true }).click();
  await page.getByLabel('Pool name').fill('Office Survivor');
  await page.getByRole('button', { name: 'Next', exact: true }).click();
  await clickButton(page, 'Create pool');
  await expect(page.getByText('Your pool is ready')).toBeVisible();

  const memberPage = await openApp({ user: member, route: '/notifications' });
  await clickButton(memberPage, 'invited to the next pool');
  await clickButton(memberPage, 'Join pool');

  await expect
    .poll(async () => (await member.get('/pools')).items)
    .toContainEqual(
      expect.objectContaining({ name: 'Office Survivor', format: 'survivor', maxEntries: 3 }),
    );
});
