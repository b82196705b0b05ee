import { PICTURE_EDGES } from '@tarima/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { FRAME_QUALITY, FRAME_TIMEOUT_MS, getFrameTime } from '@/utils/video-frame';
import type { LocalPicture } from './media';

/** iOS generates no thumbnails until the player has loaded its source. */
function waitUntilReady(player: VideoPlayer): Promise<void> {
  if (player.status === 'readyToPlay') return Promise.resolve();
  return new Promise((resolve, reject) => {
    const timeoutError = new Error(`The video did not load within ${FRAME_TIMEOUT_MS} ms`);
    setTimeout(() => reject(timeoutError), FRAME_TIMEOUT_MS);
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(error?.message));
    });
  });
}

async function saveThumbnail(thumbnail: VideoThumbnail): Promise<LocalPicture> {
  const context = ImageManipulator.manipulate(thumbnail);
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: FRAME_QUALITY });
  for (const nativeObject of [image, context, thumbnail]) nativeObject.release();
  return { uri: saved.uri, width: saved.width, height: saved.height, mimeType: 'image/jpeg' };
}

export async function captureVideoFrame(uri: string): Promise<LocalPicture> {
  const player = createVideoPlayer(uri);
  try {
    await waitUntilReady(player);
    const [thumbnail] = await player.generateThumbnailsAsync([getFrameTime(player.duration)], {
      maxWidth: PICTURE_EDGES.full,
      maxHeight: PICTURE_EDGES.full,
    });
    if (!thumbnail) throw new Error(`No thumbnail was generated for ${uri}`);
    return await saveThumbnail(thumbnail);
  } finally {
    player.release();
  }
}
