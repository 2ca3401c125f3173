import { fireEvent, screen, within } from 'expo-router/testing-library';

import { describeEntries } from '@/utils/admin/memberText';

import { createErrorResponse } from '../fakeServer/core';
import { buildMember, buildMemberEntry } from '../fixtures/admin';
import { pressButton } from '../support/controls';
import { openPoolRoute } from '../support/openPoolRoute';
import { advanceTime } from '../support/renderApp';

function openMembers() {
  return openPoolRoute('admin/members', {
    arrange: ({ admin }) => {
      admin.addMember('Dana', { isCommissioner: true });
      admin.addMember('Wen', { entries: [buildMemberEntry('Long Shot')] });
      admin.addMember('Lou', { status: 'removed' });
    },
  });
}

async function openEntry() {
  await pressButton(/^Wen/);
  await pressButton(/^Long Shot/);
}

async function removeMember() {
  await pressButton(/^Wen/);
  await pressButton('Remove from pool');
  await pressButton('Remove member');
}

it('sends one search after typing stops', async () => {
  const { server } = await openMembers();
  for (const text of ['W', 'We ']) fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(300);
  await advanceTime(100);
  const requests = server.getRequests('get', '/pools/pool-1/members');
  expect(requests.map(({ query }) => query.search)).toEqual(['', 'We']);
  expect(screen.queryByText('Dana')).toBeNull();
});

it('removes a member and undoes the removal', async () => {
  await openMembers();
  await removeMember();
  expect(screen.queryByText('Wen')).toBeNull();
  await pressButton('Undo');
  expect(screen.getByText('Wen')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('keeps Undo and states the cause when restoring is refused', async () => {
  const { server } = await openMembers();
  server.on('post', '/pools/{poolId}/members/{userId}/restore', () =>
    createErrorResponse(409, 'pool_full', 'This pool is full'),
  );
  await removeMember();
  await pressButton('Undo');
  expect(screen.getByText('This pool is full')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});

it('shows a failed removal in its sheet', async () => {
  const { server } = await openMembers();
  server.isReachable = false;
  await removeMember();
  const sheet = screen.getByLabelText('Remove Wen?');
  expect(within(sheet).getByText(/Can’t reach Hashmark/)).toBeOnTheScreen();
});

it('restores a member from the Removed list', async () => {
  await openMembers();
  fireEvent.press(screen.getByRole('radio', { name: 'Removed' }));
  await advanceTime(100);
  await pressButton(/^Lou/);
  await pressButton('Restore to pool');
  await pressButton('Restore member');
  expect(screen.getByText('Nobody has been removed')).toBeOnTheScreen();
});

it('offers the commissioner no way to remove themselves', async () => {
  await openMembers();
  await pressButton(/^Dana/);
  expect(screen.getByText(/first make another member the commissioner/)).toBeOnTheScreen();
  expect(screen.queryByText('Remove from pool')).toBeNull();
});

it('returns to the pool after handing it over', async () => {
  const { server, pool } = await openMembers();
  server.on('put', '/pools/{poolId}/commissioner', () => {
    pool.isCommissioner = false;
  });
  await pressButton(/^Wen/);
  await pressButton('Make commissioner');
  await pressButton('Hand over the pool');
  expect(server.getRequests('put', '/pools/pool-1/commissioner')[0]?.body.userId).toBe('user-Wen');
  expect(screen).toHavePathname('/pools/pool-1');
});

it('marks an entry eliminated', async () => {
  await openMembers();
  await openEntry();
  await pressButton('Mark eliminated');
  await pressButton('Mark eliminated');
  expect(screen.getByText('1 entry · Long Shot · Marked out in week 1')).toBeOnTheScreen();
});

it('removes an entry and undoes the removal', async () => {
  await openMembers();
  await openEntry();
  await pressButton('Remove entry');
  await pressButton('Remove entry');
  expect(screen.getByText('No entry · 1 removed')).toBeOnTheScreen();
  await pressButton('Undo');
  expect(screen.getByText('1 entry · Long Shot')).toBeOnTheScreen();
});

it('renames an entry', async () => {
  const { server } = await openMembers();
  server.on('patch', '/entries/{entryId}', ({ body }) => body);
  await openEntry();
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Entry name'), 'Sure Thing');
  await pressButton('Save');
  const request = server.requests.find(({ method }) => method === 'patch');
  expect(request?.body).toEqual({ name: 'Sure Thing' });
});

it('does not repeat the name of an entry that is named after its member', () => {
  expect(describeEntries(buildMember('Wen'))).toBe('1 entry');
});
