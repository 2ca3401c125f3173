import { browserTest } from './browserFixtures';
import { DEFAULT_GAMES, type GameInput, League } from './League';
import type { User } from './User';

export { expect } from '@playwright/test';

interface Fixtures {
  resetServer: void;
  /** Dana, signed in. */
  commissioner: User;
  /** Wen, signed in. */
  member: User;
  /** The games that `league` imports. Replace them with `test.use({ schedule: { games } })`. */
  schedule: { games: GameInput[] };
  league: League;
}

/** Each test starts with an empty database and the server's clock at the current time. */
export const test = browserTest.extend<Fixtures>({
  resetServer: [
    async ({ server }, provide) => {
      await server.reset();
      await provide();
    },
    { auto: true },
  ],
  commissioner: async ({ server }, provide) => provide(await server.createUser('Dana')),
  member: async ({ server }, provide) => provide(await server.createUser('Wen')),
  schedule: [{ games: DEFAULT_GAMES }, { option: true }],
  league: async ({ server, schedule, commissioner }, provide) => {
    const league = new League(server);
    await league.importGames(schedule.games, commissioner);
    await provide(league);
  },
});
