import { ApiClient } from './ApiClient';
import { type Game, LEAGUE_SEASON } from './League';

export interface Pool {
  id: string;
  name: string;
  inviteCode: string;
  myEntries: { id: string; name: string }[];
}

interface PickInput {
  game: Game;
  team: string;
  confidence?: number;
  margin?: number;
  playerName?: string;
}

/** A signed-in user who acts through the API. */
export class User extends ApiClient {
  constructor(
    url: string,
    token: string,
    readonly id: string,
    readonly email: string,
  ) {
    super(url, token);
  }

  /** Creates a Pick'em pool on the test league; `settings` overrides fields of the request. */
  createPool(settings: object = {}): Promise<Pool> {
    const defaults = { name: 'Office Pool', format: 'pickem', ...LEAGUE_SEASON };
    return this.post('/pools', { ...defaults, ...settings });
  }

  async joinPool(pool: Pool): Promise<Pool> {
    await this.post('/invites/accept', { code: pool.inviteCode });
    return this.get(`/pools/${pool.id}`);
  }

  /** Returns the id of this user's first entry in `pool`. */
  async getEntryId(pool: Pool): Promise<string> {
    const { myEntries } = await this.get(`/pools/${pool.id}`);
    return myEntries[0].id;
  }

  /** Saves the whole pick set of this user's first entry, for the week of the picked games. */
  async savePicks(pool: Pool, picks: [PickInput, ...PickInput[]]) {
    const path = `/entries/${await this.getEntryId(pool)}/weeks/${picks[0].game.week}/picks`;
    return this.put(path, {
      picks: picks.map(({ game, ...selection }) => ({ gameId: game.id, ...selection })),
    });
  }

  async listPicks(pool: Pool, week = 1) {
    const { picks } = await this.get(`/entries/${await this.getEntryId(pool)}/weeks/${week}/picks`);
    return picks;
  }
}
