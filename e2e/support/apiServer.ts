import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { createApiClient } from './apiClient';
import { PYTHON_BIN_DIRECTORY, REPOSITORY_ROOT } from './paths';

const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 120_000;

export type Email = { subject: string; text: string; html: string };

export type ApiServer = {
  url: string;
  telegramUrl: string;
  /** Returns the newest message first. */
  readInbox: (address: string) => Promise<Email[]>;
  /** Takes an ISO 8601 instant, or null for the real time. */
  setClock: (now: string | null) => Promise<void>;
  /** Runs a job inside the server, at the time of `setClock`. */
  runJob: (name: 'send-reminders' | 'send-newsletters') => Promise<void>;
  /** Runs the production `rowan` command on the server's data, at the real time. */
  runCommand: (...commandArguments: string[]) => Promise<void>;
  stop: () => Promise<void>;
};

async function findFreePorts(portCount: number): Promise<number[]> {
  const servers = Array.from({ length: portCount }, () => net.createServer().listen(0, HOST));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as net.AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Starts the real server, its SMTP sink and its fake Bot API on a temporary data directory. */
export async function startApiServer(hasDemoData: boolean): Promise<ApiServer> {
  const [port, inboxPort, smtpPort, telegramPort] = await findFreePorts(4);
  const dataDirectory = await mkdtemp(path.join(os.tmpdir(), 'rowan-e2e-'));
  const url = `http://${HOST}:${port}`;
  const api = createApiClient(url);
  const inbox = createApiClient(`http://${HOST}:${inboxPort}`);

  const serverProcess = spawn(
    path.join(PYTHON_BIN_DIRECTORY, 'python'),
    [
      ...['-m', 'dev.server'],
      `--host=${HOST}`,
      `--port=${port}`,
      `--inbox-port=${inboxPort}`,
      `--smtp-port=${smtpPort}`,
      `--telegram-port=${telegramPort}`,
      `--data-directory=${dataDirectory}`,
      ...(hasDemoData ? [] : ['--no-demo']),
    ],
    { cwd: REPOSITORY_ROOT, stdio: ['ignore', 'pipe', 'pipe'] },
  );
  let output = '';
  serverProcess.stdout.on('data', (chunk) => (output += chunk));
  serverProcess.stderr.on('data', (chunk) => (output += chunk));
  const exit = once(serverProcess, 'exit');

  await Promise.race([
    expect(() => api.get('/health')).toPass({ intervals: [200], timeout: START_TIMEOUT_MS }),
    exit,
  ]);
  if (serverProcess.exitCode !== null) {
    throw new Error(`The server exited with code ${serverProcess.exitCode}:\n${output}`);
  }

  const commandEnvironment = {
    ...process.env,
    ROWAN_DATA_DIRECTORY: dataDirectory,
    ROWAN_SECRET_KEY: 'a-secret-key-for-browser-tests-only',
    ROWAN_PUBLIC_URL: url,
    ROWAN_EMAIL_FROM: 'rowan@example.com',
    ROWAN_SMTP_HOST: HOST,
    ROWAN_SMTP_PORT: String(smtpPort),
    ROWAN_SMTP_SECURITY: 'none',
  };

  return {
    url,
    telegramUrl: `http://${HOST}:${telegramPort}`,
    readInbox: (address) => inbox.get(`/messages?to=${encodeURIComponent(address)}`),
    setClock: (now) => api.post('/dev/clock', { now }),
    runJob: (name) => api.post(`/dev/jobs/${name}`),
    async runCommand(...commandArguments) {
      const executable = path.join(PYTHON_BIN_DIRECTORY, 'rowan');
      await promisify(execFile)(executable, commandArguments, { env: commandEnvironment });
    },
    async stop() {
      serverProcess.kill();
      await exit;
      await rm(dataDirectory, { recursive: true });
      if (output.includes('Traceback')) {
        console.error(output);
      }
    },
  };
}
