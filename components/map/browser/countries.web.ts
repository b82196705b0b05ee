import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-50m.json';
import { beside, project } from '@/utils/map-view';

/** A country or one of its islands, on a world that is 1 wide and 1 high. */
export interface Shape {
  readonly path: Path2D;
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

function shapeOf(ring: number[][]): Shape {
  let previous = { lat: 0, lng: 0 };
  // A coast that crosses the antimeridian carries on past it, not back across the whole map.
  const points = ring.map(([lng = 0, lat = 0]) => {
    previous = beside(previous, { lat, lng });
    return project(previous);
  });
  const path = new Path2D();
  for (const { x, y } of points) path.lineTo(x, y);

  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return {
    path,
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

/** Natural Earth's countries, which are in the public domain. */
export function countryShapes(): Shape[] {
  const world = atlas as unknown as Topology<{ countries: GeometryCollection }>;
  return feature(world, world.objects.countries)
    .features.flatMap(({ geometry }) => {
      if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
      return geometry.type === 'Polygon' ? geometry.coordinates : [];
    })
    .map(shapeOf);
}
