import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { restoreBackup } from '../../../server/src/backup/backup';
import { acquireBackupLock } from '../../../server/src/backup/lock';
import { withClient } from '../../../server/src/database/connect';
import { enqueue } from '../../../server/src/jobs/job';
import { unlockStaleJobs } from '../../../server/src/jobs/unlock-stale-jobs';
import { removeOrphanedFile } from '../../../server/src/media/jobs';
import { storageKey } from '../../../server/src/media/storage-key';
import { toRefusal } from '../../../server/src/to-refusal';
import { fixturePath, storedFiles } from '../../support/media';
import { testServer } from '../../support/server';

const server = await testServer();
const { db, context } = server;
const { settings, storage } = context;
const deployment = { databaseUrl: settings.DATABASE_URL, storage };

async function createBackupDirectory(dumpName) {
  const directory = join(settings.MEDIA_DIR, randomUUID());
  await mkdir(directory);
  await writeFile(join(directory, dumpName), '');
  return directory;
}

test.each([
  ['3 minutes', false],
  ['10 seconds', true],
])('a job that was locked %s ago stays locked: %s', async (lockAge, expected) => {
  const key = randomUUID();
  await enqueue(db, removeOrphanedFile, { file_id: key }, { key, runAt: new Date('2099-01-01') });
  await db.query(
    'UPDATE graphile_worker._private_jobs SET locked_by = key, locked_at = now() - $2::interval WHERE key = $1',
    [key, lockAge],
  );

  await unlockStaleJobs.run(context);
  const sql = 'SELECT locked_at IS NOT NULL AS is_locked FROM graphile_worker.jobs WHERE key = $1';
  expect(await db.query(sql, [key])).toEqual([{ is_locked: expected }]);
});

test.each([
  ['a deadlock', '40P01', 503],
  ['a write to a standby', '25006', 503],
  ['a division by zero', '22012', 500],
])('%s (SQLSTATE %s) gets status %i', async (_name, sqlState, expected) => {
  const error = await db
    .query(`DO $$ BEGIN RAISE SQLSTATE '${sqlState}'; END $$`)
    .catch((cause) => cause);
  expect(toRefusal(error, context.log.child({}, { level: 'silent' })).status).toBe(expected);
});

test('the removal of a file is postponed while a backup runs', async () => {
  const file_id = randomUUID();
  const key = storageKey(file_id, 'full');
  await storage.save(key, fixturePath('audio.mp3'));

  await withClient(settings.DATABASE_URL, async (client) => {
    await acquireBackupLock(client);
    await removeOrphanedFile.run(context, { file_id });
  });
  expect(await storedFiles(server)).toContain(key);
  const queued = `SELECT 1 FROM graphile_worker._private_jobs WHERE payload ->> 'file_id' = $1`;
  expect(await db.query(queued, [file_id])).toHaveLength(1);
});

test('an interrupted backup is not restored', async () => {
  const directory = await createBackupDirectory('database.dump.partial');
  await expect(restoreBackup(deployment, directory)).rejects.toThrow('holds no complete backup');
});

test('a backup is not restored into a database that has tables', async () => {
  const directory = await createBackupDirectory('database.dump');
  await expect(restoreBackup(deployment, directory)).rejects.toThrow('The database has tables');
});
