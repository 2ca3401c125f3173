import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('a rule can be changed before the first kickoff', async ({
  league: _league,
  commissioner,
  openApp,
}) => {
  const pool = await commissioner.createPool();
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/settings` });

  await page.getByRole('switch', { name: 'Against the spread' }).click();
  await clickButton(page, 'Save changes');

  await expect(page.getByText('Settings saved')).toBeVisible();
  expect(await commissioner.get(`/pools/${pool.id}`)).toMatchObject({ againstSpread: true });
});

test('settings freeze at the first kickoff, except the note and visibility', async ({
  server,
  league,
  commissioner,
  openApp,
}) => {
  const pool = await commissioner.createPool({ againstSpread: true });
  await server.setTime(league.getGame('KC').kickoff);
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/settings` });
  await expect(page.getByText('Rules locked since week 1')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Against the spread' })).toBeDisabled();

  await page.getByRole('radio', { name: 'Never' }).click();
  await page.getByRole('textbox', { name: 'Note to members' }).fill('No trash talk');
  await clickButton(page, 'Save changes');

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

  await clickButton(page, /Pick the winner of every game/);
  await page.getByRole('radio', { name: /^Box/ }).click();
  await page.getByRole('radio', { name: /Eagles @ Cowboys/ }).click();
  await clickButton(page, 'Save changes');
  await expect(page.getByText('1 saved pick will be deleted.')).toBeVisible();
  expect(await commissioner.listPicks(pool)).toHaveLength(1);
  await clickButton(page, 'Save anyway');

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

  await clickButton(page, 'Delete pool');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await clickButton(page, 'Delete forever');

  await expect(page.getByText('Office Pool was deleted')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Admin' })).toBeHidden();
  await expect(memberPage.getByText('Office Pool')).toBeHidden();
});
