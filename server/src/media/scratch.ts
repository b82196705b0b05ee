import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../context';
import type { Settings } from '../settings';
import { blameStorage } from './failures';

/** Under `MEDIA_DIR`, because the system's temporary folder is often kept in memory. */
async function scratchRoot({ MEDIA_DIR }: Settings): Promise<string> {
  const root = join(MEDIA_DIR, 'incoming');
  await mkdir(root, { recursive: true });
  return root;
}

function removeFolder(folder: string): Promise<void> {
  return rm(folder, { recursive: true, force: true, maxRetries: 3 });
}

/** Lends a folder for one upload, named after the moment that it began. */
export async function withScratchFolder<Result>(
  { settings, log }: Context,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await scratchRoot(settings)
    .then((root) => mkdtemp(join(root, `${Date.now()}-`)))
    .catch(blameStorage(log));
  try {
    return await work(folder);
  } finally {
    await removeFolder(folder);
  }
}

/** Clears what a server that was killed in the middle of an upload left behind. */
export async function removeScratchFolders(settings: Settings, begunBefore: Date): Promise<void> {
  const root = await scratchRoot(settings);
  for (const name of await readdir(root)) {
    if (Number.parseInt(name, 10) < begunBefore.getTime()) await removeFolder(join(root, name));
  }
}
