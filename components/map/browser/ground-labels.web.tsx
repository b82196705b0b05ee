import { EARTH_RADIUS_KM, toRadians, type MapTown, type Position } from '@tarima/contract';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui';
import type { Tone } from '@/constants/themes';
import type { FontWeight } from '@/constants/typography';
import type { Formats } from '@/utils/formats';
import { LABEL_HEIGHT, labelsWithRoom, labelWidth } from '@/utils/map-labels';
import type { MapView } from '@/utils/map-view';
import type { Spot } from '../map-props';
import { boxOf, LEVELS } from '../spots';

export const RINGS = [1, 2, 3];
const KM_PER_DEGREE = EARTH_RADIUS_KM * toRadians(1);
const CITY_POPULATION = 500_000;
/** Clear space around a name, which keeps a crowded region readable. */
const AIR = 14;

interface Ground {
  view: MapView;
  rings: { hub: Position; km: number } | null;
  /** The largest first. */
  towns: readonly MapTown[];
  spots: readonly Spot[];
  formats: Formats;
}

function wordsAt(
  id: string,
  position: Position,
  words: string,
  look: { tone: Tone; weight?: FontWeight },
): Spot {
  return {
    id,
    position,
    width: labelWidth(words),
    height: LABEL_HEIGHT,
    anchor: LABEL_HEIGHT / 2,
    level: LEVELS.ground,
    drawing: (
      <Text variant="caption" centered numberOfLines={1} style={styles.words} {...look}>
        {words}
      </Text>
    ),
  };
}

/** The distances of the rings and the names of towns, wherever the markers leave room. */
export function groundLabels({ view, rings, towns, spots, formats }: Ground): Spot[] {
  const distances = RINGS.flatMap((ring) => {
    if (!rings) return [];
    const km = ring * rings.km;
    const south = { lat: rings.hub.lat - km / KM_PER_DEGREE, lng: rings.hub.lng };
    return {
      ...wordsAt(`ring ${ring}`, south, formats.distance(km), { tone: 'primary' }),
      anchor: LABEL_HEIGHT,
    };
  });
  const names = towns.map((town) =>
    wordsAt(
      `town ${town.id}`,
      town,
      town.name,
      town.population >= CITY_POPULATION
        ? { tone: 'text', weight: 'semibold' }
        : { tone: 'muted', weight: 'regular' },
    ),
  );
  const labels = [...distances, ...names].map((spot) => {
    const box = boxOf(spot, view);
    return { spot, box: { ...box, height: box.height + AIR } };
  });
  const taken = spots.map((spot) => boxOf(spot, view));
  return labelsWithRoom(labels, taken).map(({ spot }) => spot);
}

const styles = StyleSheet.create({
  words: { flex: 1, lineHeight: LABEL_HEIGHT },
});
