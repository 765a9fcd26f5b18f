import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { createApiClient } from './apiClient';
import { PYTHON_BIN_DIRECTORY } from './paths';
import { findFreePorts, HOST, startServerProcess } from './serverProcess';

export type ServerOptions = {
  hasDemoData: boolean;
  /** `production` serves the API with `rowan serve`, and keeps the dev server for its SMTP sink. */
  serverEntry: 'dev' | 'production';
};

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

function createProductionEnvironment(dataDirectory: string, smtpPort: number): NodeJS.ProcessEnv {
  return {
    NODE_ENV: process.env.NODE_ENV,
    ROWAN_DATA_DIRECTORY: dataDirectory,
    ROWAN_SECRET_KEY: 'a-secret-key-for-browser-tests-only',
    ROWAN_PUBLIC_URL: 'https://rowan.example.com',
    ROWAN_EMAIL_FROM: 'rowan@example.com',
    ROWAN_SMTP_HOST: HOST,
    ROWAN_SMTP_PORT: String(smtpPort),
    ROWAN_SMTP_SECURITY: 'none',
  };
}

/** Starts the real server, its SMTP sink and its fake Bot API on a temporary data directory. */
export async function startApiServer({
  hasDemoData,
  serverEntry,
}: ServerOptions): Promise<ApiServer> {
  const [devPort, productionPort, inboxPort, smtpPort, telegramPort] = await findFreePorts(5);
  const temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'rowan-e2e-'));
  const environment = createProductionEnvironment(
    path.join(temporaryDirectory, serverEntry),
    smtpPort,
  );

  const devServer = await startServerProcess(
    [
      'python',
      '-m',
      'dev.server',
      `--inbox-port=${inboxPort}`,
      `--smtp-port=${smtpPort}`,
      `--telegram-port=${telegramPort}`,
      `--data-directory=${path.join(temporaryDirectory, 'dev')}`,
      hasDemoData ? '--demo' : '--no-demo',
    ],
    devPort,
  );
  const productionServer =
    serverEntry === 'production'
      ? await startServerProcess(['rowan', 'serve'], productionPort, environment)
      : undefined;
  const devApi = createApiClient(devServer.url);
  const inbox = createApiClient(`http://${HOST}:${inboxPort}`);

  return {
    url: (productionServer ?? devServer).url,
    telegramUrl: `http://${HOST}:${telegramPort}`,
    readInbox: (address) => inbox.get(`/messages?to=${encodeURIComponent(address)}`),
    setClock: (now) => devApi.post('/dev/clock', { now }),
    runJob: (name) => devApi.post(`/dev/jobs/${name}`),
    async runCommand(...commandArguments) {
      const executable = path.join(PYTHON_BIN_DIRECTORY, 'rowan');
      await promisify(execFile)(executable, commandArguments, { env: environment });
    },
    async stop() {
      await productionServer?.stop();
      await devServer.stop();
      await rm(temporaryDirectory, { recursive: true });
    },
  };
}
