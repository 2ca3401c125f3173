import { expect, test } from './support/fixtures';

test('a member deletes their account and leaves the pool', async ({
  league: _league,
  commissioner,
  member,
  errors,
  openApp,
}) => {
  // The live update that signs out the user's other devices can arrive before the response.
  errors.allowStatus(401);
  const pool = await member.joinPool(await commissioner.createPool());
  const page = await openApp({ user: member, route: '/profile' });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Your entries are removed')).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete forever' }).click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await commissioner.get(`/pools/${pool.id}`)).toMatchObject({ entryCount: 1 });
});
