import type { Page } from '@playwright/test';

import { captureScreens, type Screen } from './support/capture';

const route = '/pools/:poolId';
const PICK_SET = '/entries/:entryId/weeks/:week/picks';
const pickem = { pool: 'Third Floor Picks', route };
const confidence = { pool: 'Sunday Dinner League', route };
const touchdownCalls = { pool: 'End Zone Club', route };

function pickOtherTeam(page: Page, matchup: string) {
  const game = page.getByRole('radiogroup', { name: matchup });
  return game.getByRole('radio', { checked: false }).first().click();
}

/** Changes the JSON of the matching responses, for a state that the seed lacks. */
function patchResponse(pathPattern: RegExp, patchBody: (body) => unknown): Screen['prepare'] {
  return (page, { server }) =>
    page.route(
      (url) => url.origin === server.url && pathPattern.test(url.pathname),
      async (request) => {
        const response = await request.fetch();
        const json = await response.json();
        patchBody(json);
        await request.fulfill({ response, json });
      },
    );
}

function patchEntry(fields: object) {
  return patchResponse(/^\/pools\/[^/]+$/, (pool) => Object.assign(pool.myEntries[0], fields));
}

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
  { name: 'high5', pool: 'Friday Five', route },
  { name: 'bestbet', pool: 'Lock of the Week', route },
  { name: 'confidence', ...confidence },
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
