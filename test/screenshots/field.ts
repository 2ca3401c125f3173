import type { Page } from '@playwright/test';

import { captureScreens } from './support/capture';

const route = '/pools/:poolId?tab=field';
const pastRoute = `${route}&week=8`;
const pool = 'Neighborhood Picks';

function getGameHeaders(page: Page) {
  return page.getByRole('button', { name: /See who picked each side/ });
}

/** The seed has no automatic or commissioner's picks, so two rows of the response are relabeled. */
function relabelPickSources(page: Page) {
  return page.route(/\/field\?/, async (request) => {
    const response = await request.fetch();
    const json = await response.json();
    ['automatic', 'commissioner'].forEach((source, index) => {
      for (const pick of json.items[index].cells.flatMap(({ picks }) => picks))
        pick.source = source;
    });
    await request.fulfill({ response, json });
  });
}

captureScreens([
  { name: 'pickem', pool, route },
  { name: 'spread', pool: 'Third Floor Picks', route: pastRoute },
  {
    name: 'tiebreak',
    pool,
    route: pastRoute,
    steps: (page) => page.getByText('TOTAL', { exact: true }).scrollIntoViewIfNeeded(),
  },
  { name: 'distribution', pool, route, steps: (page) => getGameHeaders(page).first().click() },
  {
    name: 'distribution-hidden',
    pool,
    route,
    steps: (page) => getGameHeaders(page).last().click(),
  },
  { name: 'confidence', pool: 'Sunday Dinner League', route },
  { name: 'high5', pool: 'Friday Five', route },
  { name: 'bestbet-never', pool: 'Lock of the Week', route },
  { name: 'margin', pool: 'Blowout Club', route: pastRoute },
  { name: 'survivor', pool: 'Knockout League', route: `${route}&week=4` },
  { name: 'tdcalls', pool: 'End Zone Club', route: pastRoute },
  { name: 'long-names', pool: 'Westmoreland Warehouse Workers', route },
  { name: 'few-games', pool: 'County League', route },
  {
    name: 'empty',
    pool: 'County League',
    route,
    prepare: (_page, { user, pool }) => user!.delete(`/entries/${pool!.myEntries[0]!.id}`),
    waitFor: 'No entries yet',
  },
  {
    name: 'distribution-spread',
    pool: 'Third Floor Picks',
    route: pastRoute,
    steps: (page) => getGameHeaders(page).nth(2).click(),
  },
  { name: 'sources', pool, route: pastRoute, prepare: relabelPickSources },
  { name: 'loading', pool, route, hold: ['/pools/:poolId/field'] },
  { name: 'error', pool, route, fail: ['/pools/:poolId/field'] },
  { name: 'offline', pool, route, isOffline: true },
]);
