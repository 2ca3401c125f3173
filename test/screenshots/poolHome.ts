import { captureScreens, type Screen } from './support/capture';
import { patchPool, patchResponse } from './support/responses';
import { pressButtons } from './support/steps';

const route = '/pools/:poolId?tab=rules';

/** Creates a pool with `settings`, which the seed lacks, and opens it from My Pools. */
function buildNewPoolScreen(name: string, settings: object, waitFor: string): Screen {
  return {
    name,
    route: '/',
    steps: async (page, { user }) => {
      const { items } = await user!.get('/leagues');
      const { leagueId, season } = items[0];
      const pool = await user!.createPool({ name: 'Cousins Cup', leagueId, season, ...settings });
      await page.goto(`/pools/${pool.id}`);
    },
    prepare: async () => {},
    waitFor,
  };
}

captureScreens([
  { name: 'rules', pool: 'Third Floor Picks', route, waitFor: 'How to play' },
  { name: 'box-rules', pool: 'Rivalry Squares', route, waitFor: 'How to play' },
  { name: 'rules-loading', pool: 'End Zone Club', route, hold: ['/pools/:poolId/rules'] },
  { name: 'rules-error', pool: 'Friday Five', route, fail: ['/pools/:poolId/rules'] },
  { name: 'rules-offline', pool: 'Last One Standing', route, isOffline: true, waitFor: 'Offline' },
  {
    name: 'actions',
    pool: 'Westmoreland Warehouse Workers',
    route,
    steps: async (page) => {
      await page.getByText('How to play').waitFor();
      await page.getByText('Leave pool').scrollIntoViewIfNeeded();
    },
  },
  { name: 'add-entry', pool: 'Neighborhood Picks', route, steps: pressButtons('Add entry') },
  { name: 'rename-entry', pool: 'Neighborhood Picks', route, steps: pressButtons(/Long Shots/) },
  { name: 'leave', pool: 'Neighborhood Picks', route, steps: pressButtons('Leave pool') },
  { name: 'leave-refused', pool: 'Third Floor Picks', route, steps: pressButtons('Leave pool') },
  { name: 'entries', pool: 'Westmoreland Warehouse Workers', route: '/pools/:poolId' },
  { name: 'loading', pool: 'Third Floor Picks', route, hold: ['/pools', '/pools/:poolId'] },
  { name: 'error', pool: 'Third Floor Picks', route, fail: ['/pools', '/pools/:poolId'] },
  {
    name: 'not-found',
    route: '/pools/00000000-0000-4000-8000-000000000000',
    prepare: async (_, { errors }) => errors.allowStatus(404),
    waitFor: 'This pool isn’t available',
  },
  {
    name: 'attention',
    pool: 'Third Floor Picks',
    route: '/pools/:poolId',
    prepare: patchResponse(/\/admin$/, ({ attentionItems }) =>
      attentionItems.push(
        { kind: 'missingLines', title: '2 games with no spread' },
        { kind: 'overdueResults', title: '1 game with no final score' },
      ),
    ),
    waitFor: '1 more to fix',
  },
  {
    name: 'more-games',
    pool: 'Opening Month Sprint',
    route: '/pools/:poolId',
    prepare: patchPool((pool) => Object.assign(pool, { leagueId: null, isEndWeekOpen: true })),
    waitFor: 'More games to play?',
  },
  buildNewPoolScreen('no-entry', { shouldCreateEntry: false }, 'You’re running this one'),
  buildNewPoolScreen('no-games', { leagueId: null, season: null }, 'Add games'),
]);
