import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';
import QRCode from 'qrcode';

import { createDatabaseIfMissing, getDatabaseUrl } from './database/database-server';
import { exitWithMessage } from './exit-with-message';
import { FIXED_SIGN_IN_CODE } from './fakes/server/fixed-code-generator';
import { DEMO_ACCOUNTS } from './seed/demo-accounts';

const POLL_INTERVAL_MS = 500;

// Without these, Expo's command line contacts its servers, and fails on a machine with no network.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return (
    process.env.LAN_ADDRESS ??
    lanInterface?.address ??
    exitWithMessage(new Error('Cannot find an IPv4 address on a local network: set LAN_ADDRESS'))
  );
}

async function waitUntilReady(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))?.ok) await setTimeout(POLL_INTERVAL_MS);
}

async function printSummary(): Promise<void> {
  const emailWidth = Math.max(...DEMO_ACCOUNTS.map(({ email }) => email.length));
  const phoneLink = `exp+fleetbook://expo-development-client/?url=${encodeURIComponent(metroUrl)}`;
  const phoneHelp = isLan
    ? `Scan this with a phone that has the development build:\n${await QRCode.toString(phoneLink, { type: 'terminal', small: true })}`
    : 'To open it on a phone, run "npm run dev:lan".';

  console.log(`
Fleetbook is running. Ctrl-C stops it.

  Browser preview  ${previewUrl}
  Phone app        ${metroUrl}
  API              ${serverUrl}

Sign in with the code ${FIXED_SIGN_IN_CODE}, as any new email address or a demo account:

${DEMO_ACCOUNTS.map(({ email, description }) => `  ${email.padEnd(emailWidth)}  ${description}`).join('\n')}

${phoneHelp}
`);
}

const isLan = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values.lan;
await createDatabaseIfMissing(getDatabaseUrl()).catch(exitWithMessage);

const { PORT = '4000', METRO_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;
const { HOST = isLan ? '0.0.0.0' : '127.0.0.1' } = process.env;
const hostname = isLan ? findLanAddress() : 'localhost';
const serverUrl = `http://${hostname}:${PORT}`;
const metroUrl = `http://${hostname}:${METRO_PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;
const expoEnvironment = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: serverUrl };

const { result } = concurrently(
  [
    { name: 'server', command: 'tsx dev/server.ts', env: { HOST, PORT } },
    {
      name: 'phone',
      command: `expo start --dev-client ${isLan ? '--lan' : '--localhost'} --port ${METRO_PORT}`,
      cwd: 'mobile',
      env: { ...expoEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: hostname },
    },
    {
      name: 'preview',
      command: `expo start --localhost --port ${PREVIEW_PORT}`,
      cwd: 'dev/mobile',
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['success', 'failure'], padPrefix: true, prefixColors: ['auto'] },
);

const readinessUrls = [
  `http://localhost:${PORT}/ready`,
  `http://localhost:${METRO_PORT}/status`,
  `${previewUrl}/status`,
];
void Promise.all(readinessUrls.map(waitUntilReady)).then(printSummary);

await result.then(
  () => process.exit(0),
  () => process.exit(1),
);
