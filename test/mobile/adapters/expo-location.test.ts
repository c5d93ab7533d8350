import { expoLocation } from '@fleetbook/mobile/src/adapters/expo-location';
import * as ExpoLocation from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  ActivityType: { AutomotiveNavigation: 2 },
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
});

afterEach(() => jest.restoreAllMocks());

function createLocation({ timestamp = Date.parse('2027-01-11T09:00:00Z'), ...coords }) {
  return {
    timestamp,
    coords: { latitude: 52.2, longitude: 21, speed: 20, heading: 270, accuracy: 5, ...coords },
  };
}

async function runTask(locations) {
  const fixes = [];
  expoLocation.registerFixHandler(async (batch) => void fixes.push(...batch));
  const [, executor] = defineTask.mock.lastCall;
  await executor({ data: { locations }, error: null });
  return fixes;
}

test('converts a location to a fix with its speed in km/h', async () => {
  const fixes = await runTask([createLocation({})]);

  expect(fixes).toEqual([
    { lat: 52.2, lng: 21, at: '2027-01-11T09:00:00.000Z', speedKph: 72, heading: 270, accuracyMeters: 5 },
  ]);
});

test('reports the -1 of iOS as unknown', async () => {
  const [fix] = await runTask([createLocation({ speed: -1, heading: -1, accuracy: -1 })]);

  expect(fix).toMatchObject({ speedKph: null, heading: null, accuracyMeters: null });
});

test('reports no heading for a stationary Android phone', async () => {
  const [fix] = await runTask([createLocation({ speed: 0, heading: 0 })]);

  expect(fix).toMatchObject({ speedKph: 0, heading: null });
});

test('delivers fixes oldest first', async () => {
  const fixes = await runTask([
    createLocation({ timestamp: 2000, latitude: 2 }),
    createLocation({ timestamp: 1000, latitude: 1 }),
  ]);

  expect(fixes.map((fix) => fix.lat)).toEqual([1, 2]);
});

test.each([
  ['android', 0],
  ['ios', undefined],
])('keeps fixes coming from a parked truck on %s', async (platform, expectedDistanceInterval) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await expoLocation.startTracking();

  const [, options] = ExpoLocation.startLocationUpdatesAsync.mock.lastCall;
  expect(options.distanceInterval).toBe(expectedDistanceInterval);
  expect(options.pausesUpdatesAutomatically).toBe(false);
});

test('refuses to start while location services are off', async () => {
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(expoLocation.startTracking()).rejects.toThrow('location services are disabled');
});

test('does not unregister a task that is not registered', async () => {
  ExpoLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await expoLocation.stopTracking();

  expect(ExpoLocation.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'reports %j as approximate access',
  async (details) => {
    ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });
    ExpoLocation.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await expoLocation.getAccess()).toEqual({
      foreground: 'granted',
      background: 'denied',
      isPrecise: false,
      areServicesEnabled: true,
    });
  },
);
