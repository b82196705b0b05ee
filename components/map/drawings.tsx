import { COUNT_LIMIT, type ProfileType, type SearchMarker } from '@tarima/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { TYPE_ICONS } from '@/constants/icons';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { gradientOf, translucent } from '@/utils/colors';
import { shortCount } from '@/utils/formats';

// Every drawing has a fixed size on the map, so its text does not follow the system's.

const PIN = { head: 44, stem: 10, foot: 10 };
export const PIN_SIZE = {
  width: PIN.head,
  height: PIN.head + PIN.stem + PIN.foot,
  anchor: PIN.head + PIN.stem + PIN.foot / 2,
};

export function PinDrawing({ type }: { type: ProfileType }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={[styles.disc, styles.pinHead]}>
        <Icon name={TYPE_ICONS[type]} tone="onPrimary" />
      </View>
      <View style={styles.pinStem} />
      <View style={styles.pinFoot} />
    </View>
  );
}

interface MarkerDrawingProps {
  marker: SearchMarker;
  chosen: boolean;
  named: boolean;
}

export function MarkerDrawing({ marker, chosen, named }: MarkerDrawingProps): ReactNode {
  const styles = useStyles();
  const [backgroundColor] = gradientOf(marker.type);
  return (
    <View style={styles.column}>
      <View style={styles.disc}>
        <View
          style={[styles.disc, styles.marker, { backgroundColor }, chosen && styles.chosenMarker]}
        >
          <Icon
            name={TYPE_ICONS[marker.type]}
            size={chosen ? 24 : 18}
            tone={chosen ? 'onPrimary' : 'onArtwork'}
          />
        </View>
        {marker.count > 1 && (
          <View style={styles.count}>
            <Text variant="caption" weight="bold" tone="background" allowFontScaling={false}>
              {shortCount(marker.count)}
            </Text>
          </View>
        )}
      </View>
      {named && (
        <View style={[styles.name, chosen && styles.chosenName]}>
          <Text
            variant="caption"
            tone={chosen ? 'onPrimary' : 'text'}
            numberOfLines={1}
            allowFontScaling={false}
          >
            {marker.display_name}
          </Text>
        </View>
      )}
    </View>
  );
}

export function ClusterDrawing({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.disc, styles.halo]}>
      <View style={[styles.disc, styles.cluster]}>
        <Text
          variant={count < COUNT_LIMIT ? 'label' : 'caption'}
          weight="bold"
          tone="onPrimary"
          allowFontScaling={false}
        >
          {shortCount(count)}
        </Text>
      </View>
    </View>
  );
}

export function OriginDrawing(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.disc, styles.halo]}>
      <View style={styles.origin} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { width: '100%', alignItems: 'center' },
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  halo: { backgroundColor: translucent(colors.primary, 0.25) },
  cluster: { width: 34, height: 34, backgroundColor: colors.primary },
  origin: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.onArtwork,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  marker: {
    width: 34,
    height: 34,
    borderWidth: 2,
    borderColor: colors.onArtwork,
    borderRadius: radius.md,
  },
  chosenMarker: { width: 42, height: 42, backgroundColor: colors.primary },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
  name: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.sm,
    backgroundColor: translucent(colors.background, 0.85),
  },
  chosenName: { backgroundColor: colors.primary },
  pinHead: { borderRadius: radius.lg, backgroundColor: colors.primary },
  pinStem: { width: 3, height: PIN.stem, backgroundColor: colors.primary },
  pinFoot: {
    width: PIN.foot,
    height: PIN.foot,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radius.full,
  },
}));
