import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const MAX_BUNDLE_BYTES = 6_500_000;
const DEV_MODULE_PATH = /^\/(dev|test)\//;
const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../../mobile');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

// The Hermes compiler has no build for Linux on Arm.
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(): void {
  const flags = ['--platform', 'ios', '--platform', 'android', '--source-maps'];
  execFileSync('npx', ['expo', 'export', ...flags, ...(hasBytecode ? [] : ['--no-bytecode'])], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://fleetbook.example',
    },
  });
}

function checkBundle(platform: string, bundlePath: string): string[] {
  const byteCount = statSync(bundlePath).size;
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  const format = hasBytecode ? 'Hermes bytecode' : 'JavaScript';
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of ${format}, ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEV_MODULE_PATH.test(source))
    .map((source) => `contains the development module ${source}`);
  // Guards DEV_MODULE_PATH against a change in how the source map spells paths.
  if (!sources.includes('/mobile/index.ts'))
    problems.push('does not list /mobile/index.ts in its source map');
  if (byteCount > MAX_BUNDLE_BYTES) problems.push(`has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

exportBundles();
const { fileMetadata } = metadataSchema.parse(readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')));
const problems = Object.entries(fileMetadata).flatMap(([platform, { bundle }]) =>
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle)),
);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length === 0 ? 0 : 1;
