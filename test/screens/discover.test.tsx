import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '@/services/api-error';
import { aPage, aProfile } from '../stand-ins/records';
import { findNativeMap, HAS_NATIVE_MAP } from './native-map';
import { openApp } from './open-app';

const POSITION = { lat: 43.26, lng: -2.93 };
const STUDIO = aProfile({
  type: 'studio',
  display_name: 'Cinta',
  lat: 43.27,
  lng: -2.94,
  approximate: false,
  distance_km: 1.4,
});

const RESULTS_PAGE = {
  ...aPage([STUDIO]),
  order: 'city',
  city: 'Bilbao',
  currency: null,
  corrected: null,
  recognised: [],
  named: [],
  loosen: [],
};

const answers = {
  searchProfiles: () => RESULTS_PAGE,
  countProfiles: () => ({ count: 0 }),
  listMarkers: () => ({ items: [{ ...STUDIO, count: 1 }], complete: true }),
  listSavedPlaceIds: () => ({ ids: [] }),
};

const getLastQuery = (route) => route.mock.lastCall[0].query;

test('a tile searches its type from the device position', async () => {
  const { api } = await openApp('/discover', { answers, whereabouts: { position: POSITION } });
  fireEvent.press(await screen.findByLabelText('Studios'));

  expect(await screen.findByText('Cinta')).toBeOnTheScreen();
  expect(getLastQuery(api.searchProfiles)).toMatchObject({ type: 'studio', ...POSITION });
});

test('location permission is requested only when Enable is pressed', async () => {
  const { location } = await openApp('/discover?type=studio', { answers });
  const permissionRequest = expect.objectContaining({ ask: true });
  const enableButton = await screen.findByText('Enable');
  expect(location.locate).not.toHaveBeenCalledWith(permissionRequest);

  fireEvent.press(enableButton);
  await waitFor(() => expect(location.locate).toHaveBeenCalledWith(permissionRequest));
});

test('the banner opens the system settings when permission cannot be requested again', async () => {
  const { location } = await openApp('/discover?type=studio', {
    answers,
    whereabouts: { obstacle: 'blocked' },
  });
  fireEvent.press(await screen.findByText(/^Open settings$/i));

  expect(location.openSettings).toHaveBeenCalledWith('blocked');
});

test('results are listed under an explanation when the location fix times out', async () => {
  await openApp('/discover?type=studio', { answers, whereabouts: { obstacle: 'no_fix' } });

  expect(await screen.findByText('Your position could not be found')).toBeOnTheScreen();
  expect(await screen.findByText('Cinta')).toBeOnTheScreen();
});

test('a failed search is repeated by Retry', async () => {
  const searchProfiles = jest
    .fn(answers.searchProfiles)
    .mockRejectedValueOnce(new ApiError('malformed'));
  await openApp('/discover?type=studio', { answers: { ...answers, searchProfiles } });
  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByText('Cinta')).toBeOnTheScreen();
});

if (HAS_NATIVE_MAP) {
  test('the native map starts on a region that contains the results', async () => {
    await openApp('/discover?type=studio&view=map', {
      answers,
      whereabouts: { position: POSITION },
    });
    const region = (await findNativeMap('Map of results')).props.initialRegion;

    expect(Math.abs(STUDIO.lat - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
    expect(Math.abs(STUDIO.lng - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
    expect(region.longitudeDelta).toBeLessThan(0.1);
  });

  test('pressing a native marker shows its card', async () => {
    await openApp('/discover?type=studio&view=map', { answers });
    await findNativeMap('Map of results');
    fireEvent.press(screen.getByLabelText('Cinta'));

    expect(await screen.findByLabelText('Save Cinta')).toBeOnTheScreen();
  });

  test('"Search this area" sends the bounds of a native region across the antimeridian', async () => {
    const { api } = await openApp('/discover?type=studio&view=map', { answers });
    const region = { latitude: 0, longitude: 180, latitudeDelta: 3, longitudeDelta: -358 };
    fireEvent(await findNativeMap('Map of results'), 'regionChangeComplete', region);
    fireEvent.press(await screen.findByText('Search this area'));

    const expected = [179, -1.54, -179, 1.54].map((degrees) => expect.closeTo(degrees));
    await waitFor(() => expect(getLastQuery(api.listMarkers).bounds).toEqual(expected));
  });
} else {
  test('without a maps key, a link to the map shows the list', async () => {
    await openApp('/discover?type=studio&view=map', { answers });

    expect(await screen.findByText('Cinta')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Map/)).toBeNull();
  });
}
