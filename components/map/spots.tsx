import type { Position, SearchMarker } from '@tarima/contract';
import type { TFunction } from 'i18next';
import { TOUCH_TARGET } from '@/constants/layout';
import type { Cluster, LoneMarker } from '@/utils/map-clusters';
import { estimateLabelWidth, LABEL_HEIGHT, placeLabels, type Box } from '@/utils/map-labels';
import { pointIn, type MapView } from '@/utils/map-view';
import { ClusterDrawing, MarkerDrawing, OriginDrawing, PIN_SIZE, PinDrawing } from './drawings';
import type { MapProps, Pin, Spot } from './map-props';

const DISC = { width: TOUCH_TARGET, height: TOUCH_TARGET, anchor: TOUCH_TARGET / 2 };
export const LEVELS = { ground: 0, origin: 1, marker: 2, chosen: 3 } as const;

export function boxOf(
  { position, width, height, anchor }: Pick<Spot, 'position' | keyof typeof DISC>,
  view: MapView,
): Box {
  const { x, y } = pointIn(view, position);
  return { x, y: y - anchor + height / 2, width, height };
}

export function pinSpot({ position, type }: Pin, t: TFunction): Spot {
  return {
    ...PIN_SIZE,
    id: 'pin',
    position,
    label: t('map.pin'),
    level: LEVELS.chosen,
    drawing: <PinDrawing type={type} />,
  };
}

export function originSpot(position: Position, t: TFunction): Spot {
  return {
    ...DISC,
    id: 'origin',
    position,
    label: t('map.origin'),
    level: LEVELS.origin,
    drawing: <OriginDrawing />,
  };
}

export function clusterSpot({ id, position, count }: Cluster, t: TFunction): Spot {
  return {
    ...DISC,
    id: `cluster ${id}`,
    position,
    label: t('map.cluster', { count }),
    level: LEVELS.marker,
    drawing: <ClusterDrawing count={count} />,
  };
}

interface Surroundings extends Pick<MapProps, 'chosen' | 'onChoose'> {
  view: MapView;
  others: readonly Spot[];
  t: TFunction;
}

/** Markers, named wherever there is room. The chosen one is always there, and always named. */
export function createMarkerSpots(
  lone: readonly LoneMarker[],
  { view, others, chosen, onChoose, t }: Surroundings,
): Spot[] {
  const isChosen = ({ id }: SearchMarker): boolean => id === chosen?.id;
  const shown = lone.filter(({ marker }) => !isChosen(marker));
  if (chosen) {
    shown.unshift(
      lone.find(({ marker }) => isChosen(marker)) ?? { marker: chosen, position: chosen },
    );
  }

  const discs = shown.map(({ position }) => ({ ...DISC, position }));
  const names = shown.map(({ marker, position }) => {
    const size = { width: estimateLabelWidth(marker.display_name), height: LABEL_HEIGHT };
    return { marker, candidates: [boxOf({ ...size, position, anchor: -DISC.anchor - 1 }, view)] };
  });
  const obstacles = [...others, ...discs].map((spot) => boxOf(spot, view));
  const labelled = new Set(placeLabels(names, obstacles).map(({ marker }) => marker));

  return shown.map(({ marker, position }) => {
    const { id, display_name: name, count } = marker;
    const named = isChosen(marker) || labelled.has(marker);
    return {
      ...DISC,
      ...(named && {
        width: Math.max(DISC.width, estimateLabelWidth(name)),
        height: DISC.height + LABEL_HEIGHT,
      }),
      id,
      position,
      label: count > 1 ? t('map.sharedMarker', { name, others: count - 1 }) : name,
      level: isChosen(marker) ? LEVELS.chosen : LEVELS.marker,
      drawing: <MarkerDrawing marker={marker} chosen={isChosen(marker)} named={named} />,
      onPress: () => onChoose?.(marker),
    };
  });
}
