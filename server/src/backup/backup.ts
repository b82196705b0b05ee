import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, opendir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { PICTURE_SIZES } from '@tarima/contract';
import type { Client } from 'pg';
import { withClient } from '../database/connect';
import type { MediaRow } from '../media/media.entity';
import { storageKey } from '../media/storage-key';
import { SetupError } from '../setup-error';
import type { Storage } from '../storage/storage';
import { acquireBackupLock } from './lock';
import { runPostgresTool } from './postgres-tool';

const DUMP_NAME = 'database.dump';
const FILES_NAME = 'files';

/** The database and the file store of one deployment. */
export interface Deployment {
  readonly databaseUrl: string;
  readonly storage: Storage;
}

export interface BackupResult {
  readonly fileCount: number;
  /** Keys that the database references and the store does not hold. */
  readonly missingKeys: readonly string[];
}

/** Yields the storage key of every file that a media row references. Needs an open transaction. */
async function* listReferencedKeys(client: Client): AsyncGenerator<string> {
  await client.query('DECLARE files CURSOR FOR SELECT DISTINCT file_id, type FROM media');
  for (;;) {
    const { rows } =
      await client.query<Pick<MediaRow, 'file_id' | 'type'>>('FETCH 1000 FROM files');
    if (rows.length === 0) return;
    for (const { file_id, type } of rows) {
      const sizes = type === 'image' ? PICTURE_SIZES : (['full'] as const);
      yield* sizes.map((size) => storageKey(file_id, size));
    }
  }
}

async function copyFiles(
  client: Client,
  storage: Storage,
  directory: string,
): Promise<BackupResult> {
  const missingKeys: string[] = [];
  let fileCount = 0;
  for await (const key of listReferencedKeys(client)) {
    const file = await storage.read(key);
    if (file) {
      await pipeline(file.stream, createWriteStream(join(directory, key)));
      fileCount += 1;
    } else {
      missingKeys.push(key);
    }
  }
  return { fileCount, missingKeys };
}

/** Copies one snapshot of the database and the files that it references, while the servers run. */
export function createBackup(
  { databaseUrl, storage }: Deployment,
  directory: string,
): Promise<BackupResult> {
  const dumpPath = join(directory, DUMP_NAME);
  const partialPath = `${dumpPath}.partial`;

  return withClient(databaseUrl, async (client) => {
    if (existsSync(directory)) throw new SetupError(`${directory} exists: name a new directory.`);
    await mkdir(join(directory, FILES_NAME), { recursive: true, mode: 0o700 });

    await acquireBackupLock(client);
    await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
    const { rows } = await client.query<{ id: string }>('SELECT pg_export_snapshot() AS id');
    const options = ['--format=custom', '--no-unlogged-table-data', `--snapshot=${rows[0]?.id}`];
    await runPostgresTool('pg_dump', databaseUrl, [...options, `--file=${partialPath}`]);
    const result = await copyFiles(client, storage, join(directory, FILES_NAME));

    // The dump gets its name last, so an interrupted backup cannot be taken for a complete one.
    await rename(partialPath, dumpPath);
    return result;
  });
}

/** Restores into an empty database, and into any store: it need not be the kind that was backed up. */
export function restoreBackup(
  { databaseUrl, storage }: Deployment,
  directory: string,
): Promise<void> {
  const dumpPath = join(directory, DUMP_NAME);

  return withClient(databaseUrl, async (client) => {
    if (!existsSync(dumpPath)) throw new SetupError(`${directory} holds no complete backup.`);
    const tables = await client.query(`SELECT FROM pg_tables WHERE schemaname = 'public'`);
    if (tables.rowCount)
      throw new SetupError('The database has tables: set DATABASE_URL to an empty one.');

    for await (const { name } of await opendir(join(directory, FILES_NAME))) {
      await storage.save(name, join(directory, FILES_NAME, name));
    }
    const options = ['--single-transaction', '--no-owner', '--no-privileges', '--no-comments'];
    await runPostgresTool('pg_restore', databaseUrl, [...options, dumpPath]);
    // A dump carries no planner statistics.
    await client.query('ANALYZE');
  });
}
