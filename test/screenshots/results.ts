import { captureScreens, type Screen } from './support/capture';
import { pressButtons } from './support/steps';
import { clickButton } from '../e2e/support/controls';
import { enterScores } from '../e2e/support/results';

const GAMES_PATH = '/pools/:poolId/admin/games';
const ADJUSTMENTS_PATH = '/pools/:poolId/adjustments';

const pool = 'Third Floor Picks';
const spreads = { pool, route: '/pools/:poolId/admin/spreads' };
const results = { pool, route: '/pools/:poolId/admin/results' };
const standings = { pool, route: '/pools/:poolId/admin/standings' };
const touchdownResults = { ...results, user: 'marco', pool: 'End Zone Club' };

/** Replaces the response with a week whose games have all moved away. */
const emptyWeek: Screen['prepare'] = (page) =>
  page.route('**/admin/games?*', (route) => route.fulfill({ json: { items: [], totalCount: 0 } }));

const addUnmatchedScorer: Screen['prepare'] = async (_, context) => {
  const path = `/pools/${context.pool!.id}`;
  const [game] = (await context.user!.get(`${path}/admin/games`)).items;
  const [first, ...others] = game.touchdownScorers;
  const playerName = first.playerName.replace(/^(.)\S*/, '$1.');
  await context.user!.put(`${path}/results/${game.id}`, {
    status: 'final',
    awayScore: game.awayScore,
    homeScore: game.homeScore,
    touchdownScorers: [{ ...first, playerName }, ...others.slice(0, 2)],
  });
};

captureScreens([
  {
    ...spreads,
    name: 'spreads',
    steps: async (page) => {
      await clickButton(page, /^Increase spread/);
      await page.getByRole('textbox').nth(1).fill('35');
    },
  },
  { ...results, name: 'list' },
  {
    ...results,
    name: 'editor',
    steps: async (page) => {
      await clickButton(page, 'Chiefs');
      await enterScores(page, { Chiefs: 14, Bills: 17 });
    },
  },
  {
    ...results,
    name: 'quarters',
    pool: 'Rivalry Squares',
    steps: async (page) => {
      await clickButton(page, 'Chiefs');
      await page.getByLabel('Chiefs after the 2nd quarter').fill('3');
      await clickButton(page, 'Save');
    },
    waitFor: /can’t fall/,
  },
  {
    ...touchdownResults,
    name: 'scorers',
    prepare: addUnmatchedScorer,
    steps: (page) => clickButton(page, /not on a roster/),
    waitFor: 'Not on the roster',
  },
  {
    ...touchdownResults,
    name: 'scorer-search',
    steps: (page) => clickButton(page, 'Eagles').then(() => clickButton(page, 'Add scorer')),
    waitFor: /Search to find/,
  },
  {
    ...results,
    name: 'early',
    steps: async (page) => {
      await clickButton(page, '49ers');
      await enterScores(page, { '49ers': 14, Seahawks: 17 });
      await clickButton(page, 'Save and next game');
    },
    waitFor: 'Save anyway',
  },
  { ...results, name: 'clear', steps: pressButtons('Eagles', 'Clear override') },
  {
    ...results,
    name: 'editor-long-names',
    user: 'ray',
    pool: 'Valley Conference Calls',
    route: `${results.route}?week=1`,
    steps: pressButtons('Our Lady'),
  },
  { ...standings, name: 'standings' },
  {
    ...standings,
    name: 'entry-search',
    steps: (page) => clickButton(page, 'Add adjustment'),
    waitFor: /Search to find/,
  },
  {
    ...standings,
    name: 'adjustment',
    steps: async (page) => {
      await clickButton(page, 'Add adjustment');
      await page.getByRole('dialog').getByRole('button', { name: 'Dana' }).first().click();
      await clickButton(page, 'Save adjustment');
    },
    waitFor: 'Enter a reason.',
  },
  { ...standings, name: 'standings-empty', pool: 'Sunday Dinner League' },
  {
    ...spreads,
    name: 'spreads-private',
    pool: 'County League',
    prepare: (_, context) =>
      context.user!.patch(`/pools/${context.pool!.id}`, { againstSpread: true }),
  },
  { ...spreads, name: 'spreads-loading', hold: [GAMES_PATH] },
  { ...spreads, name: 'spreads-error', fail: [GAMES_PATH] },
  { ...spreads, name: 'spreads-empty', prepare: emptyWeek },
  { ...results, name: 'list-loading', hold: [GAMES_PATH] },
  { ...results, name: 'list-error', fail: [GAMES_PATH] },
  { ...results, name: 'list-empty', prepare: emptyWeek },
  { ...results, name: 'list-offline', isOffline: true, waitFor: /^Offline/ },
  { ...results, name: 'editor-not-found', route: `${results.route}?gameId=deleted` },
  { ...standings, name: 'standings-loading', hold: [ADJUSTMENTS_PATH] },
  { ...standings, name: 'standings-error', fail: [ADJUSTMENTS_PATH] },
]);
