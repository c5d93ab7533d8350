import type { Coordinates } from '@fleetbook/domain/places/distance';

import type { PermissionStatus } from './permission';

/** One reading of the phone's position. A value that the phone does not know is null. */
export interface LocationFix extends Coordinates {
  /** ISO 8601, by the phone's clock. */
  at: string;
  speedKph: number | null;
  /** Degrees clockwise from north. */
  heading: number | null;
  accuracyMeters: number | null;
}

/** Receives fixes oldest first. The system keeps the app running until the promise settles. */
export type LocationFixHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationAccess {
  /** Sufficient for tracking, also with the screen locked. */
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** False when the user granted only an approximate location. */
  isPrecise: boolean;
  /** The phone-wide location switch. */
  areServicesEnabled: boolean;
}

export interface Location {
  getAccess: () => Promise<LocationAccess>;
  requestForegroundPermission: () => Promise<PermissionStatus>;
  /** Needs the foreground permission. Opens Settings on Android 11 and later, so explain first. */
  requestBackgroundPermission: () => Promise<PermissionStatus>;
  /** Call once while the entry module loads: a background launch delivers fixes with no screen mounted. */
  registerFixHandler: (handler: LocationFixHandler) => void;
  /**
   * Delivers a fix about every 2 s, unfiltered, until stopped; this outlives the process. Idempotent.
   * Rejects without the foreground permission, with services off, and on Android from the background.
   */
  startTracking: () => Promise<void>;
  /** Idempotent. */
  stopTracking: () => Promise<void>;
  isTracking: () => Promise<boolean>;
}
