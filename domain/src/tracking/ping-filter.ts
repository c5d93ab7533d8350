import { millisecondsInDay } from 'date-fns/constants';

import { isKnownPosition } from '../places/distance';
import { calculateClockOffsetMs } from './clock-offset';
import { MAX_SPEED_KPH } from './plausibility';
import type { PingBatch, PingInput } from './tracking.schemas';
import type { Period } from './trip-history';

export const PING_RETENTION_MS = 90 * millisecondsInDay;

/** A fix is stamped with satellite time, which can be slightly ahead of both clocks. */
const FUTURE_TOLERANCE_MS = 5000;
const MAX_TIME_MS = Date.UTC(2100, 0);
const MAX_ACCURACY_METERS = 100_000;

/** Every value is within a range that the database can store. */
export interface TripPing {
  lat: number;
  lng: number;
  speedKph: number | null;
  heading: number | null;
  accuracyMeters: number | null;
  at: string;
  /** `at` on the server's clock. It is later than the receive time only if `isInFuture`. */
  correctedAt: string;
  isInFuture: boolean;
}

/** Returns the pings that are positions recorded within `periods`, oldest first. */
export function selectTripPings(
  { sentAt, pings }: PingBatch,
  periods: Period[],
  receivedAt: Date,
): TripPing[] {
  const nowMs = receivedAt.getTime();
  const offsetMs = calculateClockOffsetMs(sentAt, receivedAt);
  // A phone that is ahead by less than the ignored offset must still move the marker.
  const futureStartMs = Math.max(nowMs, Date.parse(sentAt) + offsetMs) + FUTURE_TOLERANCE_MS;
  const retainedPeriods = periods.filter(({ endMs }) => endMs > nowMs - PING_RETENTION_MS);

  const tripPings = pings.filter(isPosition).flatMap((ping) => {
    const atMs = Date.parse(ping.at);
    const isInFuture = atMs + offsetMs > futureStartMs;
    const correctedMs = isInFuture ? atMs + offsetMs : Math.min(atMs + offsetMs, nowMs);
    const isInTrip = retainedPeriods.some(
      ({ startMs, endMs }) => startMs <= correctedMs && correctedMs <= endMs,
    );
    if (!isInTrip || atMs >= MAX_TIME_MS) return [];

    const at = isNormalized(ping.at) ? ping.at : new Date(atMs).toISOString();
    return {
      lat: ping.lat,
      lng: ping.lng,
      speedKph: keepInRange(ping.speedKph, MAX_SPEED_KPH),
      heading: keepInRange(ping.heading, 360),
      accuracyMeters: keepInRange(ping.accuracyMeters, MAX_ACCURACY_METERS),
      at,
      correctedAt: correctedMs === atMs ? at : new Date(correctedMs).toISOString(),
      isInFuture,
    };
  });
  // UTC timestamps sort as text.
  return tripPings.sort((first, second) => Number(first.at > second.at) - Number(first.at < second.at));
}

/** True for the form of `toISOString`, which the app sends. Formatting it again is the costliest step of a ping. */
function isNormalized(timestamp: string): boolean {
  return /\.\d{3}Z$/.test(timestamp);
}

function isPosition(ping: PingInput): boolean {
  return Math.abs(ping.lat) <= 90 && Math.abs(ping.lng) <= 180 && isKnownPosition(ping);
}

/** iOS reports an unknown measurement as -1. */
function keepInRange(value: number | null | undefined, maximum: number): number | null {
  return typeof value === 'number' && value >= 0 && value <= maximum ? value : null;
}
