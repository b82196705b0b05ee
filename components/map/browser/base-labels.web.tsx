import { toRadians, type MapTown, type Position } from '@tarima/contract';
import type { Map as LeafletMap } from 'leaflet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { radius } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useFormats } from '@/hooks/use-formats';
import type { Formats } from '@/utils/formats';
import { estimateLabelWidth, LABEL_HEIGHT, placeLabels, type Box } from '@/utils/map-labels';
import { formatScaleDistance } from '@/utils/map-scale';
import { pointIn, positionIn, ZOOM, type MapView } from '@/utils/map-view';
import type { Spot, SurfaceProps } from '../map-props';
import { boxOf, LEVELS } from '../spots';
import { getControlBoxes } from './controls.web';
import { SpotMarkers } from './spot-markers.web';

export const RING_NUMBERS = [1, 2, 3];
/** In degrees clockwise from north, in order of preference. */
const RING_LABEL_BEARINGS = [135, 225, 45, 315, 90, 270, 180, 0];
const MIN_CITY_POPULATION = 300_000;
const DOT_SIZE = 5;

/** The vertical offsets that a name tries. Only a city's name moves far enough to clear a marker. */
const NAME_OFFSETS = { city: [14, -14, 36, -36, 58, -58], town: [13, -13], district: [0, 16, -16] };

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

function createTownLabel(town: MapTown, view: MapView): Label {
  const kind = town.kind === 'town' && town.population >= MIN_CITY_POPULATION ? 'city' : town.kind;
  const { x, y } = pointIn(view, town);
  const size = { width: estimateLabelWidth(town.name), height: LABEL_HEIGHT };
  return {
    id: `town ${town.id}`,
    kind,
    text: town.name,
    candidates: NAME_OFFSETS[kind].map((offset) => ({ ...size, x, y: y + offset })),
    dotPosition: kind === 'district' ? undefined : town,
  };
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
  const labels = [
    ...towns
      .filter(({ kind }) => kind === 'town' || view.zoom >= ZOOM.town)
      .map((town) => createTownLabel(town, view)),
    ...(rings ? createRingLabels(rings, view, formats) : []),
  ].map((label) => ({
    ...label,
    candidates: label.candidates.filter((box) => isInsideView(box, view)),
  }));
  const obstacles = [...spots.map((spot) => boxOf(spot, view)), ...getControlBoxes(layout)];
  const placed = placeLabels(labels, obstacles);

  const texts = placed.map(({ id, kind, text, box }): Spot => ({
    id,
    position: positionIn(view, box),
    width: box.width,
    height: box.height,
    anchor: box.height / 2,
    level: LEVELS.ground,
    drawing: (
      <Text
        centered
        numberOfLines={1}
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
