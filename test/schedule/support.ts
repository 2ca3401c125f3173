import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServer, type FakeServer } from '../fakeServer';
import { advanceTime, renderApp } from '../support/renderApp';

export async function renderAdminRoute(route: string, arrange?: (server: FakeServer) => unknown) {
  const server = createFakeServer();
  const pool = server.pools.addPool({ format: 'tdcalls', isCommissioner: true });
  arrange?.(server);
  const app = await renderApp({ route: `/pools/${pool.id}/admin/${route}`, server });
  await advanceTime(100);
  return { ...app, pool };
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(1000);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(100);
}
