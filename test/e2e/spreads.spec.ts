import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('saves two spreads with one notification', async ({
  commissioner,
  member,
  league,
  openApp,
}) => {
  const pool = await commissioner.createPool({ againstSpread: true });
  await member.joinPool(pool);
  await member.savePicks(pool, [
    { game: league.getGame('KC'), team: 'KC' },
    { game: league.getGame('PHI'), team: 'PHI' },
  ]);
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/spreads` });

  await page.getByRole('radio', { name: 'Chiefs' }).click();
  await page.getByRole('textbox', { name: 'spread for Eagles @ Cowboys' }).fill('6.5');
  await clickButton(page, 'Save 2 changes');

  await expect(page.getByText('Spreads saved')).toBeVisible();
  const { items } = await member.get(`/pools/${pool.id}/games?week=1`);
  expect(items.slice(0, 2)).toMatchObject([{ homeLine: 3.5 }, { homeLine: 6.5 }]);
  expect((await member.get('/notifications')).totalCount).toBe(1);
});
