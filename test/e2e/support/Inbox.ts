import { expect } from '@playwright/test';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A local SMTP server that keeps the mail it receives. */
export class Inbox {
  private readonly messagesByRecipient = new Map<string, string>();

  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, session, acceptMessage) => {
      const message = await text(stream);
      for (const { address } of session.envelope.rcptTo) {
        this.messagesByRecipient.set(address, message);
      }
      acceptMessage();
    },
  });

  get port(): number {
    return (this.smtpServer.server.address() as AddressInfo).port;
  }

  async start() {
    await new Promise<void>((resolve) =>
      this.smtpServer.listen({ port: 0, host: '127.0.0.1' }, resolve),
    );
  }

  async stop() {
    await new Promise<void>((resolve) => this.smtpServer.close(resolve));
  }

  clear() {
    this.messagesByRecipient.clear();
  }

  /** Waits for an unread message to `email` and returns the sign-in code in its body. */
  async readCode(email: string): Promise<string> {
    await expect
      .poll(() => this.messagesByRecipient.has(email), {
        message: `No message received for email=${email}`,
      })
      .toBe(true);
    const message = this.messagesByRecipient.get(email) ?? '';
    this.messagesByRecipient.delete(email);
    const [code] = message.slice(message.indexOf('\r\n\r\n')).match(/\b\d{6}\b/) ?? [];
    if (!code) throw new Error(`The message for email=${email} has no six-digit code:\n${message}`);
    return code;
  }
}
