import { calculateRoadDistanceKm, type Coordinates } from '../places/distance';

/** A truck is assumed to have left a town this long after its job there ended. */
export const RETURN_LOAD_MAX_GAP_DAYS = 7;

/** Compares driving empty from `jobEnd` to `base` with the empty legs before and after the load. */
export function calculateEmptyKmSaved(
  { jobEnd, base }: { jobEnd: Coordinates; base: Coordinates },
  { pickup, dropoff }: { pickup: Coordinates; dropoff: Coordinates },
): number {
  const emptyKmWithLoad = calculateRoadDistanceKm(jobEnd, pickup) + calculateRoadDistanceKm(dropoff, base);
  return Math.max(0, Math.round(calculateRoadDistanceKm(jobEnd, base) - emptyKmWithLoad));
}
