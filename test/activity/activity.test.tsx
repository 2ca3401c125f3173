import { fireEvent, screen } from 'expo-router/testing-library';

import type { Schema } from '@/services/api/types';

import { buildPage } from '../fakeServer/routes/pools';
import { pressButton } from '../support/controls';
import { openPoolRoute } from '../support/openPoolRoute';
import { advanceTime } from '../support/renderApp';

const EVENT: Schema<'ActivityPublic'> = {
  id: '1',
  action: 'resultSet',
  category: 'results',
  actorName: 'Priya',
  summary: 'entered a result',
  subject: 'KC @ BUF, week 1',
  oldValue: 'Scheduled',
  newValue: 'Final · KC 14, BUF 17',
  createdAt: '2026-09-13T20:00:00Z',
};

function openActivity(event = EVENT) {
  return openPoolRoute('activity', {
    pool: { isCommissioner: false },
    arrange: (server) =>
      server.on('get', '/pools/{poolId}/activity', ({ query }) =>
        buildPage(query.category === 'members' ? [] : [event]),
      ),
  });
}

it('shows a member who changed what, with the old and new values', async () => {
  await openActivity();
  for (const text of ['Priya entered a result', EVENT.subject, EVENT.oldValue, EVENT.newValue]) {
    expect(screen.getByText(text!)).toBeOnTheScreen();
  }
});

it('offers the whole log when a filter matches nothing', async () => {
  await openActivity();
  await pressButton('Filter');
  fireEvent.press(screen.getByRole('radio', { name: 'Members and entries' }));
  await advanceTime(100);
  expect(screen.getByText('Nothing logged')).toBeOnTheScreen();
  await pressButton('Show everything');
  expect(screen.getByText('Priya entered a result')).toBeOnTheScreen();
});

it('shows a game’s kickoff in the phone’s time zone', async () => {
  const kickoff = new Date(2040, 8, 8, 19).toISOString().replace(':00.000', '');
  await openActivity({ ...EVENT, category: 'schedule', subject: `WIL @ TIG, ${kickoff}` });
  expect(screen.getByText(/^WIL @ TIG, Sep 8, 2040, 7:00\sPM$/)).toBeOnTheScreen();
});
