import { expect, test } from './support/fixtures';

test('signs a returning user in with the mailed code', async ({ server, member, openApp }) => {
  const page = await openApp();

  await page.getByRole('textbox', { name: 'E-mail' }).fill(member.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Sign-in code').fill(await server.inbox.readCode(member.email));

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
