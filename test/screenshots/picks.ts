import type { Page } from '@playwright/test';

import { captureScreens } from './support/capture';
import { patchPool, patchResponse } from './support/responses';

const route = '/pools/:poolId';
const PICK_SET = '/entries/:entryId/weeks/:week/picks';
const pickem = { pool: 'Third Floor Picks', route };
const confidence = { pool: 'Sunday Dinner League', route };
const touchdownCalls = { pool: 'End Zone Club', route };

function pickOtherTeam(page: Page, matchup: string) {
  const game = page.getByRole('radiogroup', { name: matchup });
  return game.getByRole('radio', { checked: false }).first().click();
}

function patchEntry(fields: object) {
  return patchPool((pool) => Object.assign(pool.myEntries[0], fields));
}

const lengthenTeamNames = patchResponse(/\/games$/, ({ items }) =>
  items.forEach(({ away, home }) => {
    away.nickname = 'Westmoreland Fighting Mudhens';
    home.nickname = 'Mountaineers';
  }),
);

async function moveToKickoff({ server, user, pool }, minutesBefore: number) {
  const { items } = await user.get(`/pools/${pool.id}/games?week=9`);
  const game = items.find(({ awayTeam }) => awayTeam === 'SF');
  await server.setTimeBefore(game.kickoff, { minutes: minutesBefore });
}

/** Starts offline: online, the app could learn of the lock first and refuse the tap. */
async function sendPickAfterKickoff(page: Page, context) {
  context.errors.allowStatus(409);
  await pickOtherTeam(page, '49ers @ Seahawks');
  await moveToKickoff(context, 0);
  await context.network.goOnline(page);
}

/** Starts offline, so that another device can save first. */
async function overwriteOtherDevice(page: Page, context) {
  const { user, pool, errors, network } = context;
  errors.allowStatus(409);
  await page.getByRole('radio', { name: '49ers' }).click();
  const { items } = await user.get(`/pools/${pool.id}/games?week=9`);
  const game = items.find(({ awayTeam }) => awayTeam === 'MIN');
  await user.put(`/entries/${pool.myEntries[0].id}/weeks/9/picks`, {
    picks: [{ gameId: game.id, team: 'MIN' }],
  });
  await network.goOnline(page);
}

async function openTypedWeights(page: Page) {
  await page.getByRole('button', { name: /^Weight \d+ for 49ers/ }).click();
  await page.getByRole('button', { name: 'Type all weights' }).click();
}

