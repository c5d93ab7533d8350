import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/faults/*.test.ts'],
    globalSetup: 'test/faults/global-setup.ts',
    reporters: 'verbose',
    // The tests share one deployment, so each depends on the recovery from the previous fault.
    bail: 1,
    expect: { poll: { timeout: 60_000, interval: 250 } },
    testTimeout: 300_000,
    hookTimeout: 120_000,
  },
});
