import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { ApiClient } from './ApiClient';
import { PROJECT_DIRECTORY } from './paths';

export interface ServerProcess {
  api: ApiClient;
  feed: ApiClient;
  databaseUrl: string;
  stop: () => Promise<void>;
}

/** Starts server/tests/browser/serve.py with `options` as its command-line arguments. */
export async function startServerProcess(options: string[]): Promise<ServerProcess> {
  const child = spawn(
    path.join(PROJECT_DIRECTORY, 'scripts/run-python.sh'),
    ['-m', 'tests.browser.serve', ...options],
    { stdio: ['pipe', 'pipe', 'inherit'] },
  );
  const exit = once(child, 'exit');
  const firstLine = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).once('line', resolve);
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
  });
  const { url, databaseUrl, feedToken } = JSON.parse(firstLine);
  return {
    api: new ApiClient(url),
    feed: new ApiClient(url, feedToken),
    databaseUrl,
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}
