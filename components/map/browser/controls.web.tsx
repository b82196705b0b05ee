import type { Map as LeafletMap } from 'leaflet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { FLOATING_SHADOW, radius, space, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useFormats } from '@/hooks/use-formats';
import { translucent } from '@/utils/colors';
import { dotted } from '@/utils/formats';
import type { Box } from '@/utils/map-labels';
import { formatScaleDistance, roundDistance } from '@/utils/map-scale';
import { getAreaNames } from '@/utils/map-towns';
import { ZOOM } from '@/utils/map-view';
import type { SurfaceProps } from '../map-props';
import { CLOSEST_OUTLINE_ZOOM } from './outline-layer.web';
import { useMapTowns } from './use-map-towns.web';

const MAX_SCALE_WIDTH = 80;
/** With less of the map uncovered, the controls would hide the chosen marker. */
const MIN_UNCOVERED_HEIGHT = 200;
/** With their margins. */
const LEGEND_SIZE = { width: 150, height: 56 };
const ZOOM_BUTTONS_SIZE = { width: 60, height: 104 };

type Layout = Pick<SurfaceProps, 'view' | 'covered' | 'still'>;

/** The parts of the view that the controls, and whatever lies below them, hide. */
export function getControlBoxes({ view, covered, still }: Layout): Box[] {
  const { bottom = 0 } = covered;
  const baseline = view.height - bottom;
  const legend = { ...LEGEND_SIZE, x: LEGEND_SIZE.width / 2, y: baseline - LEGEND_SIZE.height / 2 };
  if (still) return [legend];
  return [
    legend,
    {
      ...ZOOM_BUTTONS_SIZE,
      x: view.width - ZOOM_BUTTONS_SIZE.width / 2,
      y: baseline - ZOOM_BUTTONS_SIZE.height / 2,
    },
    { x: view.width / 2, y: baseline + bottom / 2, width: view.width, height: bottom },
  ];
}

interface ControlsProps extends Layout {
  map: LeafletMap;
  /** Whose street tiles these are. */
  credit: string | undefined;
}

/** The scale, the credit and the zoom buttons, along the map's lower edge. */
export function Controls({ map, view, covered, still, credit }: ControlsProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const scale = roundDistance(view, MAX_SCALE_WIDTH);
  if (view.height - (covered.bottom ?? 0) < MIN_UNCOVERED_HEIGHT) return null;

  return (
    <View style={[styles.edge, { bottom: covered.bottom ?? 0 }]}>
      <View style={styles.legend}>
        {credit === undefined && !still && <AreaName view={view} />}
        <View style={styles.scale}>
          <View style={[styles.bar, { width: scale.length }]} />
          <Text variant="caption" tone="muted">
            {formatScaleDistance(scale.km, formats)}
          </Text>
        </View>
        {credit ? (
          <Text variant="caption" tone="muted">
            {credit}
          </Text>
        ) : null}
      </View>
      {!still && (
        <View style={styles.zoom}>
          <IconButton
            icon="add"
            label={t('map.zoomIn')}
            disabled={view.zoom >= ZOOM.closest}
            onPress={() => map.zoomIn()}
            style={styles.step}
          />
          <IconButton
            icon="remove"
            label={t('map.zoomOut')}
            disabled={view.zoom <= ZOOM.world}
            onPress={() => map.zoomOut()}
            style={styles.step}
          />
        </View>
      )}
    </View>
  );
}

/** Names the area at the centre, because a close view without streets may contain no label. */
function AreaName({ view }: Pick<Layout, 'view'>): ReactNode {
  const names = getAreaNames(useMapTowns(view), view.centre);
  if (view.zoom <= CLOSEST_OUTLINE_ZOOM || names.length === 0) return null;
  return (
    <Text variant="caption" weight="semibold" numberOfLines={1}>
      {dotted(...names)}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  edge: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: 12,
    pointerEvents: 'box-none',
  },
  legend: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: translucent(colors.background, 0.85),
  },
  scale: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.muted },
  zoom: {
    borderRadius: radius.lg,
    backgroundColor: colors.containerHigh,
    boxShadow: FLOATING_SHADOW,
  },
  step: { width: TOUCH_TARGET, height: TOUCH_TARGET },
}));
