import type { Page } from '@playwright/test';

import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { PRIVATE_SCHEDULE } from './support/League';
import type { Server } from './support/Server';
import type { User } from './support/User';

async function submitDeletion(page: Page, server: Server, user: User) {
  await page.goto(`${server.url}/delete-account`);
  await page.getByLabel('E-mail address').fill(user.email);
  await clickButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill(await server.inbox.readCode(user.email));
  await clickButton(page, 'Continue');
  await clickButton(page, 'Delete my account');
}

test('deletes an account from the web page', async ({ page, server, member }) => {
  await submitDeletion(page, server, member);

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(member.get('/me')).rejects.toThrow('returned 401');
});

test('names the pool to reassign first', async ({ page, server, commissioner, member }) => {
  await member.joinPool(await commissioner.createPool(PRIVATE_SCHEDULE));

  await submitDeletion(page, server, commissioner);

  await expect(page.getByRole('alert')).toContainText('the commissioner of Office Pool');
});

test('copies the code from the invite page', async ({ page, server }) => {
  await page.goto(`${server.url}/join/k7pm4q`);

  await clickButton(page, 'Copy code');

  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('K7PM4Q');
});
