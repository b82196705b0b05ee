import { toRadians, wrapLongitude, type Bounds, type Position } from '@tarima/contract';

/** The world is one tile wide at zoom 0, and twice as wide with each step. */
export const TILE_SIZE = 256;
export const ZOOM = { world: 2, town: 12, street: 15, closest: 18 } as const;

const MERCATOR_LIMIT = 85.0511;
/** Room around framed points for their markers and names. */
const MARGIN = 44;

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** How much of the map lies under other things. */
export interface Covered {
  readonly top?: number;
  readonly bottom?: number;
}

export interface Camera {
  readonly centre: Position;
  readonly zoom: number;
}

export interface MapView extends Camera, Size {}

const WHOLE_WORLD: Camera = { centre: { lat: 30, lng: 0 }, zoom: ZOOM.world };

const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

/** Web Mercator, from 0 to 1 eastwards and southwards. */
export function project({ lat, lng }: Position): Point {
  const angle = toRadians(clamp(lat, -MERCATOR_LIMIT, MERCATOR_LIMIT));
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(angle)) / (2 * Math.PI) };
}

function unproject({ x, y }: Point): Position {
  const angle = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (angle * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

/** The same place, counted on past 180° if that brings it nearer to `other`. */
export function beside(other: Position, { lat, lng }: Position): Position {
  return { lat, lng: other.lng + wrapLongitude(lng - other.lng) };
}

/** Where a position is drawn, from the view's top left corner. */
export function pointIn(view: MapView, position: Position): Point {
  const scale = TILE_SIZE * 2 ** view.zoom;
  const [centre, point] = [project(view.centre), project(beside(view.centre, position))];
  return {
    x: view.width / 2 + (point.x - centre.x) * scale,
    y: view.height / 2 + (point.y - centre.y) * scale,
  };
}

export function positionIn(view: MapView, { x, y }: Point): Position {
  const scale = TILE_SIZE * 2 ** view.zoom;
  const centre = project(view.centre);
  return unproject({
    x: centre.x + (x - view.width / 2) / scale,
    y: centre.y + (y - view.height / 2) / scale,
  });
}

/** The view's edges, which may count on past 180°. */
export function edgesOf(view: MapView): Bounds {
  const southWest = positionIn(view, { x: 0, y: view.height });
  const northEast = positionIn(view, { x: view.width, y: 0 });
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

export function isInSight(view: MapView, position: Position, covered: Covered = {}): boolean {
  const { top = 0, bottom = 0 } = covered;
  const { x, y } = pointIn(view, position);
  return x >= 0 && x <= view.width && y >= top && y <= view.height - bottom;
}

/** A phone's map settles only roughly where it was sent. */
export function isShowing(view: MapView, { centre, zoom }: Camera): boolean {
  const { x, y } = pointIn(view, centre);
  const offset = Math.hypot(x - view.width / 2, y - view.height / 2);
  return offset < MARGIN / 2 && Math.abs(view.zoom - zoom) < 0.5;
}

/** The shortest stretch eastwards that holds every longitude: all but the widest gap. */
function stretchOf(positions: readonly Position[]): { west: number; east: number } {
  const longitudes = positions.map(({ lng }) => lng).sort((a, b) => a - b);
  return longitudes
    .map((west, index) => {
      const previous = longitudes[index - 1];
      return { west, east: previous === undefined ? Math.max(...longitudes) : previous + 360 };
    })
    .reduce((best, next) => (next.east - next.west < best.east - best.west ? next : best));
}

/** The closest camera that shows every position in the part of the map that is not covered. */
export function cameraFraming(
  positions: readonly Position[],
  { width, height, top = 0, bottom = 0 }: Size & Covered,
  closest: number = ZOOM.street,
): Camera {
  if (positions.length === 0) return WHOLE_WORLD;
  const { west, east } = stretchOf(positions);
  const latitudes = positions.map(({ lat }) => lat);
  const from = project({ lat: Math.max(...latitudes), lng: west });
  const to = project({ lat: Math.min(...latitudes), lng: east });

  const zoomFitting = (room: number, extent: number): number =>
    Math.floor(Math.log2(Math.max(room - 2 * MARGIN, MARGIN) / (extent * TILE_SIZE)));
  const fitting = Math.min(
    zoomFitting(width, to.x - from.x),
    zoomFitting(height - top - bottom, to.y - from.y),
  );
  const zoom = clamp(fitting, ZOOM.world, closest);
  const shift = (bottom - top) / (TILE_SIZE * 2 ** zoom);
  const { lat, lng } = unproject({ x: (from.x + to.x) / 2, y: (from.y + to.y + shift) / 2 });
  return { centre: { lat, lng: wrapLongitude(lng) }, zoom };
}
