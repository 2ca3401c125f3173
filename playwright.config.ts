import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';

import { CHROMIUM_FLAGS, findChromium } from './test/e2e/support/chromium';

if (existsSync('.env')) process.loadEnvFile('.env');

export default defineConfig({
  globalSetup: './test/e2e/support/buildApp.ts',
  tsconfig: './test/tsconfig.json',
  // Each worker runs a browser, a server and a database of its own.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: /screenshots\/[^/]+\.ts$/,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
