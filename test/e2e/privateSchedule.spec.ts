import { importFiles } from '@/constants/importFiles';

import { chooseFile } from './support/chooseFile';
import { clickButton, clickButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { PRIVATE_SCHEDULE } from './support/League';
import { addGame } from './support/schedule';

test('imports games after two questions and a preview', async ({
  commissioner,
  errors,
  openApp,
}) => {
  errors.allowStatus(422);
  const pool = await commissioner.createPool(PRIVATE_SCHEDULE);
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/schedule` });

  await clickButton(page, 'Import a file');
  await chooseFile(page, [
    'Fall league',
    'Wk;Date;Time;Visitor;Home',
    '1;04/09/2099;7:00 PM;Wildcats;Tigers',
  ]);
  await page.getByRole('radio', { name: /Day first/ }).click();
  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: /Central Time/ }).click();
  await clickButton(page, 'Continue');
  await expect(page.getByText('Wildcats @ Tigers')).toBeVisible();
  expect((await commissioner.get(`/pools/${pool.id}/games`)).totalCount).toBe(0);
  await clickButton(page, 'Import 1 game');

  await expect(page.getByRole('button', { name: /Wildcats.*@ Tigers/ })).toBeVisible();
  const { items } = await commissioner.get(`/pools/${pool.id}/games`);
  expect(items[0].kickoff).toBe('2099-09-05T00:00:00Z');
});

test('deletes a game that was added by form', async ({ commissioner, openApp }) => {
  const pool = await commissioner.createPool(PRIVATE_SCHEDULE);
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/schedule` });
  await addGame(page, 'Wildcats', 'Tigers');

  await clickButtons(page, /Wildcats.*@ Tigers/, 'Delete game', /^Delete$/);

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
