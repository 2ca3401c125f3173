import { expect, type Page, type ViewportSize } from '@playwright/test';
import path from 'node:path';

import { listAccessibilityViolations } from './accessibility';
import { RequestTracker } from './RequestTracker';
import { findPool, SEED_TIME, SeededServer } from './SeededServer';
import { browserTest } from '../../e2e/support/browserFixtures';
import type { ErrorMonitor } from '../../e2e/support/ErrorMonitor';
import type { Network, RequestPattern } from '../../e2e/support/Network';
import { PROJECT_DIRECTORY } from '../../e2e/support/paths';
import type { Server } from '../../e2e/support/Server';
import type { Pool, User } from '../../e2e/support/User';

/** The status bar and the home indicator of a 390×844 phone. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

interface Variant {
  suffix: string;
  colorScheme: 'light' | 'dark';
  viewport?: ViewportSize;
}

const VARIANTS: Variant[] = [
  { suffix: 'light', colorScheme: 'light' },
  { suffix: 'dark', colorScheme: 'dark' },
  // The same phone with Display Zoom on.
  { suffix: 'narrow', colorScheme: 'dark', viewport: { width: 320, height: 693 } },
];

interface CaptureContext {
  server: Server;
  network: Network;
  errors: ErrorMonitor;
  user?: User;
  pool?: Pool;
}

export interface Screen {
  /** The image is screenshots/<file>-<name>-<variant>.png. */
  name: string;
  /** A seeded login without "@example.com"; 'dana' by default, null for signed out. */
  user?: string | null;
  /** A pool of that user. It fills :poolId, :entryId and :inviteCode in `route`. */
  pool?: string;
  route: string;
  /** Requests that never answer, for a skeleton. */
  hold?: RequestPattern[];
  /** Requests that fail. The capture waits for "Try again" unless `waitFor` is given. */
  fail?: RequestPattern[];
  /** Loads the screen, then goes offline before `steps`. */
  isOffline?: boolean;
  /** Runs before the app loads. The seed is restored afterwards. */
  prepare?: (page: Page, context: CaptureContext) => Promise<unknown>;
  steps?: (page: Page, context: CaptureContext) => Promise<unknown>;
  /** Text that must be visible before the capture. */
  waitFor?: string | RegExp;
}

const test = browserTest.extend<{ requests: RequestTracker }, { seededServer: SeededServer }>({
  seedTime: [SEED_TIME, { scope: 'worker' }],
  seededServer: [({ server }, provide) => provide(new SeededServer(server)), { scope: 'worker' }],
  requests: [
    async ({ server, seededServer, network }, provide) => {
      const requests = new RequestTracker(network);
      await server.setTime(SEED_TIME);
      await provide(requests);
      if (requests.hasWritten) await seededServer.restoreSeed();
    },
    { auto: true },
  ],
});

async function emulateSafeArea(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

function fillRoute(route: string, pool?: Pool) {
  if (!pool) return route;
  return route
    .replace(':poolId', pool.id)
    .replace(':entryId', pool.myEntries[0]?.id ?? '')
    .replace(':inviteCode', pool.inviteCode);
}

/** Chromium scrolls a sheet's clipped frame to reach a control that is still sliding in. */
function resetSheetFrames(page: Page) {
  return page.getByRole('dialog').evaluateAll((dialogs) => {
    for (const dialog of dialogs) {
      for (let frame = dialog.parentElement; frame; frame = frame.parentElement) {
        if (getComputedStyle(frame).overflowY === 'hidden') frame.scrollTop = 0;
      }
    }
  });
}

/** Saves one image per variant, and returns the accessibility violations. */
async function saveImages(page: Page, requests: RequestTracker, name: string) {
  const violations: string[] = [];
  for (const { suffix, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    if (viewport) await page.setViewportSize(viewport);
    await requests.waitUntilIdle(page);
    await resetSheetFrames(page);
    await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, 'screenshots', `${name}-${suffix}.png`),
    });
    const lines = await listAccessibilityViolations(page);
    violations.push(...lines.map((line) => `${name}-${suffix}: ${line}`));
  }
  return violations;
}

function declareCapture(screen: Screen, violations: string[]) {
  test(screen.name, async ({ server, seededServer, network, errors, requests, openApp }, info) => {
    const user =
      screen.user === null ? undefined : await seededServer.signIn(screen.user ?? 'dana');
    const pool = user && screen.pool ? await findPool(user, screen.pool) : undefined;
    const context = { server, network, errors, user, pool };
    requests.hasWritten = Boolean(screen.prepare);

    async function preparePage(page: Page) {
      requests.watchPage(page);
      await emulateSafeArea(page);
      await page.clock.setSystemTime(server.getTime());
      for (const pattern of screen.hold ?? []) await network.holdRequests(page, pattern);
      for (const pattern of screen.fail ?? []) await network.failRequests(page, pattern);
      await screen.prepare?.(page, context);
    }
    const page = await openApp({
      user,
      route: fillRoute(screen.route, pool),
      prepare: preparePage,
    });

    if (screen.isOffline) {
      await requests.waitUntilIdle(page);
      await network.goOffline(page);
    }
    await screen.steps?.(page, context);
    const expectedText = screen.waitFor ?? (screen.fail ? 'Try again' : undefined);
    if (expectedText)
      await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
    const imageName = `${path.parse(info.titlePath[0] ?? '').name}-${screen.name}`;
    violations.push(...(await saveImages(page, requests, imageName)));
  });
}

/** Declares one test per screen, which saves each variant and checks it with axe-core. */
export function captureScreens(screens: Screen[]) {
  const violations: string[] = [];
  screens.forEach((screen) => declareCapture(screen, violations));
  // Checked once per file, because each failed test restarts the worker and seeds again.
  test.afterAll(() => expect(violations, 'axe-core violations').toEqual([]));
}
