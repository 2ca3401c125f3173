import { expect, type Page, type Request } from '@playwright/test';

import type { Network } from '../../e2e/support/Network';

/** Longer than the app's transitions, and than the gap between dependent requests. */
const IDLE_MILLISECONDS = 500;

/** Follows a page's requests, to tell when it has loaded and whether it changed any data. */
export class RequestTracker {
  hasWritten = false;
  private readonly pendingRequests = new Set<Request>();
  private lastActivityTime = 0;

  constructor(private readonly network: Network) {}

  watchPage(page: Page) {
    page.on('request', (request) => {
      // Every launch registers the device, which changes no screen.
      this.hasWritten ||= request.method() !== 'GET' && !request.url().endsWith('/me/devices');
      this.pendingRequests.add(request);
    });
    page.on('requestfinished', (request) => this.finishRequest(request));
    page.on('requestfailed', (request) => this.finishRequest(request));
  }

  async waitUntilIdle(page: Page) {
    await page.locator('#root, main').getByText(/\S/).first().waitFor({ state: 'attached' });
    this.lastActivityTime = Date.now();
    const isIdle = async () => {
      // A render in progress can start more requests.
      await page.evaluate(() => document.fonts.ready.then(() => undefined));
      return (
        [...this.pendingRequests].every((request) => this.network.heldRequests.has(request)) &&
        Date.now() - this.lastActivityTime >= IDLE_MILLISECONDS
      );
    };
    await expect.poll(isIdle, { message: 'Requests are pending', intervals: [100] }).toBe(true);
  }

  private finishRequest(request: Request) {
    this.pendingRequests.delete(request);
    this.lastActivityTime = Date.now();
  }
}
