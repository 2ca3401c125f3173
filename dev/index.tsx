import { App } from '@/App';
import { NativeDateTimeInput } from '@/components/NativeDateTimeInput';
import { documentFilePicker } from '@/services/documentFilePicker';
import { createNetworkServices } from '@/services/network';
import { secureTokenStorage } from '@/services/secureTokenStorage';
import { createSentryCrashReporter } from '@/services/sentryCrashReporter';
import type { Services } from '@/services/services';
import { systemSharing } from '@/services/systemSharing';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { BrowserDateTimeInput } from './standIns/BrowserDateTimeInput';
import { browserFilePicker } from './standIns/browserFilePicker';
import { browserTokenStorage } from './standIns/browserTokenStorage';
import { FakePushGateway } from './standIns/FakePushGateway';
import { RecordingSharing } from './standIns/RecordingSharing';

const API_URL_KEY = 'hashmark.dev.apiUrl';
const API_PORT = 8000;

const pushGateway = new FakePushGateway();
const crashReporter = createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);

/** The server runs beside Metro, so a phone reaches it at the host that served the bundle. */
function getApiUrl(bundleHostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL || `http://${bundleHostname}:${API_PORT}`;
}

function createPhoneServices(): Services {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return {
    ...createNetworkServices(getApiUrl(hostname)),
    tokenStorage: secureTokenStorage,
    pushGateway,
    crashReporter,
    filePicker: documentFilePicker,
    sharing: systemSharing,
    DateTimeInput: NativeDateTimeInput,
  };
}

function createBrowserServices(): Services {
  const sharing = new RecordingSharing();
  // Chromium tests fire pushes and read what was shared through this object.
  Object.assign(window, { hashmark: { pushGateway, sharing } });
  return {
    ...createNetworkServices(localStorage.getItem(API_URL_KEY) ?? getApiUrl(location.hostname)),
    tokenStorage: browserTokenStorage,
    pushGateway,
    crashReporter,
    filePicker: browserFilePicker,
    sharing,
    DateTimeInput: BrowserDateTimeInput,
  };
}

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

registerRootComponent(() => <App services={services} />);
