import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { vi } from 'vitest';

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** Runs the output of `npm run build` on loopback, with `settings` as its whole environment. */
export async function startBuiltServer(settings) {
  const [port, metricsPort] = [settings.PORT ?? (await findFreePort()), await findFreePort()];
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    env: { ...settings, HOST: '127.0.0.1', PORT: port, METRICS_PORT: metricsPort },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));

  const url = `http://127.0.0.1:${port}`;
  await vi.waitFor(() => fetch(`${url}/ready`), { timeout: 120_000, interval: 200 });
  return {
    url,
    port,
    metricsUrl: `http://127.0.0.1:${metricsPort}/metrics`,
    readLog: () => log,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
