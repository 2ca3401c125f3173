import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { NativeDateTimeInput } from '@/components/NativeDateTimeInput';
import { documentFilePicker } from '@/services/documentFilePicker';
import { ExpoPushGateway } from '@/services/ExpoPushGateway';
import { createNetworkServices } from '@/services/network';
import { secureTokenStorage } from '@/services/secureTokenStorage';
import { createSentryCrashReporter } from '@/services/sentryCrashReporter';
import type { Services } from '@/services/services';
import { systemSharing } from '@/services/systemSharing';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');

const services: Services = {
  ...createNetworkServices(apiUrl),
  tokenStorage: secureTokenStorage,
  pushGateway: new ExpoPushGateway(),
  crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  filePicker: documentFilePicker,
  sharing: systemSharing,
  DateTimeInput: NativeDateTimeInput,
};

registerRootComponent(() => <App services={services} />);
