import type { Page } from '@playwright/test';

import { captureScreens } from './support/capture';

const pool = 'Third Floor Picks';
const route = '/pools/:poolId?tab=rules';

function openInvite(page: Page) {
  return page.getByRole('button', { name: 'Invite' }).click();
}

captureScreens([
  { name: 'sheet', pool, route, steps: openInvite, waitFor: 'Share invite' },
  {
    name: 'qrCode',
    pool,
    route,
    steps: (page) => openInvite(page).then(() => page.getByText('Show QR').click()),
  },
  {
    name: 'closed',
    pool: 'Last One Standing',
    route,
    steps: openInvite,
    waitFor: 'Joining is closed',
  },
  {
    name: 'closedByCommissioner',
    pool,
    route,
    prepare: (_, { user, pool }) =>
      user!.put(`/pools/${pool!.id}/joining`, { isJoiningOpen: false }),
    steps: openInvite,
    waitFor: 'Go to Admin',
  },
  { name: 'join', route: '/join', waitFor: 'Enter your invite code' },
  {
    name: 'notFound',
    route: '/join/ZZZ999',
    prepare: async (_, { errors }) => errors.allowStatus(404),
    waitFor: 'Code not found',
  },
  { name: 'joinError', route: '/join/READ42', fail: ['/invites/preview'] },
  { name: 'preview', route: '/join/READ42', waitFor: 'Book Club Picks' },
  {
    name: 'previewBox',
    user: 'maximiliana',
    route: '/join/SQ4RES',
    waitFor: 'you can only watch',
  },
  { name: 'previewLongNames', user: 'tess', route: '/join/WWW333', waitFor: 'Run by' },
  {
    name: 'refused',
    route: '/join/READ42',
    prepare: async (_, { server }) => {
      const commissioner = await server.signIn('tess@example.com');
      const { joinedPoolId } = await commissioner.post('/invites/preview', { code: 'READ42' });
      await commissioner.put(`/pools/${joinedPoolId}/joining`, { isJoiningOpen: false });
    },
    waitFor: 'taking new members',
  },
]);
