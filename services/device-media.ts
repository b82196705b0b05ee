import { routes, type Media } from '@tarima/contract';
import type { AxiosInstance } from 'axios';
import { createFilePart } from './file-part';
import type { MediaService } from './media';

/** Long enough for the largest video on a poor connection. */
const UPLOAD_TIMEOUT_MS = 20 * 60_000;

export function createMedia(http: AxiosInstance): MediaService {
  return {
    pickPictures: async (source, limit) => (await import('./picker')).pickPictures(source, limit),
    pickVideos: async (source, limit) => (await import('./picker')).pickVideos(source, limit),
    pickAudioFiles: async (limit) => (await import('./picker')).pickAudioFiles(limit),
    captureVideoFrame: async (uri) => (await import('./video-frame')).captureVideoFrame(uri),

    async upload(file, { signal, idempotencyKey, onProgress } = {}) {
      const form = new FormData();
      form.append('file', await createFilePart(file));
      const response = await http.post<Media>(routes.uploadMedia.path, form, {
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': idempotencyKey },
        onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(1, progress)),
      });
      return response.data;
    },
  };
}
