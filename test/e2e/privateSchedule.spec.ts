import { importFiles } from '@/constants/importFiles';

import { chooseFile } from './support/chooseFile';
import { expect, test } from './support/fixtures';

const PRIVATE_SCHEDULE = { leagueId: null, season: null };

test('imports games after two questions and a preview', async ({
  commissioner,
  errors,
  openApp,
}) => {
  errors.allowStatus(422);
  const pool = await commissioner.createPool(PRIVATE_SCHEDULE);
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/schedule` });

  await page.getByRole('button', { name: 'Import a file' }).click();
  await chooseFile(page, [
    'Fall league',
    'Wk;Date;Time;Visitor;Home',
    '1;04/09/2099;7:00 PM;Wildcats;Tigers',
  ]);
  await page.getByRole('radio', { name: /Day first/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: /Central Time/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Wildcats @ Tigers')).toBeVisible();
  expect((await commissioner.get(`/pools/${pool.id}/games`)).totalCount).toBe(0);
  await page.getByRole('button', { name: 'Import 1 game' }).click();

  await expect(page.getByRole('button', { name: /Wildcats.*@ Tigers/ })).toBeVisible();
  const { items } = await commissioner.get(`/pools/${pool.id}/games`);
  expect(items[0].kickoff).toBe('2099-09-05T00:00:00Z');
});

test('adds a game by form, then deletes it', async ({ commissioner, openApp }) => {
  const pool = await commissioner.createPool(PRIVATE_SCHEDULE);
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/schedule` });

  await page.getByRole('button', { name: 'Add game' }).click();
  await page.getByRole('textbox', { name: 'Away team' }).fill('Wildcats');
  await page.getByRole('textbox', { name: 'Home team' }).fill('Tigers');
  await page.getByRole('button', { name: 'Save game' }).click();
  await page.getByRole('button', { name: /Wildcats.*@ Tigers/ }).click();
  await page.getByRole('button', { name: 'Delete game' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'No games yet' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the server accepts the templates that the app offers', async ({ commissioner }) => {
  const pool = await commissioner.createPool({ ...PRIVATE_SCHEDULE, format: 'tdcalls' });
  const changeCounts: number[] = [];

  for (const [kind, { rows }] of Object.entries(importFiles)) {
    // The app asks for the time zone; here the file states it.
    const content = rows.join('\n').replaceAll(' PM', ' PM ET');
    const report = await commissioner.uploadCsv(`/pools/${pool.id}/${kind}/import`, content);
    changeCounts.push(report.changes.length);
  }

  expect(changeCounts).toEqual([2, 2, 1]);
});
