import { readdir, readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

export const fixturePath = (name) => fileURLToPath(new URL(`../fixtures/${name}`, import.meta.url));
export const fixture = (name) => readFile(fixturePath(name));

/** A picture of one colour, still to be encoded: `canvas().png().toBuffer()`. */
export function canvas({ width = 64, height = 48, background = '#c83232' } = {}) {
  return sharp({ create: { width, height, background, channels: 4 } });
}

const SAMPLES = {
  image: () => canvas().jpeg().toBuffer(),
  video: () => fixture('video.webm'),
  audio: () => fixture('audio.mp3'),
};

/**
 * Uploads given bytes, or a small `'image'`, `'video'` or `'audio'`, and gives its `Media`.
 * Everything is sent as a JPEG, because the server must go by content alone.
 */
export async function upload(client, file = 'image', headers = {}) {
  const bytes = typeof file === 'string' ? await SAMPLES[file]() : await file;
  const body = new FormData();
  body.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'canción.jpg');
  return client.uploadMedia({ body, headers });
}

export async function download(url) {
  const response = await fetch(url);
  if (!response.ok)
    throw Object.assign(new Error(`Cannot download ${url}`), { status: response.status });
  return Buffer.from(await response.arrayBuffer());
}

/** The name of every file on a test server's disk. Removal is a job, so use `expect.poll`. */
export async function storedFiles(server) {
  const { MEDIA_DIR } = server.context.settings;
  const entries = await readdir(MEDIA_DIR, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
