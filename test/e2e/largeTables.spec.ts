import { clickButton } from './support/controls';
import { enlargeTable } from './support/enlargeTable';
import { expect, test } from './support/fixtures';

test('Standings jumps to the member’s row on page 40 without loading the pages between', async ({
  commissioner,
  league,
  openApp,
}) => {
  const pool = await commissioner.createPool();
  await league.finishGame(league.getGame('KC'), { awayScore: 21, homeScore: 24 });
  const size = { entryCount: 10_000, ownRank: 3950 };
  let offsets: number[] = [];
  const page = await openApp({
    user: commissioner,
    route: `/pools/${pool.id}?tab=standings`,
    prepare: async (newPage) => {
      offsets = await enlargeTable(newPage, commissioner, `/pools/${pool.id}/standings`, size);
    },
  });

  await clickButton(page, 'Go to your row, 3950th');

  await expect(page.getByRole('button', { name: /^3950th, Dana/ })).toBeInViewport();
  expect([...new Set(offsets)]).toEqual([0, 3900]);
});

test('the Field mounts only the rows near the viewport, under its pinned header', async ({
  commissioner,
  league: _league,
  openApp,
}) => {
  const pool = await commissioner.createPool({ format: 'margin' });
  const size = { entryCount: 1000, ownRank: 500 };
  const page = await openApp({
    user: commissioner,
    route: `/pools/${pool.id}?tab=field`,
    prepare: (newPage) => enlargeTable(newPage, commissioner, `/pools/${pool.id}/field`, size),
  });

  await page.getByRole('button', { name: /^Entry 1,/ }).hover();
  await page.mouse.wheel(500, 0);
  // The list corrects its estimated height as it scrolls, so one scroll may stop short of the end.
  await expect(async () => {
    await page.mouse.wheel(0, 500_000);
    await expect(page.getByRole('button', { name: /^Entry 1000,/ })).toBeInViewport({
      timeout: 3000,
    });
  }).toPass();

  await expect(page.getByRole('button', { name: /^MIN @ CHI/ })).toBeInViewport();
  expect(await page.getByRole('button', { name: /^Entry/ }).count()).toBeLessThan(50);
});
