import type { BrowserContext } from '@playwright/test';

const OUTAGE_PATTERN = /^(Failed to load resource: net::ERR_|WebSocket connection to .* failed)/;

/** Collects console errors and uncaught exceptions, which fail the test. */
export class ErrorMonitor {
  private readonly messages: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  watchContext(context: BrowserContext) {
    context.on('weberror', (webError) => this.messages.push(`Uncaught ${webError.error().stack}`));
    context.on('console', (message) => {
      if (message.type() !== 'error') return;
      this.messages.push(`${message.text()} [${message.location().url}]`);
    });
  }

  /** Accepts the line that Chromium logs for each response with one of `statuses`. */
  allowStatus(...statuses: number[]) {
    const prefix = 'Failed to load resource: the server responded with a status of';
    this.allowedPatterns.push(...statuses.map((status) => new RegExp(`^${prefix} ${status} `)));
  }

  /** Accepts the lines that Chromium logs for requests and WebSockets that cannot connect. */
  allowOutage() {
    this.allowedPatterns.push(OUTAGE_PATTERN);
  }

  listUnexpectedErrors() {
    return this.messages.filter(
      (message) => !this.allowedPatterns.some((pattern) => pattern.test(message)),
    );
  }
}
