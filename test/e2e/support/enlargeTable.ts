import type { Page } from '@playwright/test';

import type { User } from './User';

type TableSize = { entryCount: number; ownRank: number };

/**
 * Answers the paged route at `path` with copies of the user's real row, which is far quicker than
 * creating the entries. Returns the offsets that the app requests, as it requests them.
 */
export async function enlargeTable(page: Page, user: User, path: string, size: TableSize) {
  const realPage = await user.get(path);
  const ownRow = { ...realPage.myItems[0], rank: size.ownRank };
  const offsets: number[] = [];

  function buildRow(rank: number) {
    if (rank === size.ownRank) return ownRow;
    return { ...ownRow, rank, entryId: `entry-${rank}`, entryName: `Entry ${rank}`, isMine: false };
  }

  await page.route(
    (url) => url.pathname === path,
    (route) => {
      const { searchParams } = new URL(route.request().url());
      const offset = Number(searchParams.get('offset'));
      const rowCount = Math.min(Number(searchParams.get('limit')), size.entryCount - offset);
      const items = Array.from({ length: rowCount }, (_, index) => buildRow(offset + index + 1));
      offsets.push(offset);
      return route.fulfill({
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { ...realPage, items, myItems: [ownRow], totalCount: size.entryCount },
      });
    },
  );
  return offsets;
}
