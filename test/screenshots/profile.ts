import { captureScreens } from './support/capture';

const deletionRoute = '/delete-account';
const target = { poolId: 'pool', entryId: 'entry', week: 9, format: 'pickem', poolName: 'Pool' };
const PENDING_PICKS = JSON.stringify({ state: { edits: [{ target, selections: [], games: [] }] } });

captureScreens([
  { name: 'home', route: '/profile', waitFor: 'Theme' },
  {
    name: 'long-name',
    route: '/profile',
    prepare: (_, { user }) => user!.patch('/me', { displayName: 'Wilhelmina Montgomery-Westwood' }),
    waitFor: 'Theme',
  },
  {
    name: 'display-name',
    route: '/profile',
    steps: (page) => page.getByRole('button', { name: 'Display name' }).click(),
    waitFor: 'Save',
  },
  {
    name: 'sign-out-pending',
    route: '/profile',
    prepare: (page) =>
      page.addInitScript(`localStorage.setItem('hashmark.user.pendingPicks', '${PENDING_PICKS}')`),
    hold: ['/entries/:entryId/weeks/:week/picks'],
    steps: (page) => page.getByRole('button', { name: /^Sign out.*pending/ }).click(),
    waitFor: 'Sign out anyway',
  },
  { name: 'delete-reassign', route: deletionRoute, waitFor: 'Hand these over first' },
  { name: 'delete', user: 'sol', route: deletionRoute, waitFor: 'This can’t be undone' },
  {
    name: 'delete-confirm',
    user: 'sol',
    route: deletionRoute,
    steps: (page) => page.getByRole('button', { name: 'Delete my account' }).click(),
    waitFor: 'Delete forever',
  },
  { name: 'delete-loading', route: deletionRoute, hold: ['/me/deletion-preview'] },
  { name: 'delete-error', route: deletionRoute, fail: ['/me/deletion-preview'] },
]);
