import { availableParallelism } from 'node:os';

import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

function createProject(displayName, { watchPlugins, ...preset }, testDirectories) {
  return {
    ...preset,
    displayName,
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`),
    setupFiles: [...preset.setupFiles, '<rootDir>/test/support/mobile/native-modules.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/mobile/test-setup.ts'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Lucide's React Native export condition points to ES modules, which Jest cannot load.
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

export default {
  // Jest's default leaves one core free, which halves the speed on two.
  maxWorkers: Math.min(availableParallelism(), 4),
  globalSetup: '<rootDir>/test/support/mobile/global-setup.ts',
  globalTeardown: '<rootDir>/test/support/mobile/global-teardown.ts',
  // With a cold cache, a project's first test also transforms every screen.
  testTimeout: 240_000,
  // One project per platform, because each project transforms React Native again.
  projects: [
    createProject('ios', iosPreset, ['mobile', 'acceptance']),
    createProject('android', androidPreset, ['acceptance']),
  ],
};
