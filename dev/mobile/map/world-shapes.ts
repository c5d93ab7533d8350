import { geoPath, type GeoPermissibleObjects } from 'd3-geo';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-50m.json';

import { type Camera, type Size, worldProjection } from './camera';

/** An SVG path and its bounding box, in world units. */
export interface Shape {
  path: string;
  bounds: [[left: number, top: number], [right: number, bottom: number]];
}

// TypeScript widens the JSON's discriminants, such as "Topology", to `string`.
const topology = worldAtlas as unknown as Topology<{ countries: GeometryCollection }>;
const pathGenerator = geoPath(worldProjection).digits(2);

let worldShapes: { countries: Shape[]; borders: Shape[] } | undefined;

/** Projects the world on the first call, so that screens without a map do not pay for it. */
export function getWorldShapes(): NonNullable<typeof worldShapes> {
  const { countries } = topology.objects;
  worldShapes ??= {
    countries: feature(topology, countries).features.map(createShape),
    borders: mesh(topology, countries, (first, second) => first !== second).coordinates.map((coordinates) =>
      createShape({ type: 'LineString', coordinates }),
    ),
  };
  return worldShapes;
}

function createShape(geometry: GeoPermissibleObjects): Shape {
  return { path: pathGenerator(geometry) ?? '', bounds: pathGenerator.bounds(geometry) };
}

export function isShapeVisible({ bounds }: Shape, { x, y, scale }: Camera, { width, height }: Size): boolean {
  const [[left, top], [right, bottom]] = bounds;
  return (
    right * scale + x > 0 && left * scale + x < width && bottom * scale + y > 0 && top * scale + y < height
  );
}