captureScreens([
  { name: 'pickem', ...pickem },
  { name: 'pickem-scored', ...pickem, route: `${route}?week=8` },
  { name: 'pickem-unpicked', ...pickem, route: `${route}?week=11` },
  {
    name: 'pickem-marks',
    ...pickem,
    prepare: async (page, context) => {
      // The app also prefetches the games of the user's other pools.
      await patchResponse(new RegExp(`/${context.pool!.id}/games$`), ({ items }) => {
        items[2].status = 'postponed';
        Object.assign(items[3], { status: 'cancelled', isMoved: true });
      })?.(page, context);
      await patchResponse(/\/picks$/, ({ picks }) => {
        picks.forEach((pick) => (pick.source = pick.outcome ? 'automatic' : 'commissioner'));
      })?.(page, context);
    },
  },
  {
    name: 'pickem-week-locked',
    ...pickem,
    route: `${route}?week=11`,
    prepare: patchResponse(/\/games$/, ({ items }) =>
      items.forEach((game) => (game.isLocked = true)),
    ),
  },
  { name: 'pickem-long-names', ...pickem, prepare: lengthenTeamNames },
  { name: 'loading', ...pickem, hold: [PICK_SET] },
  { name: 'error', ...pickem, fail: [PICK_SET] },
  {
    name: 'pending',
    ...pickem,
    isOffline: true,
    prepare: (_, context) => moveToKickoff(context, 25),
    steps: (page) => pickOtherTeam(page, '49ers @ Seahawks'),
    waitFor: /A pending pick locks in/,
  },
  {
    name: 'rejected',
    ...pickem,
    isOffline: true,
    steps: sendPickAfterKickoff,
    waitFor: '1 rejected',
  },
  {
    name: 'rejected-my-pools',
    ...pickem,
    isOffline: true,
    steps: async (page, context) => {
      await sendPickAfterKickoff(page, context);
      await page.getByRole('button', { name: 'Back' }).dispatchEvent('click');
    },
    waitFor: '1 pick rejected',
  },
  {
    name: 'replaced',
    pool: 'Last One Standing',
    route,
    isOffline: true,
    steps: overwriteOtherDevice,
    waitFor: 'then replaced from this phone',
  },
  {
    name: 'session-expired',
    ...pickem,
    steps: async (page, { errors }) => {
      errors.allowStatus(401);
      await page.getByText(/^Saved/).waitFor();
      await page.route('**/picks', async (request) => {
        const json = { code: 'unauthorized', message: 'Sign in again' };
        await request.fulfill({ response: await request.fetch(), status: 401, json });
      });
      await pickOtherTeam(page, '49ers @ Seahawks');
    },
    waitFor: '1 pick not saved yet',
  },
  { name: 'high5', pool: 'Friday Five', route },
  { name: 'bestbet', pool: 'Lock of the Week', route },
  {
    name: 'bestbet-locked',
    pool: 'Lock of the Week',
    route,
    prepare: patchResponse(/\/games$/, ({ items }) =>
      items.forEach((game) => (game.isLocked ||= game.awayTeam === 'ATL')),
    ),
    waitFor: 'This week’s pick is locked.',
  },
  { name: 'confidence', ...confidence },
  { name: 'confidence-long-names', ...confidence, prepare: lengthenTeamNames },
  { name: 'confidence-scored', ...confidence, route: `${route}?week=8` },
  { name: 'confidence-unpicked', pool: 'Second Half Showdown', route: `${route}?week=11` },
  {
    name: 'confidence-weight',
    ...confidence,
    steps: (page) => page.getByRole('button', { name: /^Weight \d+ for 49ers/ }).click(),
    waitFor: 'Type all weights',
  },
  {
    name: 'confidence-duplicate',
    ...confidence,
    steps: async (page) => {
      await openTypedWeights(page);
      const fields = page.getByRole('textbox');
      // A click waits for the sheet to stop moving. Focus during the slide scrolls its container.
      await fields.nth(1).click();
      await fields.nth(1).fill(await fields.first().inputValue());
      await page.getByRole('button', { name: 'Save weights' }).dispatchEvent('click');
    },
  },
  { name: 'margin', pool: 'Blowout Club', route: `${route}?week=8` },
  {
    name: 'margin-sheet',
    pool: 'Blowout Club',
    route: `${route}?week=11`,
    steps: (page) => page.getByRole('radio').first().click(),
    waitFor: 'Save pick',
  },
  { name: 'survivor', pool: 'Last One Standing', route },
  { name: 'survivor-eliminated', pool: 'Knockout League', route },
  {
    name: 'survivor-revived',
    pool: 'Last One Standing',
    route,
    prepare: patchEntry({ revivedWeek: 8 }),
  },
  {
    name: 'survivor-winner',
    pool: 'Last One Standing',
    route,
    prepare: patchEntry({ isSoleSurvivor: true }),
  },
  { name: 'tdcalls', ...touchdownCalls },
  { name: 'tdcalls-scored', ...touchdownCalls, route: `${route}?week=8` },
  {
    name: 'tdcalls-missed',
    ...touchdownCalls,
    route: `${route}?week=8`,
    steps: async (page) => {
      const slot = page.getByRole('button', { name: /No touchdown/ }).first();
      const [team, , lastName] = (await slot.getAttribute('aria-label'))!.split(' ');
      await page.getByRole('searchbox').fill(`${team} ${lastName}`);
    },
  },
  {
    name: 'tdcalls-search',
    ...touchdownCalls,
    route: `${route}?week=11`,
    steps: async (page) => {
      await page.getByRole('searchbox').fill('lions rb');
      await page
        .getByRole('checkbox', { name: /RB · Lions/ })
        .first()
        .click();
    },
    waitFor: /^Saved/,
  },
  {
    name: 'tdcalls-no-players',
    ...touchdownCalls,
    prepare: patchResponse(/\/rosters$/, ({ items }) =>
      items.forEach((roster) => (roster.players = [])),
    ),
  },
]);
