import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { usePreferences } from '@/store/preferences';
import { aProfile } from '../stand-ins/records';
import { findNativeMap } from './native-map';
import { openApp } from './open-app';

// A build with a Google Maps key, so that Android has a map too.
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { extra: { androidMap: true } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

const buildMarker = (display_name, lat) => ({
  ...aProfile({ type: 'studio', display_name, lat, lng: -2.94, approximate: false }),
  count: 1,
});
const MARKERS = [buildMarker('Cinta', 43.26), buildMarker('Bobina', 43.28)];

async function openMap() {
  const listMarkers = () => ({ items: MARKERS, complete: true });
  await openApp('/discover?type=studio&view=map', { answers: { listMarkers } });
  return findNativeMap('Map of results');
}

const queryMarker = (name) => screen.queryByLabelText(name, { includeHiddenElements: true });

test('the chosen marker is mounted anew, after the others', async () => {
  await openMap();
  const [cinta, bobina] = [queryMarker('Cinta'), queryMarker('Bobina')];
  await act(async () => fireEvent.press(cinta));

  const markers = screen.getAllByLabelText(/^(Cinta|Bobina)$/);
  expect(markers.map((marker) => [cinta, bobina].indexOf(marker))).toEqual([1, -1]);
});

test('markers change only once no other screen covers the map', async () => {
  const map = await openMap();
  const distantRegion = { latitude: 0, longitude: 0, latitudeDelta: 1, longitudeDelta: 1 };
  await act(async () => router.push('/saved'));
  await act(async () => map.props.onRegionChangeComplete(distantRegion));
  expect(queryMarker('Cinta')).not.toBeNull();

  await act(async () => router.back());
  expect(queryMarker('Cinta')).toBeNull();
});

test('a change of theme creates the map anew, on the region that it showed', async () => {
  usePreferences.setState({ theme: 'light' });
  const region = { latitude: 40, longitude: -3, latitudeDelta: 1, longitudeDelta: 1 };
  fireEvent(await openMap(), 'regionChangeComplete', region);
  await act(async () => usePreferences.setState({ theme: 'charcoal' }));

  const { userInterfaceStyle, initialRegion } = screen.getByTestId('native-map').props;
  expect(userInterfaceStyle).toBe('dark');
  expect(initialRegion).toMatchObject({ latitude: 40, longitude: -3 });
});
