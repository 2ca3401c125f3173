import { fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import type { FakeServer } from '../fakeServer';
import { createErrorResponse } from '../fakeServer/core';
import { buildWeekSummary } from '../fixtures/admin';
import { pressButton } from '../support/controls';
import { openPoolRoute } from '../support/openPoolRoute';
import { advanceTime } from '../support/renderApp';

function arrangeMissingEntries(server: FakeServer) {
  server.admin.summary.currentWeek = buildWeekSummary({
    completeEntryCount: 10,
    dueMemberCount: 2,
    missingEntries: [
      { id: 'entry-2', name: 'Wen', pickCount: 0, duePickCount: 4 },
      { id: 'entry-3', name: 'Lou', pickCount: 3, duePickCount: 1 },
    ],
  });
}

it('lists who is missing and what they owe', async () => {
  await openPoolRoute('admin', { arrange: arrangeMissingEntries });
  expect(screen.getByText('10 of 12 are in')).toBeOnTheScreen();
  await pressButton(/Wen, Lou/);
  expect(screen.getByText('3 picks in · 1 due')).toBeOnTheScreen();
});

it('reports how many members a reminder reached', async () => {
  const { server } = await openPoolRoute('admin', { arrange: arrangeMissingEntries });
  server.on('post', '/pools/{poolId}/reminders', () => ({ remindedCount: 1 }));
  await pressButton('Remind 2 members');
  expect(screen.getByText('Reminded 1 member')).toBeOnTheScreen();
});

it('says when the next reminder is allowed', async () => {
  const { server } = await openPoolRoute('admin', { arrange: arrangeMissingEntries });
  server.on('post', '/pools/{poolId}/reminders', () =>
    createErrorResponse(429, 'reminder_too_soon', 'Try in 40 minutes'),
  );
  await pressButton('Remind 2 members');
  expect(screen.getByText('Try in 40 minutes')).toBeOnTheScreen();
});

it.each([
  [{}, []],
  [{ usesSpread: true }, ['Spreads']],
  [{ format: 'box' }, ['Box']],
  [{ format: 'tdcalls', leagueId: null }, ['Games', 'Teams', 'Players', 'Import a file']],
] as const)('shows only the rows that apply to %j', async (pool, expectedTitles) => {
  await openPoolRoute('admin', { pool });
  const optionalTitles = ['Spreads', 'Box', 'Games', 'Teams', 'Players', 'Import a file'];
  expect(optionalTitles.filter((title) => screen.queryByText(title))).toEqual(expectedTitles);
});

it('offers an invite instead of a reminder to a commissioner who is alone', async () => {
  const pool = { memberCount: 1, entryCount: 1 };
  await openPoolRoute('admin', { pool, arrange: arrangeMissingEntries });
  expect(screen.getByText('Just you so far')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Remind/ })).toBeNull();
});

it('opens the previous week’s results until a game of this week locks', async () => {
  await openPoolRoute('admin', {
    pool: { currentWeek: 2 },
    arrange: ({ admin }) => (admin.summary.currentWeek = buildWeekSummary({ week: 2 })),
  });
  await pressButton(/Check or correct Week 1/);
  expect(screen).toHavePathnameWithParams('/pools/pool-1/admin/results?week=1');
});

it('refreshes the member count on a pull', async () => {
  const { pool } = await openPoolRoute('admin');
  pool.memberCount = 13;
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, 'refresh');
  expect(await screen.findByText('13 members · 12 entries')).toBeOnTheScreen();
});

it('opens an overdue result in its own week', async () => {
  await openPoolRoute('admin', {
    arrange: (server) =>
      server.admin.summary.attentionItems.push({
        kind: 'overdueResults',
        title: '1 game with no final score',
        description: 'Week 2 · KC @ BUF',
        week: 2,
        entry: null,
      }),
  });
  await pressButton(/no final score/);
  expect(screen).toHavePathnameWithParams('/pools/pool-1/admin/results?week=2');
});

it('marks a revived entry active from the attention list', async () => {
  const { server } = await openPoolRoute('admin', {
    arrange: ({ admin }) =>
      admin.summary.attentionItems.push({
        kind: 'revivedEntry',
        title: 'Wen couldn’t pick in week 2',
        description: 'Shown as out until week 1 was corrected',
        week: 2,
        entry: admin.addMember('Wen').entries[0]!,
      }),
  });
  await pressButton(/couldn’t pick/);
  await pressButton('Mark active');
  expect(server.getRequests('post', '/entries/entry-Wen/mark-active')).toHaveLength(1);
});

it('shows the new invite code after replacing it', async () => {
  const { server, pool } = await openPoolRoute('admin');
  server.on('post', '/pools/{poolId}/invite-code', () =>
    Object.assign(pool, { inviteCode: 'NEW234' }),
  );
  await pressButton(/Code K7PM4Q/);
  await pressButton(/Replace the code/);
  await pressButton('Replace code');
  expect(screen.getByLabelText('Invite code N E W 2 3 4')).toBeOnTheScreen();
});

it('closes joining', async () => {
  const { server, pool } = await openPoolRoute('admin');
  server.on('put', '/pools/{poolId}/joining', ({ body }) => Object.assign(pool, body));
  await pressButton(/Code K7PM4Q/);
  fireEvent.press(screen.getByRole('switch', { name: 'Open to new members' }));
  await advanceTime(100);
  expect(screen.getByText('Closed', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('deletes a pool with other members only after the word is typed', async () => {
  const { server } = await openPoolRoute('admin');
  server.on('delete', '/pools/{poolId}', () => undefined);
  await pressButton('Delete pool');
  await pressButton('Delete forever');
  expect(server.getRequests('delete', '/pools/pool-1')).toEqual([]);

  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delete ');
  await pressButton('Delete forever');
  expect(server.getRequests('delete', '/pools/pool-1')).toHaveLength(1);
  expect(screen).toHavePathname('/');
});
