import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** A camera animation completes at once. A test fires the other native events on `native-map`. */
export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion: props.onRegionChangeComplete }));
  return <View testID="native-map" {...props} />;
}

export function Marker(props) {
  return <View accessible {...props} />;
}
