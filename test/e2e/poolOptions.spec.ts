import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getPendingStatus, getSavedStatus, getTeamButton } from './support/picks';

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
  await clickButton(page, /^Grandpa/);
  await clickButton(page, 'Enter picks');
  await expect(page.getByText('Picking for Grandpa')).toBeVisible();

  await getTeamButton(page, 'Chiefs').click();

  await expect(page.getByText('Entered by the commissioner')).toBeVisible();
  const { items } = await commissioner.get(`/pools/${pool.id}/members?search=Grandpa`);
  const { picks } = await commissioner.get(`/entries/${items[0].id}/weeks/1/picks`);
  expect(picks).toMatchObject([{ team: 'KC', source: 'commissioner' }]);
});

test('“My entry” leaves a member’s picks for the commissioner’s own', async ({
  commissioner,
  member,
  league,
  openApp,
}) => {
  const pool = await member.joinPool(await commissioner.createPool({ allowsProxyPicks: true }));
  await member.savePicks(pool, [{ game: league.getGame('KC'), team: 'KC' }]);
  const route = `/pools/${pool.id}/admin/entries/${await member.getEntryId(pool)}`;
  const page = await openApp({ user: commissioner, route });
  await expect(page.getByText('Picking for Wen')).toBeVisible();

  await clickButton(page, 'My entry');

  await expect(page.getByText('Picking for Wen')).toBeHidden();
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
  await expect(getPendingStatus(page)).toBeVisible();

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
  await clickButton(page, 'Next');
  await page.getByLabel('Pool name').fill('Office Survivor');
  await clickButton(page, 'Next');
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
