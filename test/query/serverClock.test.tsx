import { screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { useServerNow } from '@/hooks/useServerNow';

import { createFakeServer } from '../fakeServer';
import { advanceTime, renderApp, setForeground } from '../support/renderApp';

const JUNE_2100 = Date.parse('2100-06-01T00:00:00Z');

function YearRoute() {
  return <Text>{new Date(useServerNow(60_000)).getFullYear()}</Text>;
}

async function renderYear(server = createFakeServer()) {
  await renderApp({ route: '/year', server, extraRoutes: { '(app)/year': YearRoute } });
  await advanceTime(100);
}

it('corrects a wrong phone clock', async () => {
  const server = createFakeServer();
  server.clockSkewMs = JUNE_2100 - Date.now();
  await renderYear(server);
  expect(screen.getByText('2100')).toBeOnTheScreen();
});

it('reads the clock on return to the foreground, before the next tick', async () => {
  await renderYear();
  await setForeground(false);
  jest.setSystemTime(JUNE_2100);
  await setForeground(true);
  expect(screen.getByText('2100')).toBeOnTheScreen();
});
