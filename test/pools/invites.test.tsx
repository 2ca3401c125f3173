import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';

import { createFakeServer } from '../fakeServer';
import { buildGame } from '../fixtures/games';
import { enterText, pressButton } from '../support/controls';
import { advanceTime, renderApp } from '../support/renderApp';
import { signIn, submitDisplayName } from '../support/signIn';

jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(),
  setStringAsync: jest.fn(async () => true),
}));

const INVITE_URL = 'https://hashmark.example/join/K7PM4Q';

describe('the invite sheet', () => {
  async function openInviteSheet(poolFields = {}) {
    const server = createFakeServer();
    server.pools.addPool(poolFields);
    const app = await renderApp({ route: '/pools/pool-1?tab=rules', server });
    await pressButton('Invite');
    return app;
  }

  it('copies the code', async () => {
    await openInviteSheet();
    await pressButton('Copy code');
    expect(setStringAsync).toHaveBeenCalledWith('K7PM4Q');
  });

  it('shares the code and the link', async () => {
    const { services } = await openInviteSheet();
    await pressButton('Share invite');
    expect(services.sharing.texts).toEqual([
      `Join Third Floor Picks, our Pick'em pool on Hashmark. The code is K7PM4Q.\n${INVITE_URL}`,
    ]);
  });

  it('shows a QR code', async () => {
    await openInviteSheet();
    await pressButton('Show QR');
    expect(screen.getByLabelText('QR code of the invite link')).toBeOnTheScreen();
  });

  it('offers no code while joining is closed', async () => {
    await openInviteSheet({ isJoiningOpen: false });
    expect(await screen.findByText('Joining is closed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share invite' })).toBeNull();
  });

  it('leads a commissioner who closed joining to Admin', async () => {
    await openInviteSheet({ isJoiningOpen: false, isCommissioner: true });
    await pressButton('Go to Admin');
    expect(screen).toHavePathname('/pools/pool-1/admin');
  });
});

describe('joining', () => {
  async function openJoin(poolFields = {}, options = {}) {
    const server = createFakeServer();
    const pool = server.poolSetup.addUnjoinedPool(poolFields);
    await renderApp({ route: '/join', server, ...options });
    return { server, pool };
  }

  it.each(['k7p-m4q', INVITE_URL])('previews the pool for %s', async (text) => {
    await openJoin();
    await enterText('Invite code', text);
    expect(await screen.findByText('Run by Priya')).toBeOnTheScreen();
  });

  it('reads a link from the clipboard', async () => {
    jest.mocked(getStringAsync).mockResolvedValue(INVITE_URL);
    await openJoin();
    await pressButton('Paste code or link');
    expect(await screen.findByText('Run by Priya')).toBeOnTheScreen();
  });

  it('opens the pool, which My Pools then lists', async () => {
    await openJoin();
    await enterText('Invite code', 'K7PM4Q');
    await pressButton('Join pool');
    await screen.findByRole('tab', { name: 'Standings' });
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: /Third Floor Picks/ })).toBeOnTheScreen();
  });

  it('says "Code not found" for an unknown code', async () => {
    await openJoin();
    await enterText('Invite code', 'ZZZ999');
    expect(await screen.findByText('Code not found')).toBeOnTheScreen();
  });

  it('previews the pool on a retry after a connection failure', async () => {
    const { server } = await openJoin();
    server.isReachable = false;
    await enterText('Invite code', 'K7PM4Q');
    await advanceTime(2000);
    server.isReachable = true;
    await pressButton('Try again');
    expect(await screen.findByText('Run by Priya')).toBeOnTheScreen();
  });

  it('names the game of a Box pool', async () => {
    await openJoin({ format: 'box', boxGame: buildGame() });
    await enterText('Invite code', 'K7PM4Q');
    expect(await screen.findByText(/^Chiefs @ Bills · /)).toBeOnTheScreen();
  });

  it('warns that a Box game has started', async () => {
    await openJoin({ format: 'box', status: 'active' });
    await enterText('Invite code', 'K7PM4Q');
    expect(await screen.findByText(/you can only watch/)).toBeOnTheScreen();
  });

  it('shows a refusal in place of the Join button', async () => {
    await openJoin({ isJoiningOpen: false });
    await enterText('Invite code', 'K7PM4Q');
    expect(await screen.findByText("This pool isn't taking new members")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Join pool' })).toBeNull();
  });

  it('shows a refusal that arises after the preview', async () => {
    const { pool } = await openJoin();
    await enterText('Invite code', 'K7PM4Q');
    await screen.findByText('Run by Priya');
    pool.isJoiningOpen = false;
    await pressButton('Join pool');
    expect(await screen.findByText("This pool isn't taking new members")).toBeOnTheScreen();
  });

  it('opens a pool that the user is already in', async () => {
    const { server } = await openJoin();
    server.pools.addPool({ inviteCode: 'READ42' });
    await enterText('Invite code', 'READ42');
    await screen.findByRole('tab', { name: 'Standings' });
    expect(screen).toHavePathname('/pools/pool-1');
  });

  it('follows a link after sign-in and Profile setup', async () => {
    await openJoin({}, { route: '/join/k7pm4q', user: null });
    await signIn('wen@example.com');
    await submitDisplayName('Wen');
    expect(await screen.findByText('Run by Priya')).toBeOnTheScreen();
  });
});
