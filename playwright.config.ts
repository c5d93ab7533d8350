import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new Error(`Cannot find ${CHROMIUM_COMMANDS.join(' or ')} on PATH: set CHROMIUM_PATH`);
  return path;
}

export default defineConfig({
  tsconfig: './test/browser/tsconfig.json',
  globalSetup: './test/support/browser/global-setup.ts',
  reporter: [['list'], ['./test/support/browser/screenshot-reporter.ts']],
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    // The global setup sets this before the workers load the configuration.
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-GB',
    timezoneId: 'Europe/Warsaw',
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'test/browser', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'test/browser/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
