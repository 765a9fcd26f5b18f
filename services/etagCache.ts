import type { AxiosInstance, InternalAxiosRequestConfig } from 'axios';

const NOT_MODIFIED = 304;

type CachedResponse = { etag: string; data: unknown };

// The platform's HTTP cache would keep private records on disk after sign-out.
const cachedResponses = new Map<string, CachedResponse>();

/** Revalidates repeated GET requests with `If-None-Match` and fills in the body of a 304. */
export function addEtagInterceptors(httpClient: AxiosInstance): void {
  const revalidatedResponses = new WeakMap<InternalAxiosRequestConfig, CachedResponse>();

  httpClient.interceptors.request.use((config) => {
    const cachedResponse = cachedResponses.get(httpClient.getUri(config));
    if (config.method === 'get' && cachedResponse) {
      revalidatedResponses.set(config, cachedResponse);
      config.headers.set('If-None-Match', cachedResponse.etag);
      config.validateStatus = (status) => status < 300 || status === NOT_MODIFIED;
    }
    return config;
  });

  httpClient.interceptors.response.use((response) => {
    const { config, data, headers, status } = response;
    if (status === NOT_MODIFIED) {
      return { ...response, data: revalidatedResponses.get(config)?.data };
    }
    if (config.method === 'get' && typeof headers.etag === 'string') {
      cachedResponses.set(httpClient.getUri(config), { etag: headers.etag, data });
    }
    return response;
  });
}

export function clearEtagCache(): void {
  cachedResponses.clear();
}
