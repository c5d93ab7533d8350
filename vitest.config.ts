import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A worker often waits for PostgreSQL, so each core gets one. More than 4 can exhaust its 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      { test: { name: 'domain', include: ['domain/**/*.test.ts'], isolate: false } },
      {
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          globalSetup: 'test/support/server/global-setup.ts',
          // Each file has a database and server of its own, so files can share loaded modules.
          isolate: false,
          // No test here crashes PostgreSQL, so a commit need not wait for the disk.
          env: { PGOPTIONS: '-c synchronous_commit=off' },
          expect: { poll: { timeout: 20_000 } },
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
