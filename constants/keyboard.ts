import { Platform } from 'react-native';

/**
 * Dragging a list closes the keyboard, which on an iPhone has no key for that. react-native-web
 * would blur the input on programmatic scrolls too.
 */
export const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';
