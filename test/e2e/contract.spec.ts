import { create as createHttpClient, type AxiosInstance } from 'axios';

import { createFakeServer } from '../fakeServer';
import { SIGN_IN_CODE } from '../fakeServer/routes/auth';
import { buildGame } from '../fixtures/games';
import { expect, test as baseTest } from './support/fixtures';
import { LEAGUE_SEASON } from './support/League';

/** What the tests need from either server, besides HTTP. Both have the game KC at BUF. */
interface Target {
  http: AxiosInstance;
  readCode: (email: string) => Promise<string>;
  /** Returns the game's id in `poolId`. */
  prepareGame: (poolId: string) => string;
  advanceToKickoff: () => Promise<unknown>;
}

const EMAIL = 'sol@example.com';
const HTTP_OPTIONS = { validateStatus: () => true };

const realTest = baseTest.extend<{ target: Target }>({
  target: ({ server, league }, provide) =>
    provide({
      http: createHttpClient({ ...HTTP_OPTIONS, baseURL: server.url, proxy: false }),
      readCode: (email) => server.inbox.readCode(email),
      prepareGame: () => league.getGame('KC').id,
      advanceToKickoff: () => server.setTime(league.getGame('KC').kickoff),
    }),
});

const fakeTest = baseTest.extend<{ target: Target }>({
  target: ({}, provide) => {
    const server = createFakeServer();
    const game = buildGame();
    return provide({
      http: createHttpClient({ ...HTTP_OPTIONS, adapter: server.adapter }),
      readCode: async () => SIGN_IN_CODE,
      prepareGame: (poolId) => {
        server.pools.addPool(server.pools.getPool(poolId), [game]);
        return game.id;
      },
      advanceToKickoff: async () => (server.clockSkewMs = Date.parse(game.kickoff) - Date.now()),
    });
  },
});

async function signIn({ http, readCode }: Target) {
  await http.post('/auth/code', { email: EMAIL });
  const { data } = await http.post('/auth/verify', { email: EMAIL, code: await readCode(EMAIL) });
  http.defaults.headers.common.Authorization = `Bearer ${data.token}`;
}

async function createPool(target: Target) {
  await signIn(target);
  await target.http.patch('/me', { displayName: 'Sol' });
  const settings = { name: 'Office Pool', format: 'pickem', ...LEAGUE_SEASON };
  return (await target.http.post('/pools', settings)).data;
}

// The Jest tests depend on the fake server matching the real one, so both run the same tests.
for (const [serverName, test] of Object.entries({ real: realTest, fake: fakeTest })) {
  test.describe(`the ${serverName} server`, () => {
    test('signs a new user in without a display name', async ({ target }) => {
      await signIn(target);
      expect((await target.http.get('/me')).data).toMatchObject({
        email: EMAIL,
        displayName: null,
      });
    });

    test('answers a wrong sign-in code with 401', async ({ target: { http, readCode } }) => {
      await http.post('/auth/code', { email: EMAIL });
      const code = (await readCode(EMAIL)) === '000000' ? '111111' : '000000';
      const { status, data } = await http.post('/auth/verify', { email: EMAIL, code });
      expect([status, data.code]).toEqual([401, 'invalid_code']);
    });

    test('answers an unknown invite code with 404', async ({ target }) => {
      await signIn(target);
      const { status, data } = await target.http.post('/invites/preview', { code: 'ZZZ999' });
      expect([status, data.code, data.message]).toEqual([404, 'code_not_found', 'Code not found']);
    });

    test('returns the same pool and entry to a member who joins again', async ({ target }) => {
      const { id, inviteCode, myEntries } = await createPool(target);
      const { data } = await target.http.post('/invites/accept', { code: inviteCode });
      expect(data).toMatchObject({ id, myEntries: [{ id: myEntries[0].id }] });
    });

    test('answers an entry past maxEntries with 409', async ({ target }) => {
      const pool = await createPool(target);
      const { status, data } = await target.http.post(`/pools/${pool.id}/entries`, { name: 'Two' });
      expect([status, data.message]).toEqual([409, 'This pool allows 1 entry per member']);
    });

    test('answers a pick after kickoff with 409', async ({ target }) => {
      const pool = await createPool(target);
      const gameId = target.prepareGame(pool.id);
      await target.advanceToKickoff();
      const { status, data } = await target.http.put(
        `/entries/${pool.myEntries[0].id}/weeks/1/picks`,
        { picks: [{ gameId, team: 'KC' }] },
      );
      expect(status).toBe(409);
      expect(data).toMatchObject({
        code: 'picks_locked',
        message: 'Picks are locked',
        gameIds: [gameId],
      });
    });
  });
}
