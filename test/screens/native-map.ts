import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

// Tests configure no Google Maps key, so only iOS has a map.
export const HAS_NATIVE_MAP = Platform.OS === 'ios';

/** Gives the map labelled `label` its size, which Jest does not measure, and returns its native view. */
export async function findNativeMap(label) {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  fireEvent(await screen.findByLabelText(label), 'layout', { nativeEvent: { layout } });
  return screen.findByTestId('native-map');
}
