import type { FakeServer } from '../fakeServer';
import { openPoolRoute } from '../support/openPoolRoute';

export function renderAdminRoute(route: string, arrange?: (server: FakeServer) => unknown) {
  return openPoolRoute(`admin/${route}`, { pool: { format: 'tdcalls' }, arrange });
}
