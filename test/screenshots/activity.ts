import type { Page } from '@playwright/test';

import { captureScreens } from './support/capture';

const log = { pool: 'Third Floor Picks', route: '/pools/:poolId/activity' };
const history = { ...log, route: '/pools/:poolId/history' };

const openFilter = (page: Page) => page.getByRole('button', { name: 'Filter' }).click();

captureScreens([
  {
    ...log,
    name: 'log',
    prepare: (_, { user, pool }) =>
      user!.patch(`/pools/${pool!.id}`, { visibility: 'always', finalReminderHours: 2 }),
  },
  {
    ...log,
    name: 'log-schedule',
    user: 'ray',
    pool: 'Valley Conference Calls',
    prepare: async (_, { user, pool }) => {
      const path = `/pools/${pool!.id}`;
      const [game] = (await user!.get(`${path}/schedule/games?week=3`)).items;
      await user!.patch(`${path}/games/${game.id}`, { status: 'postponed' });
      await user!.put(`${path}/teams/OLOT`, {
        name: 'Our Lady of the Valley Chargers',
        abbreviation: 'OLV',
      });
    },
  },
  { ...log, name: 'log-loading', hold: ['/pools/:poolId/activity'] },
  { ...log, name: 'log-error', fail: ['/pools/:poolId/activity'] },
  { ...log, name: 'log-offline', isOffline: true },
  { ...log, name: 'log-filter', steps: openFilter },
  {
    ...log,
    name: 'log-empty',
    steps: async (page) => {
      await openFilter(page);
      await page.getByRole('radio', { name: 'Members and entries' }).click();
    },
  },

  {
    ...history,
    name: 'history',
    pool: 'Neighborhood Picks',
    prepare: async (_, { user, pool }) => {
      const path = `/entries/${pool!.myEntries[0]!.id}/weeks/10/picks`;
      const [first, second] = (await user!.get(`/pools/${pool!.id}/games?week=10`)).items;
      const otherPick = { gameId: second.id, team: second.homeTeam };
      await user!.put(path, { picks: [{ gameId: first.id, team: first.homeTeam }, otherPick] });
      await user!.put(path, { picks: [{ gameId: first.id, team: first.awayTeam }] });
    },
  },
  { ...history, name: 'history-empty', pool: 'County League' },
  { ...history, name: 'history-loading', hold: ['/entries/:entryId/pick-history'] },
  { ...history, name: 'history-error', fail: ['/entries/:entryId/pick-history'] },
  { ...history, name: 'history-offline', isOffline: true },
]);
