import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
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
