import { randomUUID } from 'node:crypto';

const size = { width: 1200, height: 800 };

const createPicture = () => ({
  uri: `file:///cache/${randomUUID()}.jpg`,
  mimeType: 'image/jpeg',
  ...size,
});

/** Picks one local picture, and answers an upload with the file's own address. */
export function standInMedia() {
  return {
    pickPictures: jest.fn(async () => [createPicture()]),
    pickVideos: jest.fn(async () => []),
    pickAudioFiles: jest.fn(async () => []),
    captureVideoFrame: jest.fn(async () => createPicture()),
    upload: jest.fn(async ({ uri }) => ({
      type: 'image',
      id: randomUUID(),
      url: uri,
      thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
      color: '#336699',
      size_bytes: 50_000,
      duration_s: null,
      ...size,
    })),
  };
}
