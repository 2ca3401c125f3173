import type { Page } from '@playwright/test';

import { captureScreens } from './support/capture';

/** Runs before the app's first prompt, which waits for My Pools to load. */
function denyPushPermission(page: Page) {
  return page.addInitScript(`Object.defineProperty(window, 'hashmark', {
    set: (standIns) => { standIns.pushGateway.promptResult = 'denied'; },
  })`);
}

const route = '/notifications';

captureScreens([
  {
    name: 'list',
    route,
    prepare: (_, { server }) => server.runJobs(),
    async steps(page, { user }) {
      const { items } = await user!.get('/notifications');
      for (const { id } of items.slice(2)) await user!.post(`/notifications/${id}/read`);
      await page.reload();
    },
    waitFor: 'TODAY',
  },
  {
    name: 'empty',
    user: 'new',
    route,
    prepare: (_, { user }) => user!.patch('/me', { displayName: 'Ana' }),
    waitFor: 'Nothing yet',
  },
  { name: 'loading', route, hold: ['/notifications'] },
  { name: 'error', route, fail: ['/notifications'] },
  { name: 'offline', route, isOffline: true, waitFor: /^Offline/ },
  { name: 'settings', route: '/notification-settings', waitFor: 'Pick reminders' },
  { name: 'denied', route: '/', prepare: denyPushPermission, waitFor: 'Notifications are off' },
  {
    name: 'settings-denied',
    route: '/notification-settings',
    prepare: denyPushPermission,
    waitFor: 'Notifications are off',
  },
]);
