import AsyncStorage from '@react-native-async-storage/async-storage';
import { fieldProblem, MEDIA_LIMITS } from '@tarima/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '@/services/api-error';
import { deleteLocalAccountData } from '@/store/account-data';
import { saveDraft, useOutbox } from '@/store/outbox';
import { createDraft } from '@/utils/draft';
import { createEditValues } from '@/utils/post-form-defaults';
import { buildPost } from '../stand-ins/posts';
import { aProfile, aUser } from '../stand-ins/records';
import { fileUris } from './mocks/expo-file-system';
import { openApp } from './open-app';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mocks/bottom-sheet'));
jest.mock('expo-file-system', () => jest.requireActual('./mocks/expo-file-system'));

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const readStoredOutbox = async () => JSON.parse(await AsyncStorage.getItem('tarima.outbox'));

async function addPhoto() {
  await pressButton('Add photos');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Photo 1' });
  await screen.findByRole('button', { name: 'Send for review', disabled: false });
}

beforeEach(() => {
  fileUris.clear();
  useOutbox.setState({ drafts: [] });
});

test('a photo is uploaded from the document directory, and kept while its post is unsent', async () => {
  const createPost = () => Promise.reject(new ApiError('unreachable'));
  const { media } = await openApp('/compose?kind=photo', { answers: { createPost } });
  await addPhoto();
  await pressButton('Send for review');

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  const [{ uri }] = media.upload.mock.lastCall;
  expect(uri).toMatch(/^file:\/\/\/documents\/drafts\/.+\.jpg$/);
  expect([...fileUris]).toEqual([uri]);
});

test('a video over 100 MB is refused before it is stored', async () => {
  const { media } = await openApp('/compose?kind=video');
  const size_bytes = MEDIA_LIMITS.video.bytes + 1;
  media.pickVideos.mockResolvedValue([{ uri: 'file:///cache/gig.mp4', size_bytes }]);
  await pressButton('Add a video');
  await pressButton('Use the camera');

  expect(await screen.findByText('A video can be up to 100 MB')).toBeOnTheScreen();
  expect(fileUris.size).toBe(0);
});

test("a refused draft opens with the server's problem at its field", async () => {
  const refusal = new ApiError('invalid', { 'offer.title': fieldProblem('too_long', 5) });
  await openApp('/compose?kind=offer', { answers: { createPost: () => Promise.reject(refusal) } });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Half price');
  await pressButton('Send for review');
  await pressButton('Fix');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half price');
  expect(await screen.findByRole('alert', { name: 'Use at most 5 characters' })).toBeOnTheScreen();
});

test('Publish on an own profile posts as that profile, not as the acting one', async () => {
  const user = aUser();
  const venue = aProfile({ user_id: user.id, own: true, type: 'venue' });
  const studio = aProfile({
    user_id: user.id,
    own: true,
    type: 'studio',
    display_name: 'Tape Room',
  });
  await openApp(`/profile/${studio.id}`, {
    user,
    profiles: [venue, studio],
    answers: { getProfile: () => studio },
  });
  await pressButton('Publish');
  await pressButton('Text');

  expect(await screen.findByLabelText('Posting as: Tape Room')).toBeOnTheScreen();
});

test('typed text is stored at once, with the version of the draft format', async () => {
  await openApp('/compose?kind=text');
  fireEvent.changeText(await screen.findByLabelText('Your post'), 'Half a thought');

  expect(await readStoredOutbox()).toMatchObject({
    version: 1,
    state: { drafts: [{ status: 'editing', values: { body: 'Half a thought' } }] },
  });
});

test('deleting a post discards its unsent edit', async () => {
  const user = aUser();
  const author = aProfile({ user_id: user.id, own: true });
  const post = buildPost({ author });
  await openApp(`/post/${post.id}`, { user, profiles: [author], answers: { getPost: () => post } });
  await pressButton('More options');
  const values = createEditValues(post, author);
  act(() => saveDraft(createDraft({ id: 'edit', userId: user.id, editedPost: post, values })));

  await pressButton('Delete');
  await screen.findByText('Delete this post?');
  await pressButton('Delete');

  await waitFor(() => expect(useOutbox.getState().drafts).toEqual([]));
});

test("a deleted account's drafts and files leave the device", async () => {
  const { store } = await openApp('/compose?kind=photo');
  await addPhoto();
  expect(fileUris.size).toBe(1);
  await act(async () => deleteLocalAccountData(store.user.id));

  expect((await readStoredOutbox()).state.drafts).toEqual([]);
  expect(fileUris.size).toBe(0);
});
