import { wrapBounds, type MapTown } from '@tarima/contract';
import { useMemo } from 'react';
import { useLargestTowns } from '@/hooks/towns';
import { edgesOf, ZOOM, type MapView } from '@/utils/map-view';

/** The towns and districts in and around `view`. A close view may not contain its own town's centre. */
export function useMapTowns(view: MapView): readonly MapTown[] {
  const bounds = edgesOf({ ...view, zoom: Math.min(view.zoom, ZOOM.town - 1) });
  const { data } = useLargestTowns(wrapBounds(bounds));
  const includesDistricts = view.zoom >= ZOOM.town;
  return useMemo(
    () => data?.filter(({ kind }) => includesDistricts || kind === 'town') ?? [],
    [data, includesDistricts],
  );
}
