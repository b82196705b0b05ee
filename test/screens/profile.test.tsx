import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform, RefreshControl } from 'react-native';
import { ApiError } from '@/services/api-error';
import { buildPost } from '../stand-ins/posts';
import { aPage, aProfile } from '../stand-ins/records';
import { findNativeMap, HAS_NATIVE_MAP } from './native-map';
import { openApp } from './open-app';

const VENUE = aProfile({
  type: 'venue',
  display_name: 'Zubia',
  address: 'Calle Ledesma 4',
  approximate: false,
  show_address: true,
  details: { phone: '+34 944 12 34 56' },
});

const openVenue = (answers) =>
  openApp(`/profile/${VENUE.id}`, { answers: { getProfile: () => VENUE, ...answers } });

test('Call dials the number of the place', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openVenue();
  fireEvent.press(await screen.findByLabelText('Call'));

  expect(openURL).toHaveBeenLastCalledWith('tel:+34944123456');
});

test('"Open in maps" opens the maps app of the platform', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openVenue();
  fireEvent.press(await screen.findByText('Open in maps'));

  const expected = Platform.select({
    ios: 'https://maps.apple.com/?ll=43.26,-2.93&q=Zubia',
    android: 'geo:0,0?q=43.26,-2.93',
  });
  expect(openURL).toHaveBeenLastCalledWith(expected);
});

test('Follow shows as Following before the server responds', async () => {
  await openVenue({ followProfile: () => new Promise(() => undefined) });
  fireEvent.press(await screen.findByText('Follow'));

  expect(await screen.findByText('Following')).toBeOnTheScreen();
});

test('pulling down shows an offer that was published meanwhile', async () => {
  const posts = [];
  await openVenue({
    listProfilePosts: ({ query }) => aPage(posts.filter(({ kind }) => kind === query.kind)),
  });
  await screen.findByText('Follow');

  const offer = { title: 'Free Mondays', valid_until: null, expired: false };
  posts.push(buildPost({ author: VENUE, kind: 'offer', offer }));
  // Feed stays mounted under the profile, with a control of its own.
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  expect(await screen.findByText('Free Mondays')).toBeOnTheScreen();
});

test('a profile that does not exist offers a way back', async () => {
  await openApp(`/profile/${VENUE.id}`);

  expect(await screen.findByText('Go back')).toBeOnTheScreen();
});

if (HAS_NATIVE_MAP) {
  test('the map of a place shows its pin and does not capture scrolling', async () => {
    await openVenue();

    expect(await findNativeMap('Map of where Zubia is')).toHaveProp('scrollEnabled', false);
    expect(screen.getByLabelText('Pin')).toHaveProp('coordinate', {
      latitude: 43.26,
      longitude: -2.93,
    });
  });
} else {
  test('without a maps key, a place shows its address and no map', async () => {
    await openVenue();

    expect(await screen.findByText('Calle Ledesma 4')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Map of where Zubia is')).toBeNull();
  });
}

test('a failure to load the latest ratings is shown in their section', async () => {
  await openVenue({
    getProfile: () => ({ ...VENUE, rating_avg: 4, rating_count: 1 }),
    listRatings: () => Promise.reject(new ApiError('malformed')),
  });

  expect(await screen.findByText('The latest ratings did not load.')).toBeOnTheScreen();
});
