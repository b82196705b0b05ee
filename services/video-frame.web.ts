import { PICTURE_EDGES } from '@tarima/contract';
import { FRAME_QUALITY, FRAME_TIMEOUT_MS, getFrameTime } from '@/utils/video-frame';
import type { LocalPicture } from './media';

const MIME_TYPE = 'image/jpeg';

function loadFrame(video: HTMLVideoElement, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error(`No frame was decoded from ${uri}`));
    setTimeout(fail, FRAME_TIMEOUT_MS);
    video.onerror = fail;
    video.onloadedmetadata = () => {
      video.currentTime = getFrameTime(video.duration);
    };
    video.onseeked = () => resolve();
    video.src = uri;
  });
}

async function saveCurrentFrame(video: HTMLVideoElement): Promise<LocalPicture> {
  const scale = Math.min(1, PICTURE_EDGES.full / Math.max(video.videoWidth, video.videoHeight));
  const width = Math.round(video.videoWidth * scale);
  const height = Math.round(video.videoHeight * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(video, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: MIME_TYPE, quality: FRAME_QUALITY });
  return { uri: URL.createObjectURL(blob), mimeType: MIME_TYPE, width, height };
}

export async function captureVideoFrame(uri: string): Promise<LocalPicture> {
  const video = document.createElement('video');
  video.preload = 'auto';
  try {
    await loadFrame(video, uri);
    return await saveCurrentFrame(video);
  } finally {
    // Frees the decoder, and stops reading from a URL that the caller may revoke.
    video.removeAttribute('src');
    video.load();
  }
}
