import { toRadians, type MapTown, type Position } from '@tarima/contract';
import type { Map as LeafletMap } from 'leaflet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { radius } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useFormats } from '@/hooks/use-formats';
import type { Formats } from '@/utils/formats';
import {
  areOverlapping,
  estimateLabelWidth,
  LABEL_HEIGHT,
  placeLabels,
  type Box,
} from '@/utils/map-labels';
import { formatScaleDistance } from '@/utils/map-scale';
import { pointIn, positionIn, type MapView } from '@/utils/map-view';
import type { Spot, SurfaceProps } from '../map-props';
import { boxOf, LEVELS } from '../spots';
import { getControlBoxes } from './controls.web';
import { SpotMarkers } from './spot-markers.web';

export const RING_NUMBERS = [1, 2, 3];
/** In degrees clockwise from north, in order of preference. */
const RING_LABEL_BEARINGS = [135, 225, 45, 315, 90, 270, 180, 0];
const MIN_CITY_POPULATION = 300_000;
const DOT_SIZE = 5;
/** The distance from a town's centre to its name when a marker lies on that centre. */
const MARKER_GAP = 26;
/** Vertical space around a name, which also keeps other names off its dot. */
const NAME_MARGIN = 4;

const TEXT_PROPS = {
  city: { variant: 'label', weight: 'semibold' },
  town: { variant: 'caption', tone: 'muted' },
  district: { variant: 'caption', tone: 'muted', weight: 'regular' },
  ring: { variant: 'caption', tone: 'primary' },
} as const;

interface Rings {
  centre: Position;
  /** The gap between two rings, in kilometres and in points. */
  km: number;
  length: number;
}

interface Label {
  id: string;
  kind: keyof typeof TEXT_PROPS;
  text: string;
  candidates: Box[];
  dotPosition?: Position;
}

/** Copies of `box` below, above, right and left of its own centre, each `gap` away from it. */
function getAdjacentBoxes(box: Box, gap: number): Box[] {
  const offsetX = box.width / 2 + gap;
  const offsetY = box.height / 2 + gap;
  return [
    { ...box, y: box.y + offsetY },
    { ...box, y: box.y - offsetY },
    { ...box, x: box.x + offsetX },
    { ...box, x: box.x - offsetX },
  ];
}

function createTownLabel(town: MapTown, view: MapView, markerBoxes: readonly Box[]): Label {
  const kind = town.kind === 'town' && town.population >= MIN_CITY_POPULATION ? 'city' : town.kind;
  const label = { id: `town ${town.id}`, kind, text: town.name } as const;
  const point = pointIn(view, town);
  const textBox = { ...point, width: estimateLabelWidth(town.name), height: LABEL_HEIGHT };
  const marginBox = { ...textBox, height: LABEL_HEIGHT + 2 * NAME_MARGIN };
  const adjacentBoxes = getAdjacentBoxes(marginBox, 0);
  if (kind === 'district') return { ...label, candidates: [textBox, ...adjacentBoxes] };

  const dotBox = { ...point, width: DOT_SIZE, height: DOT_SIZE };
  const isUnderMarker = markerBoxes.some((box) => areOverlapping(box, dotBox));
  if (!isUnderMarker) return { ...label, candidates: adjacentBoxes, dotPosition: town };

  // Several towns can lie under one marker, and a small one's name would mislabel it.
  return { ...label, candidates: kind === 'city' ? getAdjacentBoxes(marginBox, MARKER_GAP) : [] };
}

function createRingLabels({ centre, km, length }: Rings, view: MapView, formats: Formats): Label[] {
  const { x, y } = pointIn(view, centre);
  return RING_NUMBERS.map((number) => {
    const text = formatScaleDistance(number * km, formats);
    const candidates = RING_LABEL_BEARINGS.map(toRadians).map((bearing) => ({
      x: x + number * length * Math.sin(bearing),
      y: y - number * length * Math.cos(bearing),
      width: estimateLabelWidth(text),
      height: LABEL_HEIGHT,
    }));
    return { id: `ring ${number}`, kind: 'ring', text, candidates };
  });
}

function isInsideView({ x, y, width, height }: Box, view: MapView): boolean {
  const fitsHorizontally = x >= width / 2 && x <= view.width - width / 2;
  return fitsHorizontally && y >= height / 2 && y <= view.height - height / 2;
}

interface BaseLabelsProps extends Pick<SurfaceProps, 'view' | 'spots' | 'covered' | 'still'> {
  map: LeafletMap;
  rings: Rings | null;
  /** In order of priority. */
  towns: readonly MapTown[];
}

/** Place names and ring distances, wherever the markers and the controls leave room. */
export function BaseLabels({ map, rings, towns, spots, ...layout }: BaseLabelsProps): ReactNode {
  const { view } = layout;
  const formats = useFormats();
  const styles = useStyles();
  const markerBoxes = spots.map((spot) => boxOf(spot, view));
  const labels = [
    ...towns.map((town) => createTownLabel(town, view, markerBoxes)),
    ...(rings ? createRingLabels(rings, view, formats) : []),
  ].map((label) => ({
    ...label,
    candidates: label.candidates.filter((box) => isInsideView(box, view)),
  }));
  const obstacles = [...markerBoxes, ...getControlBoxes(layout)];
  const placed = placeLabels(labels, obstacles);

  const texts = placed.map(({ id, kind, text, box }): Spot => ({
    id,
    position: positionIn(view, box),
    width: box.width,
    height: LABEL_HEIGHT,
    anchor: LABEL_HEIGHT / 2,
    level: LEVELS.ground,
    drawing: (
      <Text
        centered
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          styles.text,
          kind === 'ring' && styles.ring,
          kind === 'district' && styles.district,
        ]}
        {...TEXT_PROPS[kind]}
      >
        {text}
      </Text>
    ),
  }));
  const dots = placed.flatMap(({ id, dotPosition }): Spot | [] =>
    dotPosition
      ? {
          id: `${id} dot`,
          position: dotPosition,
          width: DOT_SIZE,
          height: DOT_SIZE,
          anchor: DOT_SIZE / 2,
          level: LEVELS.ground,
          drawing: <View style={styles.dot} />,
        }
      : [],
  );
  return <SpotMarkers map={map} view={view} spots={[...dots, ...texts]} />;
}

const useStyles = themedStyles((colors) => ({
  text: { flex: 1, lineHeight: LABEL_HEIGHT },
  district: { fontSize: 10, letterSpacing: 0.5, textTransform: 'uppercase' },
  ring: { borderRadius: radius.full, backgroundColor: colors.containerLow },
  dot: { flex: 1, borderRadius: radius.full, backgroundColor: colors.outline },
}));
