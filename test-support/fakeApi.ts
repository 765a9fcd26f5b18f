import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '@/services/httpClient';

export type FakeRequest = {
  method: string;
  path: string;
  /** The values of the route's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, string>;
  /** The parsed JSON. */
  body: Record<string, unknown>;
};

/** A response body, a `FakeFailure`, or a function that returns either. */
type FakeHandler = ((request: FakeRequest) => unknown) | object | null;

/** Handlers by route, such as `'GET /circles/:circleId/people'`. */
export type FakeRoutes = Record<string, FakeHandler>;

export type FakeApi = {
  /** Adds or replaces handlers. */
  setRoutes: (routes: FakeRoutes) => void;
  /** Returns the requests that a route, written as its key, has received. */
  getRequests: (route: string) => FakeRequest[];
};

class FakeFailure {
  constructor(
    readonly axiosCode: string,
    readonly response?: { status: number; data: unknown },
  ) {}
}

export const offlineFailure = new FakeFailure(AxiosError.ERR_NETWORK);
export const timeoutFailure = new FakeFailure(AxiosError.ETIMEDOUT);

/** `fieldCodes` maps a request field to its error code. */
export function createApiFailure(
  status: number,
  code: string,
  fieldCodes: Record<string, string> = {},
): FakeFailure {
  const data = { code, message: code, field_errors: fieldCodes };
  return new FakeFailure(AxiosError.ERR_BAD_RESPONSE, { status, data });
}

function matchRoute(route: string, { method, path }: FakeRequest): Record<string, string> | null {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const url = new URL(httpClient.getUri(config));
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    params: {},
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** Replaces the HTTP client's adapter. A request without a handler gets status 501. */
export function installFakeApi(initialRoutes: FakeRoutes): FakeApi {
  const routes = { ...initialRoutes };
  const requests: FakeRequest[] = [];

  async function handleRequest(request: FakeRequest): Promise<unknown> {
    // The latest handler wins, so that a test can override a default.
    for (const [route, handler] of Object.entries(routes).reverse()) {
      const params = matchRoute(route, request);
      if (params) {
        return typeof handler === 'function' ? handler({ ...request, params }) : handler;
      }
    }
    return createApiFailure(501, 'no_fake_route');
  }

  httpClient.defaults.adapter = async (config): Promise<AxiosResponse> => {
    const request = parseRequest(config);
    requests.push(request);
    const result = await handleRequest(request);
    const response = { config, headers: {}, status: 200, statusText: '', data: result };
    if (result instanceof FakeFailure) {
      const errorResponse = result.response && { ...response, ...result.response };
      throw new AxiosError(result.axiosCode, result.axiosCode, config, null, errorResponse);
    }
    return response;
  };

  return {
    setRoutes: (newRoutes) => Object.assign(routes, newRoutes),
    getRequests: (route) => requests.filter((request) => matchRoute(route, request)),
  };
}
