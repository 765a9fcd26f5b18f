import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';

import { expect } from '@playwright/test';

import { createApiClient } from './apiClient';
import { PYTHON_BIN_DIRECTORY, REPOSITORY_ROOT } from './paths';

export const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 120_000;

export type ServerProcess = { url: string; stop: () => Promise<void> };

export async function findFreePorts(portCount: number): Promise<number[]> {
  const servers = Array.from({ length: portCount }, () => net.createServer().listen(0, HOST));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as net.AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Runs an executable of the server's virtual environment, and waits until `/health` answers. */
export async function startServerProcess(
  [executable, ...commandArguments]: string[],
  port: number,
  environment = process.env,
): Promise<ServerProcess> {
  const url = `http://${HOST}:${port}`;
  const child = spawn(
    path.join(PYTHON_BIN_DIRECTORY, executable),
    [...commandArguments, `--host=${HOST}`, `--port=${port}`],
    { cwd: REPOSITORY_ROOT, env: environment, stdio: ['ignore', 'pipe', 'pipe'] },
  );
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'exit');

  await expect(async () => {
    if (child.exitCode === null) {
      await createApiClient(url).get('/health');
    }
  }).toPass({ intervals: [200], timeout: START_TIMEOUT_MS });
  if (child.exitCode !== null) {
    throw new Error(`The server exited with code ${child.exitCode}:\n${output}`);
  }

  return {
    url,
    async stop() {
      child.kill();
      await exit;
      if (output.includes('Traceback')) {
        console.error(output);
      }
    },
  };
}
