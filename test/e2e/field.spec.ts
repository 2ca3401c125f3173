import { expect, test } from './support/fixtures';

test('acceptance check 7: picks are hidden before kickoff and shown after it', async ({
  commissioner,
  member,
  league,
  server,
  openApp,
}) => {
  const pool = await commissioner.createPool({ visibility: 'afterLock' });
  await member.joinPool(pool);
  const game = league.getGame('KC');
  await commissioner.savePicks(pool, [{ game, team: 'KC' }]);

  const page = await openApp({ user: member, route: `/pools/${pool.id}?tab=field` });
  const entry = page.getByRole('button', { name: /^Dana/ });
  const row = entry.locator('../..');
  await expect(entry).toHaveAccessibleName('Dana, 0 this week. 4 games hidden');
  await expect(row.getByTestId('hidden-pick')).toHaveCount(4);
  await expect(row).not.toContainText('KC');

  await server.setTime(game.kickoff);
  await page.reload();

  await expect(row).toContainText('KC');
  await expect(row.getByTestId('hidden-pick')).toHaveCount(3);
});
