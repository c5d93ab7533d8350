import type { EdgePadding, MapProps } from '../../ports/map';

export interface Bounds {
  center: { lat: number; lng: number };
  latSpan: number;
  lngSpan: number;
}

export const NO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };

const CENTRAL_EUROPE: Bounds = { center: { lat: 51, lng: 16 }, latSpan: 8, lngSpan: 12 };
const MIN_OVERVIEW_SPAN = 0.5;
const MIN_PIN_PICKING_SPAN = 0.008;
/** Leaves room for the markers and their labels at the edges. */
const MARGIN_FACTOR = 1.45;

/** Returns the area, in degrees, that the map shows inside its edge padding. */
export function calculateFitBounds({
  fitCoordinates,
  onCenterChange,
}: Pick<MapProps, 'fitCoordinates' | 'onCenterChange'>): Bounds {
  if (fitCoordinates.length === 0) return CENTRAL_EUROPE;

  const latitudes = fitCoordinates.map(({ lat }) => lat);
  const longitudes = fitCoordinates.map(({ lng }) => lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const minSpan = onCenterChange ? MIN_PIN_PICKING_SPAN : MIN_OVERVIEW_SPAN;

  // MapKit throws for a region that extends past a pole or around the globe.
  return {
    center,
    latSpan: Math.min(Math.max((north - south) * MARGIN_FACTOR, minSpan), 2 * (90 - Math.abs(center.lat))),
    lngSpan: Math.min(Math.max((east - west) * MARGIN_FACTOR, minSpan), 359),
  };
}
