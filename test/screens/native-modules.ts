import { Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

// Jest has no native side. These are the mocks that the libraries ship for it.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// These ship no mocks.
jest.mock('expo-audio', () => jest.requireActual('./mocks/expo-audio'));
jest.mock('expo-video', () => jest.requireActual('./mocks/expo-video'));
jest.mock('react-native-maps', () => jest.requireActual('./mocks/react-native-maps'));

// expo-router's test renderer installs Reanimated's mock, which lacks a hook that toasts call.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

// jest-expo's mock of `randomUUID` returns undefined.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

// On Android alone, the date picker requires its native modules as soon as it is imported.
if (Platform.OS === 'android') {
  jest.doMock('@react-native-community/datetimepicker', () => ({
    DateTimePickerAndroid: { open: jest.fn() },
  }));
}

// jest-expo's mock has only the functions that iOS has.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));
