import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { PRIVATE_SCHEDULE } from './support/League';

test('shares the standings as a file that Excel reads as UTF-8', async ({
  commissioner,
  openApp,
}) => {
  const pool = await commissioner.createPool(PRIVATE_SCHEDULE);
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/standings` });

  await clickButton(page, 'Rank, points and record');

  await expect
    .poll(() => page.evaluate('window.hashmark.sharing.files'))
    .toEqual([
      {
        name: 'Office Pool - Standings.csv',
        mimeType: 'text/csv',
        contents: expect.stringMatching(/^\uFEFFRank,Entry,.*\r\n1,Dana,/),
      },
    ]);
});
