import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

/** Everything that reaches outside the JavaScript runtime. An entry point builds one for `App`. */
export type Services = {
  http: AxiosInstance;
  openSocket: (path: string) => Socket;
  tokenStorage: TokenStorage;
  pushGateway: PushGateway;
  crashReporter: CrashReporter;
  filePicker: FilePicker;
  sharing: Sharing;
  DateTimeInput: ComponentType<DateTimeInputProps>;
};

export type Socket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

export type TokenStorage = {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** The tokens of sessions that ended on this phone and that the server has yet to revoke. */
  getSignedOutTokens(): Promise<string[]>;
  setSignedOutTokens(tokens: string[]): Promise<void>;
};

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export type PushMessage = {
  title: string | null;
  body: string | null;
  data: Record<string, unknown>;
};

export type Unsubscribe = () => void;

export interface PushGateway {
  /** Prompts if the user has not decided yet. Resolves to the device token, or null if denied. */
  register(): Promise<string | null>;
  /** Reads the permission without prompting. */
  getPermission(): Promise<PushPermission>;
  /** Calls `handler` for each message that arrives while the app is in the foreground. */
  onReceive(handler: (message: PushMessage) => void): Unsubscribe;
  /** Calls `handler` for each tapped message, starting with the one that launched the app. */
  onOpen(handler: (message: PushMessage) => void): Unsubscribe;
  onTokenChange(handler: (token: string) => void): Unsubscribe;
  openSettings(): Promise<void>;
}

export type CrashReporter = {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
};

/** A file in a form that `FormData` uploads: React Native's file reference, or a standard File. */
export type PickedFile = { uri: string; name: string; type: string } | File;

export type FilePicker = {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
};

export type SharedFile = { name: string; contents: string; mimeType: string };

export type Sharing = {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
};

export type DateTimeInputProps = {
  accessibilityLabel: string;
  value: Date;
  onChange: (value: Date) => void;
};
