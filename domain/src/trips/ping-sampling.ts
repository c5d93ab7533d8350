import { calculateGreatCircleKm, type Coordinates, isKnownPosition } from '../places/distance';

const PING_INTERVAL_MS = 30_000;
const PING_DISTANCE_KM = 0.1;

interface Fix extends Coordinates {
  at: string;
}

/** Keeps each fix that is 30 s or 100 m from the last kept one, by the fixes' own timestamps. */
export function selectPings<Item extends Fix>(fixes: readonly Item[], lastKeptFix: Fix | null): Item[] {
  const pings: Item[] = [];
  for (const fix of fixes) {
    const previous = pings.at(-1) ?? lastKeptFix;
    const isPosition = Number.isFinite(fix.lat + fix.lng) && isKnownPosition(fix);
    if (isPosition && (previous === null || isPingDue(previous, fix))) pings.push(fix);
  }
  return pings;
}

function isPingDue(previous: Fix, fix: Fix): boolean {
  // Absolute, so that one fix dated in the future does not silence a parked truck.
  const intervalMs = Math.abs(Date.parse(fix.at) - Date.parse(previous.at));
  return intervalMs >= PING_INTERVAL_MS || calculateGreatCircleKm(previous, fix) >= PING_DISTANCE_KM;
}
