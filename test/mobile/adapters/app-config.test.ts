import { execFileSync } from 'node:child_process';

function readConfig(environment) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: 'mobile',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...environment },
  });
  return JSON.parse(output.toString())._internal.modResults;
}

let infoPlist;
let manifest;

beforeAll(() => {
  const { ios, android } = readConfig({ GOOGLE_MAPS_API_KEY: 'maps-key' });
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

test('explains exactly the iOS permissions that the app uses', () => {
  const usageTexts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(usageTexts)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('proof of delivery'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('proof of delivery'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('from pickup until delivery'),
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('stops when you deliver'),
    // expo-dev-launcher removes its own text from release builds.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

test('lets the location and outbox tasks run in the background on iOS', () => {
  expect(infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'location', 'processing']);
});

test('requests exactly the Android permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('writes the Google Maps key from the environment into the Android manifest', () => {
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
  });
});

test('refuses a release build for a server without HTTPS', () => {
  const environment = { NODE_ENV: 'production', EXPO_PUBLIC_SERVER_URL: 'http://fleetbook.example' };

  expect(() => readConfig(environment)).toThrow('EXPO_PUBLIC_SERVER_URL must start with https://');
});
