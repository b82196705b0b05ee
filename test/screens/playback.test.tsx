import Slider from '@react-native-community/slider';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { endSession } from '@/store/session';
import { buildMedia, buildPost } from '../stand-ins/posts';
import { aPage } from '../stand-ins/records';
import { openApp } from './open-app';

const [firstTrack, secondTrack, cover] = ['audio', 'audio', 'image'].map(buildMedia);
const POSTS = [
  buildPost({ kind: 'audio', body: 'Azoteas', media: [firstTrack, secondTrack, cover] }),
  buildPost({ kind: 'video', media: [buildMedia('video')] }),
  buildPost({ kind: 'video', media: [buildMedia('video')] }),
];

const getDock = () => within(screen.getByLabelText('Now playing'));

/** Plays the first track from Feed, and returns the native player, which has not loaded it yet. */
async function startAudio() {
  await openApp('/', { answers: { listFeed: () => aPage(POSTS), getPost: () => POSTS[0] } });
  fireEvent.press((await screen.findAllByLabelText('Play'))[0]);
  await waitFor(() => expect(createAudioPlayer).toHaveBeenCalled());
  return createAudioPlayer.mock.results[0].value;
}

function startVideo() {
  fireEvent.press(screen.getAllByLabelText('Play video, 0:08')[0]);
  return screen.findByTestId('video-view');
}

beforeEach(() => createAudioPlayer.mockClear());

test('audio is set up for the background and the lock screen', async () => {
  const audio = await startAudio();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(audio.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: '1. Azoteas', artist: 'Los Vencejos', artworkUrl: `${cover.url}?size=medium` },
    { showSeekBackward: true, showSeekForward: true },
  );
});

test('the next track replaces a finished one in the same native player', async () => {
  const audio = await startAudio();

  await act(async () => audio.emitStatus({ didJustFinish: true }));

  expect(audio.replace).toHaveBeenCalledWith({ uri: secondTrack.url });
  expect(getDock().getByText('2. Azoteas')).toBeOnTheScreen();
});

test('after the last track the player pauses at its start', async () => {
  const audio = await startAudio();
  await act(async () => audio.emitStatus({ didJustFinish: true }));
  await act(async () => audio.emitStatus({ currentTime: 184 }));

  await act(async () => audio.emitStatus({ didJustFinish: true }));

  expect(audio.seekTo).toHaveBeenCalledWith(0);
  expect(getDock().getByLabelText('Play')).toBeOnTheScreen();
});

test('a track that never loads fails after a timeout, and can be retried', async () => {
  const audio = await startAudio();

  await act(() => jest.advanceTimersByTimeAsync(20_000));
  fireEvent.press(getDock().getByLabelText('Retry'));

  await waitFor(() => expect(audio.replace).toHaveBeenCalledWith({ uri: firstTrack.url }));
});

test("a screen reader's adjustment of the slider seeks", async () => {
  const audio = await startAudio();
  fireEvent.press(screen.getByLabelText('Open the player: 1. Azoteas'));
  await screen.findByLabelText('Back 10 seconds');

  fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', 3);

  await waitFor(() => expect(audio.seekTo).toHaveBeenCalledWith(3));
});

test('a video pauses the audio', async () => {
  const audio = await startAudio();

  const view = await startVideo();

  expect(view.props.player.play).toHaveBeenCalled();
  expect(audio.playing).toBe(false);
});

test('audio that resumes after a video restores the exclusive session on iOS', async () => {
  const audio = await startAudio();
  await startVideo();
  setAudioModeAsync.mockClear();

  fireEvent.press(getDock().getByLabelText('Play'));

  await waitFor(() => expect(audio.playing).toBe(true));
  const modes = setAudioModeAsync.mock.calls.map(([mode]) => mode.interruptionMode);
  expect(modes).toEqual(Platform.OS === 'ios' ? ['doNotMix'] : []);
});

test('a second video replaces the first', async () => {
  await startAudio();
  await startVideo();

  const view = await startVideo();

  expect(view.props.player.source).toBe(POSTS[2].media[0].url);
});

test('resuming audio from the lock screen stops the video', async () => {
  const audio = await startAudio();
  await startVideo();

  audio.playing = true;
  await act(async () => audio.emitStatus());

  expect(screen.queryByTestId('video-view')).toBeNull();
});

test('a video stops when another screen opens', async () => {
  await startAudio();
  await startVideo();

  fireEvent.press(screen.getAllByLabelText('Comment, 0 comments')[0]);

  await screen.findByText('Comments');
  expect(screen.queryByTestId('video-view', { includeHiddenElements: true })).toBeNull();
});

test('signing out stops the audio and clears the lock screen', async () => {
  const audio = await startAudio();

  await act(async () => endSession());

  await waitFor(() => expect(audio.release).toHaveBeenCalled());
  expect(audio.playing).toBe(false);
  expect(audio.clearLockScreenControls).toHaveBeenCalled();
});
