import type { PushGateway, PushMessage, PushPermission, Unsubscribe } from '@/services/services';

const FAKE_PUSH_TOKEN = 'fake-push-token';

type Handler<Value> = (value: Value) => void;

/** Returns a fixed token, and delivers the notifications that a developer or a test fires. */
export class FakePushGateway implements PushGateway {
  permission: PushPermission = 'undetermined';
  /** What the user chooses when `register` prompts. */
  promptResult: PushPermission = 'granted';
  openSettingsCount = 0;

  private token = FAKE_PUSH_TOKEN;
  private launchMessage: PushMessage | null = null;
  private readonly receiveHandlers = new Set<Handler<PushMessage>>();
  private readonly openHandlers = new Set<Handler<PushMessage>>();
  private readonly tokenHandlers = new Set<Handler<string>>();

  async register(): Promise<string | null> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission === 'granted' ? this.token : null;
  }

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  onReceive(handler: Handler<PushMessage>): Unsubscribe {
    return addHandler(this.receiveHandlers, handler);
  }

  onOpen(handler: Handler<PushMessage>): Unsubscribe {
    if (this.launchMessage) handler(this.launchMessage);
    this.launchMessage = null;
    return addHandler(this.openHandlers, handler);
  }

  onTokenChange(handler: Handler<string>): Unsubscribe {
    return addHandler(this.tokenHandlers, handler);
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  emitReceive(message: PushMessage): void {
    this.receiveHandlers.forEach((handler) => handler(message));
  }

  /** Simulates a tap. Before anything subscribes, it counts as the tap that launched the app. */
  emitOpen(message: PushMessage): void {
    if (this.openHandlers.size === 0) this.launchMessage = message;
    this.openHandlers.forEach((handler) => handler(message));
  }

  emitTokenChange(token: string): void {
    this.token = token;
    this.tokenHandlers.forEach((handler) => handler(token));
  }
}

function addHandler<Value>(handlers: Set<Handler<Value>>, handler: Handler<Value>): Unsubscribe {
  handlers.add(handler);
  return () => {
    handlers.delete(handler);
  };
}
