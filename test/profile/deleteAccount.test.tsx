import { screen } from 'expo-router/testing-library';

import { createFakeServer } from '../fakeServer';
import { pressButton } from '../support/controls';
import { advanceTime, renderApp } from '../support/renderApp';

const POOL = { id: 'pool-1', name: 'Office Pool', format: 'pickem' } as const;

async function openDeletion(preview = {}) {
  const server = createFakeServer();
  server.pools.addPool({ isCommissioner: true });
  Object.assign(server.account.deletionPreview, preview);
  const app = await renderApp({ route: '/delete-account', server });
  await advanceTime(100);
  return app;
}

it('deletes nothing until the user confirms', async () => {
  const { server } = await openDeletion();
  await pressButton('Delete my account');
  await pressButton('Keep my account');
  expect(server.getRequests('delete', '/me')).toEqual([]);
});

it('signs out after deleting the account', async () => {
  const { services } = await openDeletion();
  await pressButton('Delete my account');
  await pressButton('Delete forever');
  expect(screen).toHavePathname('/sign-in');
  expect(await services.tokenStorage.getToken()).toBeNull();
});

it.each([
  ['poolsToDelete', 'Deleted with your account'],
  ['poolsWithEntriesRemoved', 'Your entries are removed'],
  ['poolsWithEntriesAnonymized', 'Your entries stay, without your name'],
])('lists %s under "%s"', async (field, expectedHeading) => {
  await openDeletion({ [field]: [POOL] });
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  expect(screen.getByText('Office Pool')).toBeOnTheScreen();
});

it('sends a commissioner to reassign each pool first', async () => {
  await openDeletion({ poolsToReassign: [POOL] });
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await pressButton(/Office Pool/);
  expect(screen).toHavePathname('/pools/pool-1/admin/members');
});

it('shows the refusal when someone joined a pool in the meantime', async () => {
  const { server } = await openDeletion({ poolsToDelete: [POOL] });
  await pressButton('Delete my account');
  Object.assign(server.account.deletionPreview, { poolsToDelete: [], poolsToReassign: [POOL] });
  await pressButton('Delete forever');
  expect(screen.getByText('Hand over your pools first')).toBeOnTheScreen();
});
