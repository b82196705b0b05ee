import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { assignMarkerKeys } from '@/utils/map-marker-keys';
import type { Spot } from '../map-props';
import { toLatLng, toPosition } from './coordinates';

/** Android reads `zIndex` once, and redraws a marker's bitmap only when its layout changes. */
function addIdentity(spot: Spot): Spot & { identity: string } {
  return { ...spot, identity: [spot.id, spot.level, spot.height, spot.label].join() };
}

export function SpotMarkers({ spots }: { spots: readonly Spot[] }): ReactNode {
  // Android detaches the map of a covered screen, and then loses track of removed markers.
  const isFocused = useIsFocused();
  const [renderedSpots, setRenderedSpots] = useState(spots);
  const [markers, setMarkers] = useState(() => assignMarkerKeys([], spots.map(addIdentity)));
  if (isFocused && spots !== renderedSpots) {
    setRenderedSpots(spots);
    setMarkers(assignMarkerKeys(markers, spots.map(addIdentity)));
  }
  return markers.map((marker) => <SpotMarker key={marker.key} spot={marker} />);
}

function SpotMarker({ spot }: { spot: Spot }): ReactNode {
  const { width, height, anchor, onPress, onDrop } = spot;
  return (
    <Marker
      coordinate={toLatLng(spot.position)}
      // Google's map reads `anchor`, and Apple's `centerOffset`.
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
