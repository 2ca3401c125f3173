import type { Page, Request, Route } from '@playwright/test';

import type { ErrorMonitor } from './ErrorMonitor';

/** An API path such as '/pools/:poolId/standings', optionally after a method: 'POST /pools'. */
export type RequestPattern = string;

const SERVER_ERROR = {
  code: 'internal_error',
  message: 'Something went wrong. Try again.',
  detail: 'The test replaced this response',
};

async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  // NetInfo listens for this event, which Chromium does not reliably send when emulating.
  await page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
}

/** Degrades a page's connection to the API, and declares the console errors that follow. */
export class Network {
  readonly heldRequests = new Set<Request>();

  constructor(
    private readonly errors: ErrorMonitor,
    private readonly appUrl: string,
  ) {}

  /** Leaves matching requests unanswered. Returns a function that releases them. */
  async holdRequests(page: Page, pattern: RequestPattern) {
    let releaseRequests = () => {};
    const released = new Promise<void>((resolve) => (releaseRequests = resolve));
    await this.interceptRequests(page, pattern, async (route) => {
      this.heldRequests.add(route.request());
      await released;
      this.heldRequests.delete(route.request());
      await route.fallback();
    });
    return releaseRequests;
  }

  /** Answers matching requests with an error. Returns a function that ends the failure. */
  async failRequests(page: Page, pattern: RequestPattern, status = 500, body = SERVER_ERROR) {
    this.errors.allowStatus(status);
    let isFailing = true;
    await this.interceptRequests(page, pattern, (route) =>
      isFailing ? route.fulfill({ status, json: body }) : route.fallback(),
    );
    return () => {
      isFailing = false;
    };
  }

  /** Disconnects the page from the API. The page can still be reloaded, as an installed app can be restarted. */
  async goOffline(page: Page) {
    this.errors.allowOutage();
    await page.route(`${this.appUrl}/**`, async (route) =>
      route.request().resourceType() === 'fetch'
        ? route.fallback()
        : route.fulfill({ response: await route.fetch() }),
    );
    await setOffline(page, true);
  }

  async goOnline(page: Page) {
    await setOffline(page, false);
    await page.unroute(`${this.appUrl}/**`);
  }

  /** Closes each WebSocket that the page opens after its next load. */
  async blockWebSockets(page: Page) {
    await page.routeWebSocket(/.*/, (socket) => socket.close());
  }

  private async interceptRequests(
    page: Page,
    pattern: RequestPattern,
    handleRoute: (route: Route) => unknown,
  ) {
    const [path = '', method] = pattern.split(' ').reverse();
    const pathPattern = new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`);
    await page.route(
      (url) => url.origin !== this.appUrl && pathPattern.test(url.pathname),
      (route) =>
        !method || route.request().method() === method ? handleRoute(route) : route.fallback(),
    );
  }
}
