import * as ExpoLocation from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { Location, LocationAccess, LocationFix } from '../ports/location';

const TASK_NAME = 'trip-location';
const KPH_PER_METER_PER_SECOND = 3.6;

export const expoLocation: Location = {
  getAccess,
  requestForegroundPermission: async () => (await ExpoLocation.requestForegroundPermissionsAsync()).status,
  requestBackgroundPermission: async () => (await ExpoLocation.requestBackgroundPermissionsAsync()).status,
  registerFixHandler(handler) {
    defineTask<{ locations: ExpoLocation.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      if (error) return console.warn(`Location task failed with code ${error.code}: ${error.message}`);
      const locations = [...data.locations].sort((first, second) => first.timestamp - second.timestamp);
      await handler(locations.map(convertToFix));
    });
  },
  async startTracking() {
    // Android starts without an error while services are off, and then delivers nothing.
    if (!(await ExpoLocation.hasServicesEnabledAsync())) {
      throw new Error('Cannot start tracking while location services are disabled');
    }
    await ExpoLocation.startLocationUpdatesAsync(TASK_NAME, getTrackingOptions());
  },
  async stopTracking() {
    if (await isTracking()) await ExpoLocation.stopLocationUpdatesAsync(TASK_NAME);
  },
  isTracking,
};

function isTracking(): Promise<boolean> {
  return ExpoLocation.hasStartedLocationUpdatesAsync(TASK_NAME);
}

async function getAccess(): Promise<LocationAccess> {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    ExpoLocation.getForegroundPermissionsAsync(),
    ExpoLocation.getBackgroundPermissionsAsync(),
    ExpoLocation.hasServicesEnabledAsync(),
  ]);
  return {
    foreground: foreground.status,
    background: background.status,
    isPrecise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
    areServicesEnabled,
  };
}

/** The native time and distance filters combine as AND, so fixes arrive unfiltered and the app samples them. */
function getTrackingOptions(): ExpoLocation.LocationTaskOptions {
  return {
    accuracy: ExpoLocation.Accuracy.High,
    timeInterval: 2000,
    // Android defaults to 50 m, which silences a parked truck. Any distance filter lets iOS suspend the app.
    ...(Platform.OS === 'android' && { distanceInterval: 0 }),
    deferredUpdatesInterval: 10_000,
    // The iOS default is true, although it is documented as false.
    pausesUpdatesAutomatically: false,
    activityType: ExpoLocation.ActivityType.AutomotiveNavigation,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Sharing your location',
      notificationBody: 'Your office and the customer can see the truck until you deliver.',
      killServiceOnDestroy: false,
    },
  };
}

function convertToFix({ coords, timestamp }: ExpoLocation.LocationObject): LocationFix {
  const speed = discardNegative(coords.speed);
  // Android reports an unknown heading as 0, which would point a parked truck north.
  const isHeadingUnknown = coords.heading === 0 && !speed;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    at: new Date(timestamp).toISOString(),
    speedKph: speed === null ? null : speed * KPH_PER_METER_PER_SECOND,
    heading: isHeadingUnknown ? null : discardNegative(coords.heading),
    accuracyMeters: discardNegative(coords.accuracy),
  };
}

/** iOS reports an unknown value as -1. */
function discardNegative(value: number | null): number | null {
  return value === null || value < 0 ? null : value;
}
