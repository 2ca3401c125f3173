import type { Server } from '../../e2e/support/Server';
import type { Pool, User } from '../../e2e/support/User';

/** Sunday of week 9, 1:24 pm in New York. */
export const SEED_TIME = '2026-11-08T18:24:00Z';

/** Signs the seed's users in, and restores the seed only after something changed it. */
export class SeededServer {
  private readonly users = new Map<string, User>();

  constructor(private readonly server: Server) {}

  /** `login` is the part of the address before "@example.com". */
  async signIn(login: string): Promise<User> {
    const user = this.users.get(login) ?? (await this.server.signIn(`${login}@example.com`));
    this.users.set(login, user);
    return user;
  }

  async restoreSeed() {
    await this.server.reset();
    this.users.clear();
  }
}

export async function findPool(user: User, name: string): Promise<Pool> {
  const { items } = await user.get('/pools');
  const pool = items.find((item) => item.name === name);
  if (!pool) throw new Error(`${user.email} has no pool with name=${JSON.stringify(name)}`);
  return user.get(`/pools/${pool.id}`);
}
