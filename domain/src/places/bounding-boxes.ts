import type { Coordinates } from './distance';

/** Slightly under the true 111.2 km, so that the boxes never cut the circle. */
const KM_PER_DEGREE = 111;

interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Returns boxes that cover the circle: one, or two when it crosses the antimeridian. */
export function calculateBoundingBoxes(centre: Coordinates, radiusKm: number): BoundingBox[] {
  const latitudeSpan = radiusKm / KM_PER_DEGREE;
  const south = centre.lat - latitudeSpan;
  const north = centre.lat + latitudeSpan;
  const highestLatitude = Math.min(Math.abs(centre.lat) + latitudeSpan, 90);
  const longitudeSpan = Math.min(latitudeSpan / Math.cos((highestLatitude * Math.PI) / 180), 180);

  return [-360, 0, 360]
    .map((shift) => ({
      west: centre.lng - longitudeSpan + shift,
      south,
      east: centre.lng + longitudeSpan + shift,
      north,
    }))
    .filter(({ west, east }) => west <= 180 && east >= -180);
}
