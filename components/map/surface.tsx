import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import NativeMap from 'react-native-maps';
import { useTheme } from '@/contexts/theme';
import { ZOOM } from '@/utils/map-view';
import type { SurfaceProps } from './map-props';
import { toCamera, toPosition, toRegion } from './native/coordinates';
import { SpotMarkers } from './native/spot-markers';

/** How closely a pin is shown at first. */
export function usePinZoom(): number {
  return ZOOM.street;
}

/** Apple's map on iOS, and Google's on Android. */
export function Surface(props: SurfaceProps): ReactNode {
  // Android applies the colour scheme and the markers' colours only when it creates them.
  return <ThemedSurface key={useTheme().colors.background} {...props} />;
}

function ThemedSurface({ ref, view, still, spots, onRest, onPress }: SurfaceProps): ReactNode {
  const { dark } = useTheme();
  const map = useRef<NativeMap>(null);
  const [initialRegion, setInitialRegion] = useState(() => toRegion(view));

  useImperativeHandle(ref, () => ({
    moveTo(camera) {
      const region = toRegion({ ...view, ...camera });
      // A map that is still loading drops the animation, and a loaded one ignores `initialRegion`.
      setInitialRegion(region);
      map.current?.animateToRegion(region);
    },
  }));

  return (
    <NativeMap
      ref={map}
      initialRegion={initialRegion}
      // Android ignores this if `liteMode` is passed, even as false.
      userInterfaceStyle={dark ? 'dark' : 'light'}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Otherwise a tap on a business that Google labels does not reach `onPress`.
      poiClickEnabled={false}
      onRegionChangeComplete={(region) => onRest(toCamera(region, view.width))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress(toPosition(nativeEvent.coordinate));
      }}
      style={StyleSheet.absoluteFill}
    >
      <SpotMarkers spots={spots} />
    </NativeMap>
  );
}
