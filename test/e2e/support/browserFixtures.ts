import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import { ErrorMonitor } from './ErrorMonitor';
import { Network } from './Network';
import { Server } from './Server';
import type { User } from './User';
import { startWebServer } from './webServer';

const SERVER_START_TIMEOUT_MILLISECONDS = 300_000;

interface OpenOptions {
  /** Omit it to open the app signed out. */
  user?: User;
  route?: string;
  /** The address from `server.startWorker()`, instead of the first worker's. */
  apiUrl?: string;
  /** Runs before the app loads. */
  prepare?: (page: Page) => Promise<unknown>;
}

export type OpenApp = (options?: OpenOptions) => Promise<Page>;

interface TestFixtures {
  errors: ErrorMonitor;
  network: Network;
  /** Opens the app on a new device: each call has its own browser context and storage. */
  openApp: OpenApp;
}

interface WorkerFixtures {
  seedTime: string | undefined;
  server: Server;
  appUrl: string;
}

/** The fixtures that end-to-end tests and screenshots share. */
export const browserTest = base.extend<TestFixtures, WorkerFixtures>({
  seedTime: [undefined, { scope: 'worker', option: true }],

  server: [
    async ({ seedTime }, provide) => {
      const server = await Server.start(seedTime);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MILLISECONDS },
  ],

  appUrl: [
    async ({}, provide) => {
      const webServer = await startWebServer();
      await provide(webServer.url);
      webServer.stop();
    },
    { scope: 'worker' },
  ],

  errors: async ({}, provide) => {
    const errors = new ErrorMonitor();
    await provide(errors);
    expect(errors.listUnexpectedErrors(), 'Console errors and uncaught exceptions').toEqual([]);
  },

  network: ({ errors, appUrl }, provide) => provide(new Network(errors, appUrl)),

  openApp: async ({ browser, server, appUrl, errors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async ({ user, route = '/', apiUrl = server.url, prepare } = {}) => {
      const localStorage = [
        { name: 'hashmark.dev.apiUrl', value: apiUrl },
        ...(user?.token ? [{ name: 'hashmark.dev.token', value: user.token }] : []),
      ];
      const context = await browser.newContext({
        baseURL: appUrl,
        storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
      });
      contexts.push(context);
      errors.watchContext(context);
      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(route);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
