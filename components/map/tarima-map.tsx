import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import {
  Platform,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { onDemand } from '@/components/ui';
import { themedStyles } from '@/contexts/theme';
import { createChunk } from '@/hooks/use-chunk';
import type { Size } from '@/utils/map-view';
import type { MapProps } from './map-props';

/** Google's map crashes an Android app that was built without a key for it. */
export const HAS_MAP =
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.androidMap === true;

const SizedMap = onDemand(
  createChunk(() => import('./sized-map')),
  (chunk) => chunk.SizedMap,
);

interface TarimaMapProps extends MapProps {
  label: string;
  /** Must give the map a height. */
  style: StyleProp<ViewStyle>;
}

/** The app's one map: a pin to move, a still picture of a place, or a search's markers. */
export function TarimaMap({ label, style, ...map }: TarimaMapProps): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<Size>();
  if (!HAS_MAP) return null;

  function measure({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // In a browser, a screen has no size while another lies over it.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View
      accessible={map.still}
      role={map.still ? 'img' : 'group'}
      aria-label={label}
      onLayout={measure}
      style={[styles.frame, map.still && styles.still, style]}
    >
      {size && <SizedMap size={size} {...map} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.containerLow },
  still: { pointerEvents: 'none' },
}));
