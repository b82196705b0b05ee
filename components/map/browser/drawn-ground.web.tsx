import { useQuery } from '@tanstack/react-query';
import { wrapBounds, type MapTown, type Position } from '@tarima/contract';
import { circle, layerGroup, type Layer, type Map as LeafletMap } from 'leaflet';
import { useId, useMemo, type ReactNode } from 'react';
import { useTheme } from '@/contexts/theme';
import { useLargestTowns } from '@/hooks/towns';
import { useFormats } from '@/hooks/use-formats';
import { roundDistance } from '@/utils/map-scale';
import { beside, edgesOf, ZOOM } from '@/utils/map-view';
import type { SurfaceProps } from '../map-props';
import { groundLabels, RINGS } from './ground-labels.web';
import { CLOSEST_OUTLINE_ZOOM, OutlineLayer } from './outline-layer.web';
import { SpotMarkers } from './spot-markers.web';
import { useLayer } from './use-layer.web';

const WIDEST_RING_GAP = 140;
/** A town of a million glows for seven kilometres around. */
const GLOW_METRES_PER_ROOT_OF_PEOPLE = 7;

function glowsOf(towns: readonly MapTown[], nearLng: number, fillColor: string): Layer {
  const look = { fillColor, fillOpacity: 1, stroke: false, interactive: false };
  return layerGroup(
    towns.map((town) => {
      const radius = GLOW_METRES_PER_ROOT_OF_PEOPLE * Math.sqrt(town.population);
      return circle(beside({ lat: 0, lng: nearLng }, town), { ...look, radius });
    }),
  );
}

/** What stands in for streets: the outline, towns with their names, and rings of distance. */
export function DrawnGround({
  map,
  view,
  hub,
  spots,
}: Pick<SurfaceProps, 'view' | 'hub' | 'spots'> & { map: LeafletMap }): ReactNode {
  const { colors } = useTheme();
  const formats = useFormats();
  const glowId = useId();
  const { data: shapes } = useQuery({
    queryKey: ['outline'],
    queryFn: async () => (await import('./countries.web')).countryShapes(),
    enabled: view.zoom <= CLOSEST_OUTLINE_ZOOM,
    staleTime: Infinity,
  });
  const surroundings = edgesOf({ ...view, zoom: Math.min(view.zoom, ZOOM.town - 1) });
  const { data: towns } = useLargestTowns(wrapBounds(surroundings));
  const ringGap = Math.min(WIDEST_RING_GAP, view.height / 2);
  const rings = hub && { hub, ...roundDistance({ centre: hub, zoom: view.zoom }, ringGap) };
  const { lng } = view.centre;

  useLayer(
    map,
    useMemo(() => new OutlineLayer(shapes, colors), [shapes, colors]),
  );
  useLayer(
    map,
    useMemo(() => glowsOf(towns ?? [], lng, `url(#${glowId})`), [towns, lng, glowId]),
  );

  return (
    <>
      <svg aria-hidden width={0} height={0}>
        <radialGradient id={glowId}>
          <stop offset={0} stopColor={colors.primary} stopOpacity={0.16} />
          <stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </radialGradient>
      </svg>
      {rings && <Rings map={map} km={rings.km} {...beside(view.centre, rings.hub)} />}
      <SpotMarkers
        map={map}
        view={view}
        spots={groundLabels({ view, rings, towns: towns ?? [], spots, formats })}
      />
    </>
  );
}

function Rings({ map, lat, lng, km }: Position & { map: LeafletMap; km: number }): ReactNode {
  const color = useTheme().colors.primary;
  const rings = useMemo(() => {
    const look = { color, weight: 1, opacity: 0.35, fill: false, interactive: false };
    return layerGroup(
      RINGS.map((ring) => circle([lat, lng], { ...look, radius: ring * km * 1000 })),
    );
  }, [lat, lng, km, color]);
  useLayer(map, rings);
  return null;
}
