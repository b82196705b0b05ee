import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Storage } from './storage';

export function createDiskStorage(directory: string): Storage {
  // Keys are random, so their first characters spread the files evenly over folders.
  const pathOf = (key: string): string => join(directory, key.slice(0, 3), key);

  return {
    async save(key, localPath) {
      await mkdir(dirname(pathOf(key)), { recursive: true });
      await pipeline(createReadStream(localPath), createWriteStream(pathOf(key), { flush: true }));
    },

    async read(key, range) {
      const file = await stat(pathOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      });
      if (!file) return null;
      const length = range ? range.end - range.start + 1 : file.size;
      return { stream: createReadStream(pathOf(key), range), length };
    },

    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
