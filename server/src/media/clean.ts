import { fileTypeFromFile } from 'file-type';
import PQueue from 'p-queue';
import { Refusal } from '../refusal';
import { cleanImage } from './clean-image';
import { cleanRecording } from './clean-recording';
import { enforceLimits, type CleanedFile } from './cleaned-file';
import { blameUpload } from './failures';
import type { ReceivedFile } from './receive';

// As file-type names them, by their content.
const IMAGE_FORMATS = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif'];
const VIDEO_FORMATS = ['mp4', 'm4v', 'mov', '3gp', 'webm', 'mkv'];
const AUDIO_FORMATS = ['mp3', 'm4a', 'aac', 'wav', 'flac', 'ogg', 'oga', 'opus'];

// Uploads wait their turn on disk, which bounds memory. A picture never waits behind a video.
const images = new PQueue({ concurrency: 2 });
const recordings = new PQueue({ concurrency: 2 });

/** Judges a file by its content, never by its name, and refuses it or makes it fit to serve. */
export async function cleanUpload({ path, size }: ReceivedFile): Promise<CleanedFile> {
  if (size === 0) throw new Refusal('empty_file');
  const format = (await fileTypeFromFile(path).catch(blameUpload('damaged_file')))?.ext ?? '';

  if (IMAGE_FORMATS.includes(format)) {
    enforceLimits({ type: 'image', size_bytes: size });
    return images.add(() => cleanImage(path)).catch(blameUpload('damaged_file'));
  }
  if (VIDEO_FORMATS.includes(format) || AUDIO_FORMATS.includes(format)) {
    return recordings.add(() => cleanRecording(path, size)).catch(blameUpload('damaged_file'));
  }
  throw new Refusal('unsupported_file');
}
