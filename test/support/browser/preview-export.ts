import { execFileSync } from 'node:child_process';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const PROJECT_DIRECTORY = 'dev/mobile';
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

export function exportPreview() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Serves the export on loopback. A path without a file is a route of the single-page app. */
export async function servePreview() {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(OUTPUT_DIRECTORY, path.normalize(decodeURIComponent(pathname)));
    const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
    if (!isFile) response.setHeader('Content-Type', 'text/html');
    createReadStream(isFile ? filePath : path.join(OUTPUT_DIRECTORY, 'index.html')).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => once(server.close(), 'close'),
  };
}
