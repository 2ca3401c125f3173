import type { Page } from '@playwright/test';

import { captureScreens } from './support/capture';

async function scrollList(page: Page, distance: number) {
  await page.getByText('Picks due').first().hover();
  await page.mouse.wheel(0, distance);
}

/** The list renders rows in batches, so its end moves while it scrolls. */
async function scrollToEnd(page: Page) {
  await page.getByText('Finished', { exact: true }).waitFor();
  await scrollList(page, 4000);
}

captureScreens([
  { name: 'top', route: '/', waitFor: 'Third Floor Picks' },
  { name: 'middle', route: '/', steps: (page) => scrollList(page, 640) },
  { name: 'end', route: '/', steps: scrollToEnd },
  { name: 'loading', route: '/', hold: ['/pools'] },
  { name: 'error', route: '/', fail: ['/pools'] },
  { name: 'offline', route: '/', isOffline: true, waitFor: 'Offline' },
  {
    name: 'empty',
    route: '/',
    prepare: (page, { server }) =>
      page.route(`${server.url}/pools?*`, async (route) =>
        route.fulfill({ response: await route.fetch(), json: { items: [], totalCount: 0 } }),
      ),
    waitFor: 'No pools yet',
  },
  { name: 'unknown-link', route: '/no/such/screen', waitFor: 'This link doesn’t work' },
]);
