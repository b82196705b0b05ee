import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aProfile } from '../stand-ins/records';
import { findNativeMap, HAS_NATIVE_MAP } from './native-map';
import { openApp } from './open-app';

const POSITION = { lat: 43.26271, lng: -2.92528 };
const BILBAO = {
  id: 3128026,
  name: 'Bilbao',
  region: 'Biscay',
  country: 'ES',
  time_zone: 'Europe/Madrid',
  ...POSITION,
};

async function openForm(typeName) {
  const profiles = [];
  function createProfile({ body: { type, display_name } }) {
    profiles.push(aProfile({ type, display_name, own: true }));
    return profiles[0];
  }
  const services = await openApp('/', {
    profiles,
    whereabouts: { position: POSITION },
    answers: { createProfile, getNearestTown: () => ({ town: BILBAO }) },
  });
  fireEvent.press(await screen.findByLabelText(typeName));
  fireEvent.press(screen.getByText('Continue'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'La Ría');
  return services;
}

async function pressUseMyLocation() {
  fireEvent.press(screen.getByText('Location'));
  fireEvent.press(screen.getByText('Use my location'));
  await screen.findByLabelText('City: Bilbao');
}

/** Completes the form of a place, and returns the body of the request. */
async function submitPlace(api) {
  fireEvent.changeText(screen.getByLabelText('Address'), 'Calle Ledesma 4');
  fireEvent.press(screen.getByText('Finish'));
  await waitFor(() => expect(api.createProfile).toHaveBeenCalled());
  return api.createProfile.mock.lastCall[0].body;
}

test('a name alone completes a band and opens the feed', async () => {
  await openForm('Band');
  fireEvent.press(screen.getByText('Finish'));

  expect(await screen.findByText('Follow profiles or publish your first post')).toBeOnTheScreen();
});

test('a place without a city and an address is not sent', async () => {
  const { api } = await openForm('Recording studio');
  fireEvent.press(screen.getByText('Finish'));

  expect(await screen.findAllByText('This is required')).toHaveLength(2);
  expect(api.createProfile).not.toHaveBeenCalled();
});

test('"Use my location" sets the pin from a precise fix, and the nearest town', async () => {
  const { api, location } = await openForm('Recording studio');
  await pressUseMyLocation();

  expect(location.locate).toHaveBeenCalledWith({ ask: true, precise: true });
  expect(await submitPlace(api)).toMatchObject({ ...POSITION, town_id: BILBAO.id });
});

if (HAS_NATIVE_MAP) {
  test('dragging the native pin sets the coordinates', async () => {
    const { api } = await openForm('Recording studio');
    await pressUseMyLocation();
    await findNativeMap('Map');
    const coordinate = { latitude: 43.2700049, longitude: -2.94 };
    fireEvent(screen.getByLabelText('Pin'), 'dragEnd', { nativeEvent: { coordinate } });

    expect(await submitPlace(api)).toMatchObject({ lat: 43.27, lng: -2.94 });
  });
}
