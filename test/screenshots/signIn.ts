import type { Page } from '@playwright/test';

import { captureScreens } from './support/capture';

async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

captureScreens([
  { name: 'email', user: null, route: '/' },
  {
    name: 'invalid-email',
    user: null,
    route: '/',
    steps: (page) => requestCode(page, 'dana'),
  },
  {
    name: 'error',
    user: null,
    route: '/',
    fail: ['POST /auth/code'],
    steps: (page) => requestCode(page, 'sol@example.com'),
  },
  {
    name: 'code',
    user: null,
    route: '/',
    steps: (page) => requestCode(page, 'sol@example.com'),
    waitFor: 'Check your e-mail',
  },
  {
    name: 'wrong-code',
    user: null,
    route: '/',
    async steps(page, { server, errors }) {
      errors.allowStatus(401);
      await requestCode(page, 'sol@example.com');
      const code = await server.inbox.readCode('sol@example.com');
      await page.getByLabel('Sign-in code').fill(code === '204816' ? '204817' : '204816');
    },
  },
  { name: 'profile-setup', user: 'new', route: '/', waitFor: 'What should we call you?' },
]);
