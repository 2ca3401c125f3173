import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test('signs a returning user in with the mailed code', async ({ server, member, openApp }) => {
  const page = await openApp();

  await signIn(page, server, member.email);

  await expect(page.getByRole('tab', { name: 'My Pools' })).toBeVisible();
});

test('keeps the user signed in when the app restarts offline', async ({
  member,
  network,
  openApp,
}) => {
  const page = await openApp({ user: member });
  await expect(page.getByRole('tab', { name: 'My Pools' })).toBeVisible();

  await network.goOffline(page);
  await page.reload();

  await expect(page.getByRole('tab', { name: 'My Pools' })).toBeVisible();
});
