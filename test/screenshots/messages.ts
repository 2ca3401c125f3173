import { captureScreens } from './support/capture';

const messages = { pool: 'Third Floor Picks', route: '/pools/:poolId/messages' };

captureScreens([
  { ...messages, name: 'commissioner', waitFor: /Bagels/ },
  { ...messages, name: 'member', pool: 'Neighborhood Picks', waitFor: /Bring a chair/ },
  { ...messages, name: 'empty', pool: 'Sunday Dinner League', waitFor: 'No messages yet' },
  { ...messages, name: 'loading', hold: ['/pools/:poolId/messages'] },
  { ...messages, name: 'error', fail: ['/pools/:poolId/messages'] },
  { ...messages, name: 'offline', isOffline: true, waitFor: /^Offline/ },
  {
    ...messages,
    name: 'long-name',
    prepare: (_, { user }) => user!.patch('/me', { displayName: 'Wilhelmina Montgomery-Westwood' }),
    waitFor: /Bagels/,
  },
  {
    ...messages,
    name: 'compose',
    async steps(page) {
      await page.getByRole('button', { name: 'Write a message' }).click();
      await page.getByRole('textbox', { name: 'Message' }).fill('Thursday’s game locks early.');
    },
  },
]);
