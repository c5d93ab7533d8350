import type { Coordinates } from '@fleetbook/domain/places/distance';
import type { EdgePadding } from '@fleetbook/mobile/src/ports/map';
import type { Bounds } from '@fleetbook/mobile/src/ui/map/fit-bounds';
import { geoMercator } from 'd3-geo';

const WORLD_SIZE = 4096;
const MIN_SCALE = 0.25;
const MAX_SCALE = 8192;

/** Projects onto a square of WORLD_SIZE world units. */
export const worldProjection = geoMercator()
  .scale(WORLD_SIZE / (2 * Math.PI))
  .translate([0, 0]);

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A screen point is the world point times `scale`, plus `x` and `y`. */
export interface Camera extends Point {
  scale: number;
}

export function projectToScreen({ lat, lng }: Coordinates, camera: Camera): Point {
  const [x, y] = worldProjection([lng, lat]) ?? [0, 0];
  return { x: x * camera.scale + camera.x, y: y * camera.scale + camera.y };
}

export function getCoordinatesAt({ x, y }: Point, camera: Camera): Coordinates {
  const [lng, lat] = worldProjection.invert?.([
    (x - camera.x) / camera.scale,
    (y - camera.y) / camera.scale,
  ]) ?? [0, 0];
  return { lat, lng };
}

export function getPaddedCenter({ width, height }: Size, padding: EdgePadding): Point {
  return { x: (padding.left + width - padding.right) / 2, y: (padding.top + height - padding.bottom) / 2 };
}

export function fitCamera({ center, latSpan, lngSpan }: Bounds, size: Size, padding: EdgePadding): Camera {
  const worldWidth = (lngSpan / 360) * WORLD_SIZE;
  const worldHeight = ((latSpan / 360) * WORLD_SIZE) / Math.cos((center.lat * Math.PI) / 180);
  const scale = clampScale(
    Math.min(
      (size.width - padding.left - padding.right) / worldWidth,
      (size.height - padding.top - padding.bottom) / worldHeight,
    ),
  );
  const target = getPaddedCenter(size, padding);
  const projectedCenter = projectToScreen(center, { x: 0, y: 0, scale });
  return { x: target.x - projectedCenter.x, y: target.y - projectedCenter.y, scale };
}

/** Keeps the map still under `focus`. */
export function zoomCamera(camera: Camera, factor: number, focus: Point): Camera {
  const scale = clampScale(camera.scale * factor);
  const ratio = scale / camera.scale;
  return { x: focus.x - (focus.x - camera.x) * ratio, y: focus.y - (focus.y - camera.y) * ratio, scale };
}

function clampScale(scale: number): number {
  return Math.min(Math.max(scale, MIN_SCALE), MAX_SCALE);
}
