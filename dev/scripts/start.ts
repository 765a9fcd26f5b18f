/** `npm run dev`: starts the API and Expo through their dev entry points. Ctrl-C stops both. */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const PYTHON_PATH = path.join(REPOSITORY_ROOT, 'server/.venv/bin/python');

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function requireServerPackages(): void {
  if (!existsSync(path.join(REPOSITORY_ROOT, 'server/.venv/bin/rowan'))) {
    exitWithError(
      "The server's packages are missing. Run `poetry -P server install`, then `npm run dev` again.",
    );
  }
}

async function requireFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    exitWithError(`${variableName} must be a port number, but is "${process.env[variableName]}".`);
  }
  // On macOS a listener on one of these addresses does not block the other.
  for (const host of ['0.0.0.0', '127.0.0.1']) {
    const server = net.createServer().listen(port, host);
    await once(server, 'listening').catch(() =>
      exitWithError(`Port ${port} is busy. Free it, or set ${variableName} to another port.`),
    );
    await once(server.close(), 'close');
  }
  return port;
}

/** Returns the address at which a phone on the same network reaches this computer. */
function getNetworkAddress(): string {
  const addresses = Object.values(os.networkInterfaces())
    .flatMap((interfaces) => interfaces ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Container bridges and VPNs rarely use the range of home routers.
  const homeAddress = addresses.find((address) => address.startsWith('192.168.'));
  return process.env.ROWAN_DEV_HOST ?? homeAddress ?? addresses[0] ?? '127.0.0.1';
}

function stopTogether(children: ChildProcess[]): void {
  const stopChildren = (): void => children.forEach((child) => child.kill());
  process.on('SIGINT', stopChildren);
  process.on('SIGTERM', stopChildren);
  for (const child of children) {
    child.on('exit', (exitCode) => {
      process.exitCode ||= exitCode ?? 0;
      stopChildren();
    });
  }
}

async function startDevelopment(): Promise<void> {
  const apiPort = await requireFreePort('ROWAN_DEV_API_PORT', 8000);
  const inboxPort = await requireFreePort('ROWAN_DEV_INBOX_PORT', 8025);
  const telegramPort = await requireFreePort('ROWAN_DEV_TELEGRAM_PORT', 8026);
  const expoPort = await requireFreePort('ROWAN_DEV_EXPO_PORT', 8081);
  requireServerPackages();
  const host = getNetworkAddress();
  const apiUrl = `http://${host}:${apiPort}`;

  const server = spawn(
    PYTHON_PATH,
    [
      '-m',
      'dev.server',
      '--host=0.0.0.0',
      `--port=${apiPort}`,
      `--inbox-port=${inboxPort}`,
      `--telegram-port=${telegramPort}`,
      `--public-url=${apiUrl}`,
    ],
    { cwd: REPOSITORY_ROOT, stdio: ['ignore', 'inherit', 'inherit'] },
  );

  console.log(`
Rowan
  Browser preview  http://localhost:${expoPort}
  Phone            scan the QR code with Expo Go (exp://${host}:${expoPort})
  API              ${apiUrl}
  Inbox            http://127.0.0.1:${inboxPort}
  Fake Telegram    http://127.0.0.1:${telegramPort}
  Demo logins      anna@example.com (English), olga@example.com (Russian)
Sign-in codes appear here and in the inbox. Ctrl-C stops everything.
`);

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--go', `--port=${expoPort}`],
    {
      cwd: path.join(REPOSITORY_ROOT, 'dev/app'),
      stdio: 'inherit',
      // Offline mode skips Expo's account and version checks, so no connection is needed.
      env: {
        EXPO_OFFLINE: '1',
        ...process.env,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        ROWAN_API_URL: apiUrl,
      },
    },
  );

  stopTogether([server, expo]);
}

void startDevelopment();
