import type { Page } from '@playwright/test';

import { clickButton } from './controls';
import type { Server } from './Server';

/** Fills in the Sign in screen with `email` and the code that the server mails to it. */
export async function signIn(page: Page, server: Server, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await clickButton(page, 'Send code');
  await page.getByLabel('Sign-in code').fill(await server.inbox.readCode(email));
}
