import { useQuery } from '@tanstack/react-query';
import type { MapTown, Position } from '@tarima/contract';
import { circle, layerGroup, type Map as LeafletMap } from 'leaflet';
import { useId, useMemo, type ReactNode } from 'react';
import { useTheme } from '@/contexts/theme';
import { roundDistance } from '@/utils/map-scale';
import { estimateTownRadiusKm } from '@/utils/map-towns';
import { beside, ZOOM } from '@/utils/map-view';
import type { SurfaceProps } from '../map-props';
import { BaseLabels, RING_NUMBERS } from './base-labels.web';
import { CLOSEST_OUTLINE_ZOOM, OutlineLayer } from './outline-layer.web';
import { useLayer } from './use-layer.web';
import { useMapTowns } from './use-map-towns.web';

const MAX_RING_GAP = 140;
/** Below this zoom, the projection visibly distorts a circle. */
const MIN_RING_ZOOM = 7;

interface BaseMapProps extends Pick<SurfaceProps, 'view' | 'hub' | 'spots' | 'covered' | 'still'> {
  map: LeafletMap;
}

/** The map without street tiles: outline, built-up areas, place names and distance rings. */
export function BaseMap({ hub, ...props }: BaseMapProps): ReactNode {
  const { map, view } = props;
  const { colors } = useTheme();
  const towns = useMapTowns(view);
  const { data: shapes } = useQuery({
    queryKey: ['outline'],
    queryFn: async () => (await import('./countries.web')).countryShapes(),
    enabled: view.zoom <= CLOSEST_OUTLINE_ZOOM,
    staleTime: Infinity,
  });
  const outline = useMemo(() => new OutlineLayer(shapes, colors), [shapes, colors]);
  useLayer(map, outline);

  const ringGap = Math.min(MAX_RING_GAP, view.height / 2);
  const rings =
    hub && view.zoom >= MIN_RING_ZOOM
      ? { centre: hub, ...roundDistance({ centre: hub, zoom: view.zoom }, ringGap) }
      : null;

  return (
    <>
      {view.zoom <= ZOOM.town && (
        <BuiltUpAreas map={map} towns={towns} centreLng={view.centre.lng} />
      )}
      {rings && <DistanceRings map={map} km={rings.km} {...beside(view.centre, rings.centre)} />}
      <BaseLabels rings={rings} towns={towns} {...props} />
    </>
  );
}

interface BuiltUpAreasProps {
  map: LeafletMap;
  towns: readonly MapTown[];
  centreLng: number;
}

/** Each area is estimated from the population, so its edge is blurred. */
function BuiltUpAreas({ map, towns, centreLng }: BuiltUpAreasProps): ReactNode {
  const color = useTheme().colors.primary;
  const gradientId = useId();
  const layer = useMemo(() => {
    const style = {
      fillColor: `url(#${gradientId})`,
      fillOpacity: 1,
      stroke: false,
      interactive: false,
    };
    const areas = towns
      .filter(({ kind }) => kind === 'town')
      .map((town) => {
        const radius = estimateTownRadiusKm(town) * 1000;
        return circle(beside({ lat: 0, lng: centreLng }, town), { ...style, radius });
      });
    return layerGroup(areas);
  }, [towns, centreLng, gradientId]);
  useLayer(map, layer);

  return (
    <svg aria-hidden width={0} height={0}>
      <radialGradient id={gradientId}>
        <stop offset={0.4} stopColor={color} stopOpacity={0.08} />
        <stop offset={1} stopColor={color} stopOpacity={0} />
      </radialGradient>
    </svg>
  );
}

function DistanceRings({
  map,
  lat,
  lng,
  km,
}: Position & { map: LeafletMap; km: number }): ReactNode {
  const color = useTheme().colors.primary;
  const layer = useMemo(() => {
    const style = {
      color,
      weight: 1,
      opacity: 0.45,
      dashArray: '2 5',
      fillOpacity: 0.025,
      interactive: false,
    };
    return layerGroup(
      RING_NUMBERS.map((number) => circle([lat, lng], { ...style, radius: number * km * 1000 })),
    );
  }, [lat, lng, km, color]);
  useLayer(map, layer);
  return null;
}
