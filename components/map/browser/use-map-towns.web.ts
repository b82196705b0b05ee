import { wrapBounds, type MapTown } from '@tarima/contract';
import { useLargestTowns } from '@/hooks/towns';
import { edgesOf, ZOOM, type MapView } from '@/utils/map-view';

const NO_TOWNS: readonly MapTown[] = [];

/** The towns and districts in and around `view`. A close view may not contain its own town's centre. */
export function useMapTowns(view: MapView): readonly MapTown[] {
  const bounds = edgesOf({ ...view, zoom: Math.min(view.zoom, ZOOM.town - 1) });
  return useLargestTowns(wrapBounds(bounds)).data ?? NO_TOWNS;
}
