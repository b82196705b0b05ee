import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../context';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { SetupError } from '../setup-error';
import { blameStorage } from './failures';

/** Well above the request timeout, so that no upload in progress is this old. */
const SCRATCH_MAX_AGE_MS = 2 * 3_600_000;

/** Under `MEDIA_DIR`, because the system's temporary directory is often kept in memory. */
async function ensureScratchRoot({ MEDIA_DIR }: Settings): Promise<string> {
  const root = join(MEDIA_DIR, 'incoming');
  await mkdir(root, { recursive: true });
  return root;
}

function removeDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true, maxRetries: 3 });
}

/** Runs `work` with a directory for one upload, whose name starts with the current timestamp. */
export async function withScratchFolder<Result>(
  { settings, log }: Context,
  work: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await ensureScratchRoot(settings)
    .then((root) => mkdtemp(join(root, `${Date.now()}-`)))
    .catch(blameStorage(log));
  try {
    return await work(directory);
  } finally {
    await removeDirectory(directory);
  }
}

async function removeStaleDirectories(settings: Settings): Promise<void> {
  const root = await ensureScratchRoot(settings);
  const cutoff = Date.now() - SCRATCH_MAX_AGE_MS;
  for (const name of await readdir(root)) {
    if (Number.parseInt(name, 10) < cutoff) await removeDirectory(join(root, name));
  }
}

/**
 * Removes the partial uploads of a killed server, now and at intervals. This is a timer in every
 * process and not a queued job, because with `S3_URL` each machine has its own `MEDIA_DIR`.
 */
export async function startScratchCleanup(settings: Settings, log: Log): Promise<NodeJS.Timeout> {
  await removeStaleDirectories(settings).catch((cause: Error) => {
    throw new SetupError(`${cause.message}: set MEDIA_DIR to a writable directory.`, { cause });
  });
  return setInterval(() => {
    removeStaleDirectories(settings).catch((err: unknown) =>
      log.warn({ err }, 'scratch cleanup failed'),
    );
  }, SCRATCH_MAX_AGE_MS).unref();
}
