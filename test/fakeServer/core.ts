import { AxiosError, AxiosHeaders, type InternalAxiosRequestConfig } from 'axios';

import type { Method, Route, Schema } from '@/services/api/types';

export type FakeUser = Schema<'UserPublic'>;

type FakeRequest = {
  method: string;
  url: string;
  query: Record<string, unknown>;
  /** Parsed JSON, or the FormData of an upload. */
  body: ReturnType<typeof JSON.parse>;
  headers: AxiosHeaders;
  token: string | undefined;
};

type RouteContext = FakeRequest & { path: Record<string, string>; user: FakeUser };

/** Returns a JSON body, nothing for a 204, or a FakeResponse. It may also throw a FakeResponse. */
type Handler = (context: RouteContext) => unknown;

export class FakeResponse {
  constructor(
    readonly status: number,
    readonly data?: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

export function createErrorResponse(status: number, code: string, message: string, extra = {}) {
  return new FakeResponse(status, { code, message, detail: code, ...extra });
}

/** Routing, authentication and the clock. Features add their routes and state in routes/. */
export class FakeServerCore {
  /** When false, requests fail as they do when the server is down. */
  isReachable = true;
  /** How far the server's clock is ahead of the phone's. */
  clockSkewMs = 0;
  readonly requests: FakeRequest[] = [];
  readonly usersByToken = new Map<string, FakeUser>();

  private readonly routes: {
    method: string;
    pattern: RegExp;
    handler: Handler;
    isPublic: boolean;
  }[] = [];

  getNow(): Date {
    return new Date(Date.now() + this.clockSkewMs);
  }

  /** The latest handler for a route wins, so a test can replace one. */
  on<M extends Method>(method: M, route: Route<M>, handler: Handler, { isPublic = false } = {}) {
    const pattern = new RegExp(`^${route.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, pattern, handler, isPublic });
  }

  getRequests(method: Method, url: string): FakeRequest[] {
    return this.requests.filter((request) => request.method === method && request.url === url);
  }

  readonly adapter = async (config: InternalAxiosRequestConfig) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const request: FakeRequest = {
      method: config.method!,
      url: config.url!,
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers,
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    };
    this.requests.push(request);
    const { status, data, headers } = await this.handleRequest(request);
    // Serialized, so that the app never holds a reference to the server's state.
    const body = typeof data === 'string' ? data : (JSON.stringify(data) ?? '');
    const allHeaders = new AxiosHeaders({
      ...headers,
      'x-server-time': this.getNow().toISOString(),
    });
    const response = { status, statusText: '', data: body, headers: allHeaders, config };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  private async handleRequest(request: FakeRequest): Promise<FakeResponse> {
    const route = this.routes.find(
      ({ method, pattern }) => method === request.method && pattern.test(request.url),
    );
    if (!route) {
      return createErrorResponse(
        404,
        'not_found',
        `No fake route: ${request.method} ${request.url}`,
      );
    }
    const user = this.usersByToken.get(request.token ?? '');
    if (!user && !route.isPublic) return createErrorResponse(401, 'unauthorized', 'Sign in again');

    try {
      const path = route.pattern.exec(request.url)?.groups ?? {};
      const result = await route.handler({ ...request, path, user: user! });
      if (result instanceof FakeResponse) return result;
      return new FakeResponse(result === undefined ? 204 : 200, result);
    } catch (error) {
      if (error instanceof FakeResponse) return error;
      throw error;
    }
  }
}
