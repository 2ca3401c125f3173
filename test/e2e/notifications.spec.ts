import type { OpenApp } from './support/browserFixtures';
import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import type { User } from './support/User';

async function openAppAndRegisterDevice(openApp: OpenApp, user: User) {
  let registration: Promise<unknown> | undefined;
  const page = await openApp({
    user,
    // The response can arrive before `openApp` returns.
    prepare: async (newPage) => {
      registration = newPage.waitForResponse('**/me/devices');
    },
  });
  await registration;
  return page;
}

test('acceptance check 11: a member with an open pick 1 h before lock gets a push naming the pool', async ({
  server,
  league,
  commissioner,
  member,
  openApp,
}) => {
  await member.joinPool(await commissioner.createPool({ name: 'Family Pool' }));
  await openAppAndRegisterDevice(openApp, member);

  await server.setTimeBefore(league.getGame('KC').kickoff, { minutes: 60 });
  await server.runJobs();

  await expect
    .poll(() => server.listPushes())
    .toMatchObject([
      {
        deviceToken: 'fake-push-token',
        title: 'Family Pool',
        body: 'Week 1: 4 picks due. Next lock in 1 hour.',
      },
    ]);
});

test('opening a reminder shows the picks of its week', async ({
  server,
  league,
  commissioner,
  openApp,
}) => {
  const pool = await commissioner.createPool();
  const page = await openAppAndRegisterDevice(openApp, commissioner);
  await server.setTimeBefore(league.getGame('KC').kickoff, { minutes: 60 });
  await server.runJobs();
  await expect.poll(() => server.listPushes()).toHaveLength(1);
  const [push] = await server.listPushes();

  await page.evaluate(`window.hashmark.pushGateway.emitOpen(${JSON.stringify(push)})`);

  await expect(page).toHaveURL(`/pools/${pool.id}?tab=picks&week=1`);
});

test('a muted reminder sends no push but appears in the tab', async ({
  server,
  league,
  commissioner,
  openApp,
}) => {
  await commissioner.createPool();
  const page = await openApp({ user: commissioner, route: '/notification-settings' });
  await page.getByRole('switch', { name: '1 hour before lock' }).click();
  await expect.poll(() => commissioner.get('/me')).toMatchObject({ isFinalReminderEnabled: false });
  await clickButton(page, 'Back');

  await server.setTimeBefore(league.getGame('KC').kickoff, { minutes: 60 });
  await server.runJobs();

  await page.getByRole('tab', { name: 'Notifications, 1 new' }).click();
  await expect(page.getByText('Week 1: 4 picks due')).toBeVisible();
  expect(await server.listPushes()).toEqual([]);
});

test('two workers send each reminder once', async ({ server, league, commissioner }) => {
  await commissioner.createPool();
  await commissioner.put('/me/devices', { token: 'device-1', platform: 'ios' });
  await server.startWorker();

  await server.setTimeBefore(league.getGame('KC').kickoff, { minutes: 60 });
  await server.runJobs();
  await server.runJobs();

  await expect.poll(() => server.listPushes()).toHaveLength(1);
});

test('a commissioner’s message reaches a member on another device', async ({
  league: _league,
  commissioner,
  member,
  openApp,
}) => {
  const pool = await member.joinPool(await commissioner.createPool());
  const memberPage = await openApp({ user: member, route: '/notifications' });
  await expect(memberPage.getByText('Nothing yet')).toBeVisible();
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/messages` });

  await clickButton(page, 'Write a message');
  await page.getByRole('textbox', { name: 'Message' }).fill('Bagels on <b>Monday</b>');
  await clickButton(page, /^Send$/);

  await clickButton(memberPage, /Bagels/);
  await expect(memberPage).toHaveURL(`/pools/${pool.id}/messages`);
  await expect(memberPage.getByText('Bagels on <b>Monday</b>').last()).toBeVisible();
});
