import { createVideoPlayer } from 'expo-video';
import { captureVideoFrame } from '@/services/video-frame';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const saveAsync = async () => ({ uri: 'file:///cache/frame.jpg', width: 1280, height: 720 });
  const renderAsync = async () => ({ saveAsync, release: jest.fn() });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ renderAsync, release: jest.fn() }) },
  };
});

/** Like the iOS player, it generates no thumbnails before `finishLoading()`. */
function createLoadingPlayer() {
  let listener;
  const player = {
    status: 'loading',
    duration: 30,
    release: jest.fn(),
    addListener: (_event, callback) => (listener = callback),
    generateThumbnailsAsync: async () =>
      player.status === 'readyToPlay' ? [{ release: jest.fn() }] : [],
    finishLoading() {
      player.status = 'readyToPlay';
      listener({ status: 'readyToPlay' });
    },
  };
  createVideoPlayer.mockReturnValue(player);
  return player;
}

beforeEach(() => jest.useFakeTimers());

test('a frame is saved once the player has loaded the video', async () => {
  const player = createLoadingPlayer();
  const capture = captureVideoFrame('file:///cache/gig.mp4');

  player.finishLoading();

  expect(await capture).toMatchObject({ uri: 'file:///cache/frame.jpg', mimeType: 'image/jpeg' });
});

test('a video that never loads times out and frees its player', async () => {
  const player = createLoadingPlayer();
  const capture = captureVideoFrame('file:///cache/gig.mp4');

  jest.advanceTimersByTime(10_000);

  await expect(capture).rejects.toThrow('did not load');
  expect(player.release).toHaveBeenCalled();
});
