import type { Position } from '@tarima/contract';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMap, { Marker, type LatLng, type Region } from 'react-native-maps';
import { useTheme } from '@/contexts/theme';
import { edgesOf, TILE_SIZE, ZOOM, type Camera, type MapView } from '@/utils/map-view';
import type { Spot, SurfaceProps } from './map-props';

const toLatLng = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });
const toPosition = ({ latitude, longitude }: LatLng): Position => ({
  lat: latitude,
  lng: longitude,
});

function regionOf(view: MapView): Region {
  const [west, south, east, north] = edgesOf(view);
  return {
    ...toLatLng(view.centre),
    latitudeDelta: north - south,
    longitudeDelta: Math.min(east - west, 359),
  };
}

function cameraOf(region: Region, width: number): Camera {
  // Google's map gives a negative span across the antimeridian.
  const span = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return { centre: toPosition(region), zoom: Math.log2((360 * width) / (span * TILE_SIZE)) };
}

/** How closely a pin is shown at first. */
export function usePinZoom(): number {
  return ZOOM.street;
}

/** Apple's map on iOS, and Google's on Android. */
export function Surface({ ref, view, still, spots, onRest, onPress }: SurfaceProps): ReactNode {
  const scheme = useTheme().dark ? 'dark' : 'light';
  const map = useRef<NativeMap>(null);
  const [initialRegion] = useState(() => regionOf(view));
  useImperativeHandle(ref, () => ({
    moveTo: (camera) => map.current?.animateToRegion(regionOf({ ...view, ...camera })),
  }));

  return (
    <NativeMap
      ref={map}
      initialRegion={initialRegion}
      userInterfaceStyle={scheme}
      liteMode={still}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => onRest(cameraOf(region, view.width))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress(toPosition(nativeEvent.coordinate));
      }}
      style={StyleSheet.absoluteFill}
    >
      {spots.map((spot) => (
        <SpotMarker key={spot.id} {...spot} />
      ))}
    </NativeMap>
  );
}

function SpotMarker({ width, height, anchor, onPress, onDrop, ...spot }: Spot): ReactNode {
  return (
    <Marker
      coordinate={toLatLng(spot.position)}
      // Google's map reads the first of these, and Apple's the second.
      anchor={{ x: 0.5, y: anchor / height }}
      centerOffset={{ x: 0, y: height / 2 - anchor }}
      zIndex={spot.level}
      accessibilityLabel={spot.label}
      stopPropagation
      onPress={onPress}
      draggable={Boolean(onDrop)}
      onDragEnd={({ nativeEvent }) => onDrop?.(toPosition(nativeEvent.coordinate))}
    >
      <View collapsable={false} style={{ width, height }}>
        {spot.drawing}
      </View>
    </Marker>
  );
}
