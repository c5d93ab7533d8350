import { calculateGreatCircleKm, type Coordinates } from '@fleetbook/domain/places/distance';

/** Moves `distanceKm` along the straight line to `destination`, and stops there. */
export function moveTowards(
  start: Coordinates,
  destination: Coordinates,
  distanceKm: number,
): Coordinates & { heading: number } {
  const totalKm = calculateGreatCircleKm(start, destination);
  const fraction = distanceKm >= totalKm ? 1 : distanceKm / totalKm;
  const [northDegrees, eastDegrees] = [destination.lat - start.lat, destination.lng - start.lng];
  const headingRadians = Math.atan2(eastDegrees * Math.cos((start.lat * Math.PI) / 180), northDegrees);
  return {
    lat: start.lat + northDegrees * fraction,
    lng: start.lng + eastDegrees * fraction,
    heading: ((headingRadians * 180) / Math.PI + 360) % 360,
  };
}
