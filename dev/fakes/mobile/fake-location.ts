import type {
  Location,
  LocationAccess,
  LocationFix,
  LocationFixHandler,
} from '@fleetbook/mobile/src/ports/location';
import type { PermissionStatus } from '@fleetbook/mobile/src/ports/permission';

type FakeFix = Pick<LocationFix, 'lat' | 'lng' | 'at'> & Partial<LocationFix>;

export interface FakeLocation extends Location {
  access: LocationAccess;
  /** What the user answers when an undetermined permission is requested. */
  promptAnswer: PermissionStatus;
  /** Passes `fixes` to the registered handler, unless tracking is stopped or location is unavailable. */
  emitFixes: (fixes: FakeFix[]) => Promise<void>;
}

export function createFakeLocation(): FakeLocation {
  let fixHandler: LocationFixHandler | undefined;
  let isTracking = false;

  function isAvailable(): boolean {
    return location.access.foreground === 'granted' && location.access.areServicesEnabled;
  }

  async function requestPermission(scope: 'foreground' | 'background'): Promise<PermissionStatus> {
    if (location.access[scope] === 'undetermined') location.access[scope] = location.promptAnswer;
    return location.access[scope];
  }

  const location: FakeLocation = {
    access: {
      foreground: 'undetermined',
      background: 'undetermined',
      isPrecise: true,
      areServicesEnabled: true,
    },
    promptAnswer: 'granted',
    getAccess: async () => ({ ...location.access }),
    requestForegroundPermission: () => requestPermission('foreground'),
    requestBackgroundPermission: () => requestPermission('background'),
    registerFixHandler(handler) {
      fixHandler = handler;
    },
    async startTracking() {
      if (!isAvailable()) throw new Error(`Cannot start tracking with ${JSON.stringify(location.access)}`);
      isTracking = true;
    },
    async stopTracking() {
      isTracking = false;
    },
    isTracking: async () => isTracking,
    async emitFixes(fixes) {
      if (!isTracking || !isAvailable()) return;
      await fixHandler?.(
        fixes.map((fix) => ({ speedKph: null, heading: null, accuracyMeters: null, ...fix })),
      );
    },
  };
  return location;
}
