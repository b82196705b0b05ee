import { wrapLongitude, type Position, type SearchMarker } from '@tarima/contract';
import Supercluster from 'supercluster';
import { edgesOf, pointIn, positionIn, TILE_SIZE, ZOOM, type MapView } from './map-view';

/** Markers nearer to each other than this many points are drawn as one. */
const CLUSTER_RADIUS = 40;
/** From here on, markers that still touch are spread in a circle, so that each can be opened. */
const SPREAD_ZOOM = ZOOM.closest - 1;

export interface LoneMarker {
  readonly position: Position;
  readonly marker: SearchMarker;
}

export interface Cluster {
  readonly id: number;
  readonly position: Position;
  /** Of profiles: one marker may stand for several. */
  readonly count: number;
  /** The zoom at which it comes apart. */
  readonly opensAt: number;
}

export type MarkerIndex = Supercluster<SearchMarker, { count: number }>;

export function indexMarkers(markers: readonly SearchMarker[]): MarkerIndex {
  const index: MarkerIndex = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: SPREAD_ZOOM,
    map: ({ count }) => ({ count }),
    reduce(total, { count }) {
      total.count += count;
    },
  });
  return index.load(
    markers.map((marker) => ({
      type: 'Feature',
      properties: marker,
      geometry: { type: 'Point', coordinates: [marker.lng, marker.lat] },
    })),
  );
}

function spreadAround(centre: Position, markers: SearchMarker[], view: MapView): LoneMarker[] {
  const { x, y } = pointIn(view, centre);
  const radius = (0.6 * CLUSTER_RADIUS) / Math.sin(Math.PI / markers.length);
  return markers.map((marker, index) => {
    const angle = (2 * Math.PI * index) / markers.length;
    const point = { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
    const { lat, lng } = positionIn(view, point);
    return { marker, position: { lat, lng: wrapLongitude(lng) } };
  });
}

/** What to draw in a view, and around it so that a drag does not uncover an empty map. */
export function groupMarkers(
  index: MarkerIndex,
  view: MapView,
): { lone: LoneMarker[]; clusters: Cluster[] } {
  const zoom = Math.min(Math.round(view.zoom), SPREAD_ZOOM);
  const around = edgesOf({ ...view, width: view.width * 2, height: view.height * 2 });
  const lone: LoneMarker[] = [];
  const clusters: Cluster[] = [];

  for (const { geometry, properties } of index.getClusters([...around], zoom)) {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const position = { lat, lng };
    if (!('cluster' in properties)) {
      lone.push({ position, marker: properties });
    } else if (zoom === SPREAD_ZOOM) {
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      const markers = leaves.map((leaf) => leaf.properties);
      lone.push(...spreadAround(position, markers, view));
    } else {
      const { cluster_id: id, count } = properties;
      const opensAt = Math.min(index.getClusterExpansionZoom(id), SPREAD_ZOOM);
      clusters.push({ id, position, count, opensAt });
    }
  }
  return { lone, clusters };
}
