import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createFakeServer } from '../fakeServer';
import { createFakeServices } from '../support/fakeServices';
import { advanceTime, renderApp, setForeground } from '../support/renderApp';

function setUpPhone({ hasPool = true } = {}) {
  const server = createFakeServer();
  if (hasPool) server.pools.addPool();
  const services = createFakeServices(server);
  const listRegistrations = () => server.getRequests('put', '/me/devices').map(({ body }) => body);
  return { server, services, pushGateway: services.pushGateway, listRegistrations };
}

function buildPush(data: Record<string, unknown>) {
  return { title: 'Office Pool', body: 'Hello', data: { poolId: 'pool-1', ...data } };
}

async function returnToApp() {
  await setForeground(false);
  await setForeground(true);
  await advanceTime(100);
}

describe('registration', () => {
  it('asks for permission only once the user has a pool', async () => {
    const phone = setUpPhone({ hasPool: false });
    await renderApp(phone);
    await advanceTime(100);
    expect(phone.pushGateway.permission).toBe('undetermined');

    phone.server.pools.addPool();
    await returnToApp();
    expect(phone.listRegistrations()).toEqual([
      { token: 'fake-push-token', platform: Platform.OS },
    ]);
  });

  it('registers once per launch', async () => {
    const phone = setUpPhone();
    const { restartApp } = await renderApp(phone);
    await advanceTime(100);
    await returnToApp();
    await restartApp();
    await advanceTime(100);
    expect(phone.listRegistrations()).toHaveLength(2);
  });

  it('registers a changed token', async () => {
    const phone = setUpPhone();
    await renderApp(phone);
    await advanceTime(100);
    act(() => phone.pushGateway.emitTokenChange('new-token'));
    await advanceTime(100);
    expect(phone.listRegistrations().at(-1).token).toBe('new-token');
  });

  it('repeats a registration that did not reach the server', async () => {
    const phone = setUpPhone();
    phone.pushGateway.permission = 'granted';
    phone.server.isReachable = false;
    await renderApp(phone);
    await advanceTime(5000);
    phone.server.isReachable = true;
    await returnToApp();
    expect(phone.listRegistrations()).toHaveLength(1);
  });
});

describe('when permission is denied', () => {
  async function denyPermission(route: string) {
    const phone = setUpPhone();
    phone.pushGateway.promptResult = 'denied';
    await renderApp({ ...phone, route });
    await advanceTime(100);
    return phone;
  }

  it('shows a banner on My Pools that opens the system settings', async () => {
    const { pushGateway } = await denyPermission('/');
    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
    expect(pushGateway.openSettingsCount).toBe(1);
  });

  it('hides the banner and registers after the user allows notifications', async () => {
    const phone = await denyPermission('/notification-settings');
    phone.pushGateway.permission = 'granted';
    await returnToApp();
    expect(screen.queryByText('Notifications are off')).toBeNull();
    expect(phone.listRegistrations()).toHaveLength(1);
  });

  it('shows no banner before the first pool', async () => {
    const phone = setUpPhone({ hasPool: false });
    phone.pushGateway.permission = 'denied';
    await renderApp({ ...phone, route: '/notification-settings' });
    await advanceTime(100);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('a tap', () => {
  it.each([
    [{ kind: 'finalReminder', week: 2 }, '/pools/pool-1?tab=picks&week=2'],
    [{ kind: 'results', week: 1 }, '/pools/pool-1?tab=standings&week=1'],
    [{ kind: 'results', week: null }, '/pools/pool-1?tab=standings'],
    [{ kind: 'message', week: null }, '/pools/pool-1/messages'],
    [{ kind: 'commissionerRole' }, '/pools/pool-1/admin'],
    [{ kind: 'renewal', inviteCode: 'R3NEW8' }, '/join/R3NEW8'],
    [{ poolId: undefined }, '/notifications'],
  ])('on %j opens %s', async (data, expectedPath) => {
    const phone = setUpPhone();
    await renderApp(phone);
    act(() => phone.pushGateway.emitOpen(buildPush(data)));
    await advanceTime(100);
    expect(screen).toHavePathnameWithParams(expectedPath);
  });

  it('opens its pool from a cold start, above My Pools', async () => {
    const phone = setUpPhone();
    phone.pushGateway.emitOpen(buildPush({ kind: 'earlyReminder', week: 2 }));
    await renderApp(phone);
    await advanceTime(100);
    expect(screen).toHavePathnameWithParams('/pools/pool-1?tab=picks&week=2');

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    expect(screen).toHavePathname('/');
  });

  it('mounts the signed-in stack once on a cold start', async () => {
    const phone = setUpPhone();
    phone.pushGateway.emitOpen(buildPush({ kind: 'earlyReminder', week: 2 }));
    await renderApp(phone);
    await advanceTime(100);
    expect(phone.services.sockets).toHaveLength(1);
  });

  it('marks its notification read', async () => {
    const phone = setUpPhone();
    const notification = phone.server.notifications.addNotification();
    phone.pushGateway.emitOpen(buildPush({ kind: 'message', notificationId: notification.id }));
    await renderApp(phone);
    await advanceTime(100);
    expect(notification.isRead).toBe(true);
  });
});

it('counts a push that arrives in the foreground in the tab badge', async () => {
  const phone = setUpPhone();
  await renderApp(phone);
  phone.server.notifications.addNotification();
  act(() => phone.pushGateway.emitReceive(buildPush({ kind: 'message' })));
  await advanceTime(100);
  expect(screen.getByRole('tab', { name: 'Notifications, 1 new' })).toBeOnTheScreen();
});
