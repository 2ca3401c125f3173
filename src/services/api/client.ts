import {
  isAxiosError,
  isCancel,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import { ApiError, ConnectionError, UNEXPECTED_RESPONSE_CODE } from './errors';
import type { Api, Method } from './types';

const UPLOAD_TIMEOUT_MS = 120_000;

type ApiClientOptions = {
  http: AxiosInstance;
  token: string | null;
  isOnline: () => boolean;
  onServerTime?: (serverTimeMs: number) => void;
  /** Called when the server answers 401 to a request that carried `token`. */
  onTokenRejected?: () => void;
  reportError: (error: Error) => void;
};

type CallOptions = {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
};

/** A client is bound to one token, so its ETag cache and late responses never cross sessions. */
export function createApiClient(options: ApiClientOptions): Api {
  const { http, token, isOnline, onServerTime, onTokenRejected, reportError } = options;
  const etagCache = new Map<string, { etag: string; data: unknown }>();

  async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse> {
    if (!isOnline()) throw new ConnectionError('offline');
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    try {
      return await http.request({ ...config, headers, validateStatus: null });
    } catch (error) {
      // An AxiosError holds the bearer token, so it is replaced rather than wrapped.
      if (isCancel(error)) throw new Error('The request was cancelled by its signal.');
      if (isAxiosError(error)) throw new ConnectionError(isOnline() ? 'unreachable' : 'offline');
      throw error;
    }
  }

  async function callRoute(route: string, config: AxiosRequestConfig): Promise<AxiosResponse> {
    const response = await sendRequest(config);
    const serverTimeMs = Date.parse(response.headers['x-server-time']);
    if (!Number.isNaN(serverTimeMs)) onServerTime?.(serverTimeMs);
    if (response.status < 400) return response;

    const error = new ApiError(response.status, response.data);
    if (error.status === 401 && token) onTokenRejected?.();
    if (error.status >= 500 || error.code === UNEXPECTED_RESPONSE_CODE) {
      reportError(new Error(`${config.method?.toUpperCase()} ${route} returned ${error.status}`));
    }
    throw error;
  }

  async function getWithEtag(route: string, callOptions?: CallOptions) {
    const config = buildConfig('get', route, callOptions);
    const uri = http.getUri(config);
    const cached = etagCache.get(uri);
    const headers = cached && { 'If-None-Match': cached.etag };
    const response = await callRoute(route, { ...config, headers });
    if (cached && response.status === 304) return cached.data;
    const { etag } = response.headers;
    if (etag) etagCache.set(uri, { etag, data: response.data });
    return response.data;
  }

  function createWriter(method: Method) {
    return async (route: string, callOptions?: CallOptions) => {
      const response = await callRoute(route, buildConfig(method, route, callOptions));
      return response.status === 204 ? undefined : response.data;
    };
  }

  async function upload(
    route: string,
    callOptions: CallOptions & { file: unknown; fields?: object },
  ) {
    const response = await callRoute(route, {
      ...buildConfig('post', route, callOptions),
      data: { ...callOptions.fields, file: callOptions.file },
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
    });
    return response.data;
  }

  async function downloadText(route: string, callOptions?: CallOptions) {
    const response = await callRoute(route, buildConfig('get', route, callOptions));
    return response.data;
  }

  // The generated types constrain callers; nothing checks a body against them at run time.
  return {
    get: getWithEtag,
    post: createWriter('post'),
    put: createWriter('put'),
    patch: createWriter('patch'),
    delete: createWriter('delete'),
    upload,
    downloadText,
  } as Api;
}

function buildConfig(method: Method, route: string, options: CallOptions = {}): AxiosRequestConfig {
  const { path = {}, query, body, signal } = options;
  const url = route.replace(/{(\w+)}/g, (_, name: string) => encodeURIComponent(`${path[name]}`));
  return { method, url, params: query, data: body, signal };
}
