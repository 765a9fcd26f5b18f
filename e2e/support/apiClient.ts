/** Each method returns the parsed response body, and throws on an error status. */
export type ApiClient = {
  get: <Body = { id: string }>(path: string) => Promise<Body>;
  post: <Body = { id: string }>(path: string, body?: unknown) => Promise<Body>;
  put: <Body = { id: string }>(path: string, body: unknown) => Promise<Body>;
  patch: <Body = { id: string }>(path: string, body: unknown) => Promise<Body>;
  delete: (path: string) => Promise<void>;
};

export function createApiClient(baseUrl: string, token?: string): ApiClient {
  async function sendRequest<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const headers = new Headers({ 'Content-Type': 'application/json', Connection: 'close' });
    if (token) {
      headers.set('Authorization', `Bearer ${token}`);
    }
    const response = await fetch(baseUrl + path, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}
