import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Starts the real server on a free port and a database of its own, and publishes `TEST_SERVER_URL`. */
export async function startServerProcess() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'test/support/server/server-process.ts'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  process.env.TEST_SERVER_URL = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const url = /http:\/\/[\w.:]+/.exec(line)?.[0];
      if (url) resolve(url);
    });
    exit.then(([code]) => reject(new Error(`The test server exited with code ${code}`)), reject);
  });

  return async function stopServerProcess() {
    child.kill('SIGTERM');
    await exit;
  };
}
