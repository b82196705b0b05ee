// A browser moves the page for its keyboard and sends no keyboard events, so plain views suffice.
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

const CLOSED_KEYBOARD = { isVisible: false, height: 0 };

export function useKeyboardState<Value>(select: (state: typeof CLOSED_KEYBOARD) => Value): Value {
  return select(CLOSED_KEYBOARD);
}

export function useReanimatedKeyboardAnimation(): { height: SharedValue<number> } {
  return { height: useSharedValue(0) };
}
