import type { Map as LeafletMap } from 'leaflet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useFormats } from '@/hooks/use-formats';
import { translucent } from '@/utils/colors';
import { roundDistance } from '@/utils/map-scale';
import { ZOOM } from '@/utils/map-view';
import type { SurfaceProps } from '../map-props';

const LONGEST_SCALE = 80;

interface ControlsProps extends Pick<SurfaceProps, 'view' | 'covered' | 'still'> {
  map: LeafletMap;
  /** Whose street tiles these are. */
  credit: string | undefined;
}

/** The scale, the credit and the zoom buttons, along the map's lower edge. */
export function Controls({ map, view, covered, still, credit }: ControlsProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const scale = roundDistance(view, LONGEST_SCALE);
  return (
    <View style={[styles.edge, { bottom: covered.bottom ?? 0 }]}>
      <View style={styles.legend}>
        <View style={styles.scale}>
          <View style={[styles.bar, { width: scale.length }]} />
          <Text variant="caption" tone="muted">
            {formats.distance(scale.km)}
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
  zoom: { borderRadius: radius.lg, backgroundColor: colors.containerHigh },
  step: { width: TOUCH_TARGET, height: TOUCH_TARGET },
}));
