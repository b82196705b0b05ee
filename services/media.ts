import type { Media } from '@tarima/contract';
import type { CallOptions } from './api';

export type MediaSource = 'library' | 'camera';

/** A file on this device. In a browser its address lasts only as long as the page. */
export interface LocalFile {
  readonly uri: string;
  readonly mimeType: string;
}

export interface LocalPicture extends LocalFile {
  readonly width: number;
  readonly height: number;
}

/** A video or an audio file. A measure that the picker does not report is undefined. */
export interface LocalRecording extends LocalFile {
  readonly fileName?: string;
  readonly size_bytes?: number;
  readonly duration_s?: number;
  readonly width?: number;
  readonly height?: number;
}

export interface UploadOptions extends Pick<CallOptions, 'signal' | 'idempotencyKey'> {
  /** From 0 to 1. */
  readonly onProgress?: (progress: number) => void;
}

export class CameraRefused extends Error {}

export class FileMissingError extends Error {
  constructor(fileKey: string) {
    super(`No draft file has the key ${fileKey}`);
  }
}

/** Files on their way from the device to the server. */
export interface MediaService {
  /** Upright and no larger than the server keeps. Empty when the member backs out. */
  pickPictures(source: MediaSource, limit: number): Promise<LocalPicture[]>;
  pickVideos(source: MediaSource, limit: number): Promise<LocalRecording[]>;
  pickAudioFiles(limit: number): Promise<LocalRecording[]>;
  /** A JPEG of an early frame. Rejects if this device cannot decode the video at `uri`. */
  captureVideoFrame(uri: string): Promise<LocalPicture>;
  upload(file: LocalFile, options?: UploadOptions): Promise<Media>;
}
