import { build } from 'esbuild';

import packageJson from './package.json' with { type: 'json' };

// The domain workspace is TypeScript source, so it is bundled. Other packages load from node_modules.
await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@fleetbook/domain'),
  logLevel: 'info',
});
