import { captureScreens, type Screen } from './support/capture';
import { pressButtons } from './support/steps';
import { chooseFile } from '../e2e/support/chooseFile';

const pool = { user: 'ray', pool: 'Valley Conference Calls' };
const games = { ...pool, route: '/pools/:poolId/admin/schedule' };
const players = { ...pool, route: '/pools/:poolId/admin/players' };
const teams = { ...pool, route: '/pools/:poolId/admin/teams' };
const countyLeague = { user: 'dana', pool: 'County League' };
const importRoute = { ...pool, route: '/pools/:poolId/admin/import' };
const HEADER = 'Week,Date,Time,Visitor,Home,Stadium';

function uploadLines(...lines: string[]): Screen['steps'] {
  return (page, { errors }) => {
    errors.allowStatus(422);
    return chooseFile(page, lines);
  };
}

captureScreens([
  { ...games, name: 'games' },
  {
    ...games,
    name: 'games-final',
    steps: (page) => page.getByText('Week 1', { exact: true }).click(),
  },
  { ...games, name: 'games-empty', pool: 'Spring Scrimmages' },
  { ...games, name: 'games-loading', hold: ['/pools/:poolId/schedule'] },
  { ...games, name: 'games-error', fail: ['/pools/:poolId/schedule'] },
  { ...games, name: 'games-offline', isOffline: true },
  {
    ...games,
    name: 'game-add',
    async steps(page) {
      await pressButtons('Add game')(page);
      await page.getByRole('textbox', { name: 'Away team' }).fill('side');
      await pressButtons('Save game')(page);
    },
  },
  { ...games, name: 'game-edit', steps: pressButtons(/postponed/i) },
  { ...games, name: 'game-delete', steps: pressButtons(/postponed/i, 'Delete game') },
  {
    ...games,
    ...countyLeague,
    name: 'games-excluded',
    prepare: (_, context) => context.user!.patch(`/pools/${context.pool!.id}`, { startWeek: 2 }),
    steps: (page) => page.getByRole('tab', { name: 'Week 1' }).click(),
  },
  { ...teams, name: 'teams' },
  { ...teams, name: 'teams-empty', pool: 'Spring Scrimmages' },
  { ...teams, name: 'teams-loading', hold: ['/pools/:poolId/schedule'] },
  { ...teams, name: 'teams-error', fail: ['/pools/:poolId/schedule'] },
  {
    ...teams,
    name: 'team-edit',
    async steps(page) {
      await pressButtons('Our Lady')(page);
      await page.getByRole('textbox', { name: 'Abbreviation' }).fill('OLV');
    },
  },
  { ...players, name: 'players' },
  { ...players, name: 'players-empty', pool: 'Spring Scrimmages' },
  { ...players, name: 'players-loading', hold: ['/pools/:poolId/players'] },
  { ...players, name: 'players-error', fail: ['/pools/:poolId/players'] },
  {
    ...players,
    name: 'players-no-match',
    steps: (page) => page.getByPlaceholder('Search name').fill('Zed'),
    waitFor: 'No player matches',
  },
  { ...players, name: 'player-edit', steps: pressButtons(/Bell/) },
  { ...importRoute, name: 'import' },
  {
    ...importRoute,
    name: 'import-day-order',
    steps: uploadLines(HEADER, '6,11/12/2026,7:00 PM,Central Hornets,Maple Grove Owls'),
    waitFor: 'Day first',
  },
  {
    ...importRoute,
    name: 'import-preview',
    async steps(page, context) {
      await uploadLines(
        HEADER,
        '2,11/13/2026,7:30 PM,Lakeview Wildcats,Northside Tigers,Memorial Field',
        '6,12/11/2026,7:00 PM,Central Hornets,Maple Grove Owls,Owl Park',
        '6,12/11/2026,7:00 PM,Riverside Eagles,Our Lady of the Valley Knights,Valley Bowl',
        '6,12/12/2026,1:00 PM,Harbor City Pirates,Eastwood Bulldogs,Eastwood',
      )?.(page, context);
      await page.getByRole('radio', { name: /Eastern Time/ }).click();
      await pressButtons('Continue')(page);
    },
    waitFor: 'Unchanged',
  },
  {
    ...importRoute,
    ...countyLeague,
    name: 'import-started',
    steps: uploadLines(HEADER, '1,2026-09-04,7:00 PM ET,Riverside,Eastwood'),
    waitFor: 'Set the first week',
  },
  {
    ...importRoute,
    name: 'import-time-zone',
    steps: uploadLines(HEADER, '6,2026-12-11,7:00 PM,Central Hornets,Maple Grove Owls'),
    waitFor: 'Central Time',
  },
  {
    ...importRoute,
    name: 'import-bad-rows',
    steps: uploadLines(
      HEADER,
      'six,2026-12-11,7:00 PM ET,Central Hornets,Maple Grove Owls',
      '6,2026-12-11,,Riverside Eagles,Northside Tigers',
      '6,2026-12-12,1:00 PM ET,Harbor City Pirates,Harbor City Pirates',
    ),
    waitFor: 'Nothing was imported',
  },
  {
    ...importRoute,
    name: 'import-wrong-file',
    steps: uploadLines('Week,Home', '1,Tigers'),
    waitFor: 'Can’t import this file',
  },
  {
    ...importRoute,
    name: 'import-error',
    fail: ['/pools/:poolId/games/import'],
    steps: uploadLines(HEADER),
  },
]);
