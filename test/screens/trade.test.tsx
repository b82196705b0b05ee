import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { ApiError } from '@/services/api-error';
import { createThread } from '../stand-ins/chat-records';
import { buildConcertPost, buildListingPost } from '../stand-ins/posts';
import { aPage } from '../stand-ins/records';
import { openApp } from './open-app';

const listingPost = buildListingPost();
const concertPost = buildConcertPost();

test('a Marketplace link with an invalid filter keeps its valid ones', async () => {
  const listMarketplace = () => ({ ...aPage([listingPost]), corrected: null });
  const { api } = await openApp('/marketplace?condition=used&price_max=cheap', {
    answers: { listMarketplace },
  });

  expect(await screen.findByText('Timple')).toBeOnTheScreen();
  expect(api.listMarketplace.mock.lastCall[0].query).toEqual({ condition: 'used', cursor: '' });
});

test('a listing returns to its previous state if marking it sold fails', async () => {
  let rejectRequest;
  const { api } = await openApp('/my-listings', {
    answers: {
      listMyListings: () => aPage([listingPost]),
      setListingState: () => new Promise((_resolve, reject) => (rejectRequest = reject)),
    },
  });

  const states = within(await screen.findByLabelText('Availability'));
  const getStateControl = (name) => states.getByRole('radio', { name });

  fireEvent.press(getStateControl('Sold'));
  await waitFor(() => expect(getStateControl('Sold')).toBeChecked());
  await waitFor(() => expect(api.setListingState).toHaveBeenCalled());
  rejectRequest(new ApiError('unreachable'));

  await waitFor(() => expect(getStateControl('Available')).toBeChecked());
});

test("Chat in a listing's top bar opens a thread about it", async () => {
  const thread = createThread();
  const { api } = await openApp(`/post/${listingPost.id}`, {
    answers: { getPost: () => listingPost, openConversation: () => thread },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Chat' }));

  expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
  expect(api.openConversation).toHaveBeenCalledWith({
    body: { profile_id: listingPost.author.id, post_id: listingPost.id },
  });
});

test('a sold listing offers no chat', async () => {
  const soldPost = { ...listingPost, listing: { ...listingPost.listing, state: 'sold' } };
  await openApp(`/post/${soldPost.id}`, { answers: { getPost: () => soldPost } });

  await screen.findByText('Sold');

  expect(screen.queryByRole('button', { name: /^(Chat|Message seller)$/ })).toBeNull();
});

test("a date filter's chip names a year other than the current one", async () => {
  await openApp('/concerts?from=2099-04-03');

  expect(await screen.findByText('From 3 Apr 2099')).toBeOnTheScreen();
});

test('Add to calendar hands the calendar file to the share sheet', async () => {
  const text = 'BEGIN:VCALENDAR\r\nEND:VCALENDAR';
  const { sharing } = await openApp(`/post/${concertPost.id}`, {
    answers: { getPost: () => concertPost, getConcertCalendar: () => text },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Add to calendar' }));

  const expected = { name: 'concert.ics', mimeType: 'text/calendar', text };
  await waitFor(() => expect(sharing.shareText).toHaveBeenCalledWith(expected));
});

test("a concert's venue opens in the platform's maps", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openApp(`/post/${concertPost.id}`, { answers: { getPost: () => concertPost } });

  fireEvent.press(await screen.findByRole('button', { name: 'Show on a map' }));

  const expected = Platform.select({
    ios: 'https://maps.apple.com/?ll=28.48,-16.31&q=Aguere',
    android: 'geo:0,0?q=28.48,-16.31',
  });
  expect(openUrl).toHaveBeenCalledWith(expected);
});
