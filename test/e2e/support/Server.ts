import { Inbox } from './Inbox';
import { type ServerProcess, startServerProcess } from './serverProcess';
import { User } from './User';

const MILLISECONDS_PER_MINUTE = 60_000;

interface Push {
  deviceToken: string;
  title: string;
  body: string;
  data: Record<string, string | number | null>;
}

/** The real server on a throwaway database, with its SMTP inbox and a movable clock. */
export class Server {
  private readonly extraWorkers: ServerProcess[] = [];
  private clockOffsetMilliseconds = 0;

  private constructor(
    readonly inbox: Inbox,
    private readonly mainWorker: ServerProcess,
    private readonly seedTime?: string,
  ) {}

  /** The database is empty, or holds the dev seed as of `seedTime`. */
  static async start(seedTime?: string) {
    const inbox = new Inbox();
    await inbox.start();
    const mainWorker = await startServerProcess([
      `--smtp-port=${inbox.port}`,
      `--start-time=${seedTime ?? new Date().toISOString()}`,
      ...(seedTime ? ['--seed'] : []),
    ]);
    return new Server(inbox, mainWorker, seedTime);
  }

  get url() {
    return this.mainWorker.api.url;
  }

  get feed() {
    return this.mainWorker.feed;
  }

  private get workers() {
    return [this.mainWorker, ...this.extraWorkers];
  }

  /** Starts another server process on the same database and returns its address. */
  async startWorker(): Promise<string> {
    const worker = await startServerProcess([
      `--smtp-port=${this.inbox.port}`,
      `--start-time=${this.getTime().toISOString()}`,
      `--database-url=${this.mainWorker.databaseUrl}`,
    ]);
    this.extraWorkers.push(worker);
    await this.setTime(this.getTime());
    return worker.api.url;
  }

  getTime() {
    return new Date(Date.now() + this.clockOffsetMilliseconds);
  }

  /** The clock keeps running from `time`. Browsers' clocks do not move. */
  async setTime(time: Date | string) {
    this.clockOffsetMilliseconds = new Date(time).getTime() - Date.now();
    const body = { seconds: this.clockOffsetMilliseconds / 1000 };
    await Promise.all(this.workers.map(({ api }) => api.put('/control/clock', body)));
  }

  async setTimeBefore(time: Date | string, { minutes }: { minutes: number }) {
    await this.setTime(new Date(new Date(time).getTime() - minutes * MILLISECONDS_PER_MINUTE));
  }

  /** Runs every scheduled job now, in each worker, instead of waiting for its interval. */
  async runJobs() {
    await Promise.all(this.workers.map(({ api }) => api.post('/control/jobs')));
  }

  /** Returns the pushes that the workers have sent to registered devices. */
  async listPushes(): Promise<Push[]> {
    return (await Promise.all(this.workers.map(({ api }) => api.get('/control/pushes')))).flat();
  }

  /** Signs in with the code that the server mails, creating the account on first use. */
  async signIn(email: string): Promise<User> {
    const { api } = this.mainWorker;
    await api.post('/auth/code', { email });
    const code = await this.inbox.readCode(email);
    const { token, user } = await api.post('/auth/verify', { email, code });
    return new User(this.url, token, user.id, email);
  }

  /** Creates a signed-in user with this display name and the address `<name>@example.com`. */
  async createUser(displayName: string): Promise<User> {
    const user = await this.signIn(`${displayName.toLowerCase().replace(/\W/g, '')}@example.com`);
    await user.patch('/me', { displayName });
    return user;
  }

  /** Restores the state that followed `start`. */
  async reset() {
    await this.stopExtraWorkers();
    await this.setTime(this.seedTime ?? new Date());
    await this.mainWorker.api.post('/control/reset');
    this.inbox.clear();
  }

  async stop() {
    await this.stopExtraWorkers();
    await this.mainWorker.stop();
    await this.inbox.stop();
  }

  private async stopExtraWorkers() {
    await Promise.all(this.extraWorkers.splice(0).map((worker) => worker.stop()));
  }
}
