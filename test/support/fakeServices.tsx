import { TextInput } from 'react-native';

import { createNetworkServices } from '@/services/network';
import type { DateTimeInputProps, PickedFile, Services, Socket } from '@/services/services';

import { FakePushGateway } from '../../dev/standIns/FakePushGateway';
import { RecordingSharing } from '../../dev/standIns/RecordingSharing';
import type { FakeServerCore } from '../fakeServer/core';

class FakeSocket implements Socket {
  onopen: ((event) => void) | null = null;
  onmessage: ((event) => void) | null = null;
  onclose: ((event) => void) | null = null;
  isClosed = false;
  readonly sentMessages: unknown[] = [];

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
    this.onclose?.({});
  }

  emitOpen() {
    this.onopen?.({});
  }

  emitMessage(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

/** Change it with `fireEvent.changeText(input, isoString)`. */
function FakeDateTimeInput({ accessibilityLabel, value, onChange }: DateTimeInputProps) {
  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}

export function createFakeServices(server: FakeServerCore) {
  const { http } = createNetworkServices('http://localhost');
  http.defaults.adapter = server.adapter;
  const sockets: FakeSocket[] = [];
  let storedToken: string | null = null;
  let signedOutTokens: string[] = [];

  return {
    http,
    sockets,
    openSocket: () => {
      const socket = new FakeSocket();
      sockets.push(socket);
      return socket;
    },
    tokenStorage: {
      getToken: async () => storedToken,
      setToken: async (token: string) => {
        storedToken = token;
      },
      deleteToken: async () => {
        storedToken = null;
      },
      getSignedOutTokens: async () => signedOutTokens,
      setSignedOutTokens: async (tokens: string[]) => {
        signedOutTokens = tokens;
      },
    },
    pushGateway: new FakePushGateway(),
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    filePicker: { pickFile: jest.fn(async (): Promise<PickedFile | null> => null) },
    sharing: new RecordingSharing(),
    DateTimeInput: FakeDateTimeInput,
  } satisfies Services & { sockets: FakeSocket[] };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
