import 'react-native-gesture-handler/jestSetup';

// Jest has no native side. These are the mocks that the libraries ship for it.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// These two ship no mocks.
jest.mock('expo-audio', () => jest.requireActual('./mocks/expo-audio'));
jest.mock('expo-video', () => jest.requireActual('./mocks/expo-video'));
