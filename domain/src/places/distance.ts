import { distance } from '@turf/distance';

const ROAD_DETOUR_FACTOR = 1.2;
const ANTIPODAL_DISTANCE_KM = 20_015.1;

export interface Coordinates {
  lat: number;
  lng: number;
}

export function calculateGreatCircleKm(from: Coordinates, to: Coordinates): number {
  const distanceKm = distance([from.lng, from.lat], [to.lng, to.lat]);
  // Between antipodes, a rounding error can make Turf take the square root of a negative number.
  return Number.isNaN(distanceKm) ? ANTIPODAL_DISTANCE_KM : distanceKm;
}

/** Estimates the road distance, rounded to 0.1 km. */
export function calculateRoadDistanceKm(from: Coordinates, to: Coordinates): number {
  return Math.round(calculateGreatCircleKm(from, to) * ROAD_DETOUR_FACTOR * 10) / 10;
}

/** Devices and forms report 0, 0 when they have no position. */
export function isKnownPosition({ lat, lng }: Coordinates): boolean {
  return lat !== 0 || lng !== 0;
}
