import { createApiClient } from '@/services/api/client';
import { ApiError, getErrorMessage } from '@/services/api/errors';

import { createFakeServer } from '../fakeServer';
import { createErrorResponse, FakeResponse } from '../fakeServer/core';
import { createFakeServices } from '../support/fakeServices';

const STANDINGS = '/pools/{poolId}/standings';
const path = { poolId: 'pool-1' };

function createClient(overrides = {}) {
  const server = createFakeServer();
  const callbacks = { onServerTime: jest.fn(), onTokenRejected: jest.fn(), reportError: jest.fn() };
  const api = createApiClient({
    http: createFakeServices(server).http,
    token: server.auth.createToken(server.auth.addUser()),
    isOnline: () => true,
    ...callbacks,
    ...overrides,
  });
  return { api, server, ...callbacks };
}

describe('requests', () => {
  it('carry the bearer token', async () => {
    const { api, server } = createClient();
    await api.get('/me');
    expect(server.requests[0]?.headers.Authorization).toBe('Bearer token-1');
  });

  it('escape path parameters', async () => {
    const { api, server } = createClient();
    server.on('get', STANDINGS, () => ({}));
    await api.get(STANDINGS, { path: { poolId: '../me?x' } });
    expect(server.requests[0]?.url).toBe('/pools/..%2Fme%3Fx/standings');
  });

  it('upload a file and its fields as multipart', async () => {
    const { api, server } = createClient();
    const route = '/pools/{poolId}/games/import';
    server.on('post', route, ({ body }) => [body.get('file').name, body.get('timezone')]);
    const file = new File(['week'], 'games.csv');
    const received = await api.upload(route, { path, file, fields: { timezone: 'UTC' } });
    expect(received).toEqual(['games.csv', 'UTC']);
  });

  it('download text unchanged', async () => {
    const { api, server } = createClient();
    server.on('get', STANDINGS, () => 'rank,name\r\n1,Dana\r\n');
    expect(await api.downloadText(STANDINGS, { path })).toBe('rank,name\r\n1,Dana\r\n');
  });
});

describe('ETags', () => {
  function createStandingsClient() {
    const client = createClient();
    client.server.on('get', STANDINGS, ({ headers }) =>
      headers.get('If-None-Match') === '"7"'
        ? new FakeResponse(304)
        : new FakeResponse(200, { totalCount: 3 }, { etag: '"7"' }),
    );
    return client;
  }

  it('turn a 304 into the earlier body', async () => {
    const { api } = createStandingsClient();
    const firstBody = await api.get(STANDINGS, { path });
    expect(await api.get(STANDINGS, { path })).toBe(firstBody);
  });

  it('are kept per query string', async () => {
    const { api, server } = createStandingsClient();
    await api.get(STANDINGS, { path, query: { week: 1 } });
    await api.get(STANDINGS, { path, query: { week: 2 } });
    expect(server.requests[1]?.headers.has('If-None-Match')).toBe(false);
  });
});

describe('failures', () => {
  it('become an ApiError with the extra fields', async () => {
    const { api, server } = createClient();
    const extra = { gameIds: ['game-1'] };
    server.on('get', '/me', () =>
      createErrorResponse(409, 'picks_locked', 'Picks are locked', extra),
    );
    const error = await api.get('/me').catch((reason) => reason);
    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({
      status: 409,
      code: 'picks_locked',
      message: 'Picks are locked',
      extra,
    });
  });

  it('never show a proxy’s error page to the user', async () => {
    const { api, server } = createClient();
    server.on('get', '/me', () => new FakeResponse(502, '<h1>Bad Gateway</h1>'));
    expect(await api.get('/me').catch(getErrorMessage)).toBe(
      'Something went wrong. Try again in a moment.',
    );
  });

  it.each([
    [true, 'unreachable'],
    [false, 'offline'],
  ])('with isOnline %s have the reason %s, and are not reported', async (isOnline, reason) => {
    const { api, server, reportError } = createClient({ isOnline: () => isOnline });
    server.isReachable = false;
    await expect(api.get('/me')).rejects.toMatchObject({ name: 'ConnectionError', reason });
    expect(reportError).not.toHaveBeenCalled();
  });

  it('with status 500 are reported by route template', async () => {
    const { api, server, reportError } = createClient();
    server.on('get', STANDINGS, () => new FakeResponse(500));
    await expect(api.get(STANDINGS, { path })).rejects.toThrow();
    expect(reportError).toHaveBeenCalledWith(
      new Error('GET /pools/{poolId}/standings returned 500'),
    );
  });

  it('with an expected 4xx are not reported', async () => {
    const { api, server, reportError } = createClient();
    server.on('get', '/me', () => createErrorResponse(403, 'forbidden', 'Not allowed'));
    await expect(api.get('/me')).rejects.toThrow();
    expect(reportError).not.toHaveBeenCalled();
  });

  it.each([
    ['revoked', 1],
    [null, 0],
  ])('with status 401 and token %s call onTokenRejected %i times', async (token, expectedCount) => {
    const { api, onTokenRejected } = createClient({ token });
    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
    expect(onTokenRejected).toHaveBeenCalledTimes(expectedCount);
  });
});
