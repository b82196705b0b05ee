import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { deviceLocation } from '@/services/device-location';
import { FIX_TIMEOUT_MS } from '@/services/location';

jest.mock('expo-location');
jest.useFakeTimers();

const REFUSED = { granted: false, canAskAgain: false };

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

test('a stored refusal is final on iOS, but on Android may be an expired one-time grant', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(REFUSED);

  const expected = { obstacle: Platform.OS === 'ios' ? 'blocked' : 'denied' };
  expect(await deviceLocation.locate()).toEqual(expected);
});

test('a request that the system refuses for good is blocked', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(REFUSED);

  expect(await deviceLocation.locate({ ask: true })).toEqual({ obstacle: 'blocked' });
});

test('a position that never arrives times out', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = deviceLocation.locate();
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);

  expect(await result).toEqual({ obstacle: 'no_fix' });
});
