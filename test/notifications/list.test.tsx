import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServer } from '../fakeServer';
import { pressButton, pressControl } from '../support/controls';
import { advanceTime, renderApp, setOnline } from '../support/renderApp';

async function openList(...notifications: object[]) {
  const server = createFakeServer();
  server.pools.addPool();
  notifications.forEach((fields) => server.notifications.addNotification(fields));
  const app = await renderApp({ route: '/notifications', server });
  await advanceTime(100);
  return app;
}

it('says what will appear when there is nothing', async () => {
  await openList();
  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
});

it('marks the unread notifications and counts them on the tab', async () => {
  await openList({ isRead: true }, { title: 'Family Pool' });
  expect(screen.getByRole('button', { name: /New/ })).toHaveTextContent(/Family Pool/);
  expect(screen.getByRole('tab', { name: 'Notifications, 1 new' })).toBeOnTheScreen();
});

it('heads each day once', async () => {
  await openList({ createdAt: new Date(Date.now() - 86_400_000).toISOString() }, {}, {});
  expect(screen.getAllByRole('heading', { name: /TODAY|YESTERDAY/ })).toHaveLength(2);
});

it('opens the pool and week of a notification, which is read on return', async () => {
  await openList({ week: 2 });
  await pressButton(/New/);
  expect(screen).toHavePathnameWithParams('/pools/pool-1?tab=picks&week=2');

  await pressButton('Back');
  expect(screen.getByRole('button', { name: /Office Pool/ })).not.toHaveTextContent(/New/);
});

it('lists a kind that this version does not know', async () => {
  await openList({ kind: 'futureKind' });
  expect(screen.getByText(/^Update ·/)).toBeOnTheScreen();
});

it('lists a notification that arrived without a push when the tab is opened again', async () => {
  const { server } = await openList();
  await pressControl('tab', 'Profile');
  server.notifications.addNotification({ title: 'Family Pool' });
  await pressControl('tab', 'Notifications');
  expect(screen.getByText('Family Pool')).toBeOnTheScreen();
});

it('marks all as read', async () => {
  await openList({}, {});
  await pressButton('Mark all as read');
  expect(screen.queryByRole('button', { name: /New/ })).toBeNull();
});

it('requests the next page at the end of the list', async () => {
  const { server } = await openList(...Array(31).fill({}));
  fireEvent(screen.getByRole('button', { name: 'Show older' }), 'endReached');
  await advanceTime(100);
  expect(server.getRequests('get', '/notifications').at(-1)?.query.offset).toBe(30);
  expect(screen.queryByRole('button', { name: 'Show older' })).toBeNull();
});

it('shows the saved list when the app opens offline', async () => {
  const { restartApp } = await openList({});
  await setOnline(false);
  await restartApp();
  await advanceTime(100);
  expect(screen.getByText(/^Offline – last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Office Pool')).toBeOnTheScreen();
});

it('offers "Try again" when the server is down', async () => {
  const server = createFakeServer();
  server.isReachable = false;
  await renderApp({ route: '/notifications', server });
  await advanceTime(5000);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
