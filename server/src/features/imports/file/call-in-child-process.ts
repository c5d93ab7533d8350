import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const MAX_HEAP_MB = 192;
const TIMEOUT_MS = 20_000;

const CHILD_SOURCE = `process.once('message', async ({ modulePath, functionName, bytes }) => {
  process.send(await require(modulePath)[functionName](bytes), () => process.exit());
});`;

let lastCall: Promise<unknown> = Promise.resolve();

/**
 * Calls a package's function on an uploaded file. The parsers are synchronous, and a small file can make them
 * allocate gigabytes, so they run outside the server's process. Calls run one at a time, which bounds the memory.
 */
export function callInChildProcess<Result>(
  packageName: string,
  functionName: string,
  bytes: Buffer,
): Promise<Result> {
  const modulePath = createRequire(import.meta.url).resolve(packageName);
  const call = lastCall.then(() => runChild<Result>({ modulePath, functionName, bytes }));
  lastCall = call.catch(() => undefined);
  return call;
}

function runChild<Result>(message: {
  modulePath: string;
  functionName: string;
  bytes: Buffer;
}): Promise<Result> {
  return new Promise((resolve, reject) => {
    spawn(process.execPath, [`--max-old-space-size=${MAX_HEAP_MB}`, '--eval', CHILD_SOURCE], {
      env: {},
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      serialization: 'advanced',
      timeout: TIMEOUT_MS,
    })
      .once('message', resolve)
      .on('error', reject)
      .once('close', (code, signal) =>
        reject(new Error(`${message.functionName} ended with ${signal ?? code} and no result`)),
      )
      .send(message);
  });
}
