import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { PREVIEW_DIRECTORY } from './paths';

/** The preview calls the API through this path, so one export serves any API port. */
export const API_PATH = '/api';

export type PreviewServer = { url: string; stop: () => void };

function forwardRequest(
  url: string,
  request: http.IncomingMessage,
  response: http.ServerResponse,
): void {
  const options = { method: request.method, headers: request.headers, agent: false };
  const apiRequest = http.request(url, options, (apiResponse) => {
    response.writeHead(apiResponse.statusCode ?? 502, apiResponse.headers);
    apiResponse.pipe(response);
  });
  apiRequest.on('error', () => response.destroy());
  request.pipe(apiRequest);
}

export async function startPreviewServer(apiUrl: string): Promise<PreviewServer> {
  const serveFile = sirv(PREVIEW_DIRECTORY, { single: true, dotfiles: true });
  const server = http.createServer((request, response) => {
    if (request.url?.startsWith(`${API_PATH}/`)) {
      forwardRequest(apiUrl + request.url.slice(API_PATH.length), request, response);
    } else {
      serveFile(request, response);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
