import type { Page } from '@playwright/test';

import { clickButton } from './support/controls';
import { expect, test as baseTest } from './support/fixtures';

const VIEWPORT_WIDTH = 390;
const POOL_TABS_Y = 85;

/** The Field, after going back from an entry's breakdown. */
const test = baseTest.extend<{ fieldPage: Page }>({
  fieldPage: async ({ commissioner, league: _league, openApp }, provide) => {
    const pool = await commissioner.createPool({ format: 'margin' });
    const page = await openApp({ user: commissioner, route: `/pools/${pool.id}?tab=field` });
    await clickButton(page, /^Dana \(you\)/);
    await expect(page).toHaveURL(/entries/);
    await dragHorizontally(page, { fromX: 5, toX: 160, y: 400 });
    await expect(page).toHaveURL(/tab=field/);
    await provide(page);
  },
});

async function dragHorizontally(
  page: Page,
  { fromX, toX, y }: Record<'fromX' | 'toX' | 'y', number>,
) {
  await page.mouse.move(fromX, y);
  await page.mouse.down();
  await page.mouse.move(toX, y, { steps: 20 });
  await page.mouse.up();
}

test('a swipe from the right edge reopens the screen that a back swipe closed', async ({
  fieldPage,
}) => {
  await fieldPage.mouse.move(VIEWPORT_WIDTH - 2, POOL_TABS_Y);
  await fieldPage.mouse.down();
  await fieldPage.mouse.move(VIEWPORT_WIDTH - 160, POOL_TABS_Y, { steps: 20 });
  await expect(fieldPage.getByTestId('right-edge-indicator')).toBeInViewport({ ratio: 0.1 });
  await fieldPage.mouse.up();
  await expect(fieldPage).toHaveURL(/entries/);
});

test('a drag on the Field or the week selector does not navigate', async ({ fieldPage }) => {
  const weeksBox = await fieldPage.getByRole('tablist', { name: 'Weeks' }).boundingBox();
  for (const y of [weeksBox!.y + 20, 500]) {
    await dragHorizontally(fieldPage, { fromX: VIEWPORT_WIDTH - 20, toX: VIEWPORT_WIDTH - 180, y });
  }
  await fieldPage.getByRole('tab', { name: 'Standings' }).click();
  await expect(fieldPage).toHaveURL(/tab=standings/);
});

test('a tap near the edge reaches its control', async ({ fieldPage }) => {
  await fieldPage.getByRole('tab', { name: 'Picks' }).click({ position: { x: 4, y: 20 } });
  await expect(fieldPage).toHaveURL(/tab=picks/);
});
