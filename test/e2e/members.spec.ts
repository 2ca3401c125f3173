import { clickButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { getTeamButton } from './support/picks';

test('a removed member loses access on an open screen', async ({
  league: _league,
  commissioner,
  member,
  openApp,
  errors,
}) => {
  errors.allowStatus(404);
  const pool = await member.joinPool(await commissioner.createPool());
  const memberPage = await openApp({ user: member, route: `/pools/${pool.id}` });
  await expect(memberPage.getByRole('tab', { name: 'Standings' })).toBeVisible();
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/members` });

  await clickButtons(page, /^Wen/, 'Remove from pool', 'Remove member');

  await expect(page.getByText('1 member · 1 entry')).toBeVisible();
  await expect(memberPage.getByText('This pool isn’t available')).toBeVisible();
});

test('a restored member regains access with their picks', async ({
  league,
  commissioner,
  member,
  openApp,
  errors,
}) => {
  errors.allowStatus(404);
  const pool = await member.joinPool(await commissioner.createPool());
  await member.savePicks(pool, [{ game: league.getGame('KC'), team: 'KC' }]);
  await commissioner.delete(`/pools/${pool.id}/members/${member.id}`);
  const memberPage = await openApp({ user: member, route: `/pools/${pool.id}` });
  await expect(memberPage.getByText('This pool isn’t available')).toBeVisible();
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/members` });

  await page.getByRole('radio', { name: 'Removed' }).click();
  await clickButtons(page, /^Wen/, 'Restore to pool', 'Restore member');

  await expect(getTeamButton(memberPage, 'Chiefs')).toBeChecked();
});

test('a member reads a removal and a restoration in the activity log', async ({
  league: _league,
  commissioner,
  member,
  openApp,
}) => {
  const pool = await member.joinPool(await commissioner.createPool());
  await commissioner.delete(`/pools/${pool.id}/members/${member.id}`);
  await commissioner.post(`/pools/${pool.id}/members/${member.id}/restore`);

  const page = await openApp({ user: member, route: `/pools/${pool.id}/activity` });

  await expect(page.getByText('Dana removed Wen from the pool')).toBeVisible();
  await expect(page.getByText('Dana restored Wen to the pool')).toBeVisible();
});

test('a member leaves a pool', async ({ commissioner, member, league: _league, openApp }) => {
  const pool = await member.joinPool(await commissioner.createPool());
  const page = await openApp({ user: member, route: `/pools/${pool.id}?tab=rules` });

  await clickButtons(page, 'Leave pool', /^Leave$/);

  await expect(page.getByText('No pools yet')).toBeVisible();
});
