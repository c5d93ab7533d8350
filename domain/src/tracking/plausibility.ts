import { millisecondsInHour } from 'date-fns/constants';

import { calculateGreatCircleKm } from '../places/distance';
import type { Position } from './tracking.schemas';

export const MAX_SPEED_KPH = 200;
/** Fixes that are seconds apart can differ by this much without the truck moving. */
const POSITION_ERROR_KM = 0.5;
/** The number of consecutive, mutually consistent outliers that replace the marker. */
const RECOVERY_PING_COUNT = { confirmed: 3, unconfirmed: 2 };

type Fix = Pick<Position, 'lat' | 'lng' | 'at'>;

/** The newest of the consecutive pings that contradict the marker but agree with each other. */
export interface Outlier extends Fix {
  pingCount: number;
}

export interface Marker extends Position {
  /** False while only one ping supports the marker. */
  isConfirmed: boolean;
  outlier: Outlier | null;
}

function isReachable(from: Fix, to: Fix): boolean {
  const hours = Math.abs(Date.parse(to.at) - Date.parse(from.at)) / millisecondsInHour;
  return calculateGreatCircleKm(from, to) <= POSITION_ERROR_KM + MAX_SPEED_KPH * hours;
}

/** Evaluates one ping against the marker, and returns the marker that results. `marker` itself if nothing changes. */
export function applyPing(marker: Marker | null, ping: Position): { marker: Marker; isPlausible: boolean } {
  // The fields are listed, because spreading `ping` takes longer than the rest of this function.
  const { lat, lng, speedKph, heading, at } = ping;
  const moveMarker = (isConfirmed: boolean): ReturnType<typeof applyPing> => ({
    marker: { lat, lng, speedKph, heading, at, isConfirmed, outlier: null },
    isPlausible: true,
  });
  if (marker === null) return moveMarker(false);

  const { outlier } = marker;
  const isNewest = Date.parse(ping.at) > Date.parse((outlier ?? marker).at);
  const isPlausible = isReachable(marker, ping);
  if (!isNewest) return { marker, isPlausible };
  if (isPlausible) return moveMarker(true);

  const pingCount = outlier !== null && isReachable(outlier, ping) ? outlier.pingCount + 1 : 1;
  if (pingCount >= RECOVERY_PING_COUNT[marker.isConfirmed ? 'confirmed' : 'unconfirmed'])
    return moveMarker(true);
  return {
    marker: { ...marker, outlier: { lat, lng, at, pingCount } },
    isPlausible,
  };
}

/** Drops the fixes, given oldest first, that a later recovery of the marker proved wrong. */
export function removeUnreachableFixes(fixes: Fix[]): Fix[] {
  const keptFixes: Fix[] = [];
  for (const fix of [...fixes].reverse()) {
    const laterFix = keptFixes.at(-1);
    if (laterFix === undefined || isReachable(fix, laterFix)) keptFixes.push(fix);
  }
  return keptFixes.reverse();
}
