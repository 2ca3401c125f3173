import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

test('a removed member loses access at once, and returns with their picks when restored', async ({
  league,
  commissioner,
  member,
  openApp,
  errors,
}) => {
  errors.allowStatus(404);
  const pool = await commissioner.createPool();
  await member.joinPool(pool);
  await member.savePicks(pool, [{ game: league.getGame('KC'), team: 'KC' }]);
  const memberPage = await openApp({ user: member, route: `/pools/${pool.id}` });
  await expect(memberPage.getByRole('tab', { name: 'Standings' })).toBeVisible();
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/members` });

  await pressButton(page, /^Wen/);
  await pressButton(page, 'Remove from pool');
  await pressButton(page, 'Remove member');
  await expect(page.getByText('1 member · 1 entry')).toBeVisible();
  await expect(memberPage.getByText('This pool isn’t available')).toBeVisible();

  await page.getByRole('radio', { name: 'Removed' }).click();
  await pressButton(page, /^Wen/);
  await pressButton(page, 'Restore to pool');
  await pressButton(page, 'Restore member');
  await expect(memberPage.getByRole('tab', { name: 'Standings' })).toBeVisible();
  expect(await member.listPicks(pool)).toMatchObject([{ team: 'KC' }]);

  const logPage = await openApp({ user: member, route: `/pools/${pool.id}/activity` });
  await expect(logPage.getByText('Dana removed Wen from the pool')).toBeVisible();
  await expect(logPage.getByText('Dana restored Wen to the pool')).toBeVisible();
});

test('settings freeze at the first kickoff, except the note and visibility', async ({
  server,
  league,
  commissioner,
  openApp,
}) => {
  const pool = await commissioner.createPool();
  const route = `/pools/${pool.id}/admin/settings`;
  const page = await openApp({ user: commissioner, route });
  await page.getByRole('switch', { name: 'Against the spread' }).click();
  await pressButton(page, 'Save changes');
  await expect(page.getByText('Settings saved')).toBeVisible();

  await server.setTime(league.getGame('KC').kickoff);
  await page.reload();
  await expect(page.getByText('Rules locked since week 1')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Against the spread' })).toBeDisabled();
  await page.getByRole('radio', { name: 'Never' }).click();
  await page.getByRole('textbox', { name: 'Note to members' }).fill('No trash talk');
  await pressButton(page, 'Save changes');

  await expect(page.getByText('Settings saved')).toBeVisible();
  expect(await commissioner.get(`/pools/${pool.id}`)).toMatchObject({
    againstSpread: true,
    visibility: 'never',
    note: 'No trash talk',
  });
});

test('a change to Box deletes picks only after the count is confirmed', async ({
  league,
  commissioner,
  openApp,
  errors,
}) => {
  errors.allowStatus(409);
  const pool = await commissioner.createPool();
  await commissioner.savePicks(pool, [{ game: league.getGame('KC'), team: 'KC' }]);
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/settings` });

  await pressButton(page, /Pick the winner of every game/);
  await page.getByRole('radio', { name: /^Box/ }).click();
  await page.getByRole('radio', { name: /Eagles @ Cowboys/ }).click();
  await pressButton(page, 'Save changes');
  await expect(page.getByText('1 saved pick will be deleted.')).toBeVisible();
  expect(await commissioner.listPicks(pool)).toHaveLength(1);
  await pressButton(page, 'Save anyway');

  await expect(page.getByText('Settings saved')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  expect(await commissioner.get(`/pools/${pool.id}`)).toMatchObject({
    format: 'box',
    boxGameId: league.getGame('PHI').id,
  });
});

test('a deleted pool leaves its members’ My Pools', async ({
  league: _league,
  commissioner,
  member,
  openApp,
  errors,
}) => {
  errors.allowStatus(404);
  const pool = await commissioner.createPool();
  await member.joinPool(pool);
  const memberPage = await openApp({ user: member });
  await expect(memberPage.getByText('Office Pool')).toBeVisible();
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin` });

  await pressButton(page, 'Delete pool');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete forever');

  await expect(page.getByText('Office Pool was deleted')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Admin' })).toBeHidden();
  await expect(memberPage.getByText('Office Pool')).toBeHidden();
});
