import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { BackHandler } from 'react-native';
import { ApiError } from '@/services/api-error';
import { buildPost } from '../stand-ins/posts';
import { aPage, aProfile, aUser } from '../stand-ins/records';
import { openApp } from './open-app';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mocks/bottom-sheet'));

const TYPED_TEXT = 'Not finished yet';
const REASON_LABEL = 'Or in your own words';

const admin = aUser({ role: 'admin' });
const post = buildPost();

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function typeText(label) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, TYPED_TEXT));
}

async function openReportSheet() {
  await pressButton('More options');
  await pressButton('Report');
}

const openPost = () => openApp(`/post/${post.id}`, { answers: { getPost: () => post } });

function openQueue() {
  const answers = { listQueue: () => aPage([{ ...post, status: 'pending' }]) };
  return openApp('/admin/queue', { user: admin, answers });
}

function openRatings() {
  const profile = aProfile();
  return openApp(`/profile/${profile.id}/ratings`, { answers: { getProfile: () => profile } });
}

function openTickets() {
  const member = { ...aUser(), profiles: [] };
  const ticket = {
    id: randomUUID(),
    user_id: member.id,
    subject: 'Wrong pin',
    message: 'Our venue is on the wrong street.',
    status: 'open',
    admin_reply: null,
    answered_at: null,
    created_at: member.created_at,
    member,
  };
  return openApp('/admin/tickets', {
    user: admin,
    answers: { listTickets: () => aPage([ticket]) },
  });
}

async function openRepostNoteSheet() {
  await pressButton(/^Repost, /);
  await pressButton(/^Repost with a note/);
}

test.each([
  ['report', openPost, openReportSheet, REASON_LABEL],
  ['rejection', openQueue, () => pressButton('Reject'), REASON_LABEL],
  ['ticket reply', openTickets, () => pressButton('Reply'), 'Your reply'],
  ['rating', openRatings, () => pressButton('Rate'), 'How was it? (optional)'],
  ['repost note', openPost, openRepostNoteSheet, 'Your note'],
])('closing a typed %s asks for confirmation', async (_name, openScreen, openSheet, label) => {
  await openScreen();
  await openSheet();
  await typeText(label);

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(TYPED_TEXT, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a sheet without input closes at once', async () => {
  await openPost();
  await openReportSheet();

  await pressButton('Close');

  expect(screen.queryByLabelText(REASON_LABEL)).toBeNull();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('the hardware back button asks for confirmation', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openPost();
  await openReportSheet();
  await typeText(REASON_LABEL);

  const [, handleBackPress] = addListener.mock.lastCall;
  await act(async () => handleBackPress());

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a sheet reopens empty after Discard', async () => {
  await openPost();
  await openReportSheet();
  await typeText(REASON_LABEL);
  await pressButton('Close');

  await pressButton('Discard');
  await openReportSheet();

  expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue('');
});

test('a typed rejection keeps its text if the request fails', async () => {
  const { api } = await openQueue();
  api.rejectPost.mockRejectedValue(new ApiError('unreachable'));
  await pressButton('Reject');
  await typeText(REASON_LABEL);

  fireEvent(screen.getByLabelText(REASON_LABEL), 'submitEditing');

  await waitFor(() => expect(api.rejectPost).toHaveBeenCalled());
  const sheet = within(screen.getByLabelText('Reject this post'));
  expect(await sheet.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(sheet.getByLabelText(REASON_LABEL)).toHaveDisplayValue(TYPED_TEXT);
});
