import { create } from 'axios';

import type { Services } from './services';

const REQUEST_TIMEOUT_MS = 15_000;

export function createNetworkServices(apiUrl: string): Pick<Services, 'http' | 'openSocket'> {
  const baseURL = apiUrl.replace(/\/$/, '');
  return {
    // FastAPI reads a list parameter as repeated keys, without brackets.
    http: create({ baseURL, timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } }),
    openSocket: (path) => new WebSocket(baseURL.replace(/^http/, 'ws') + path),
  };
}
