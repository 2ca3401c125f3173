import { clickButton } from './support/controls';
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

  await clickButton(page, 'Delete account');
  await expect(page.getByText('Your entries are removed')).toBeVisible();
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete forever');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await commissioner.get(`/pools/${pool.id}`)).toMatchObject({ entryCount: 1 });
});
