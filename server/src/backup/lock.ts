import type { Client } from 'pg';
import type { EntityManager } from 'typeorm';

const BACKUP_LOCK = 7_270_002;

/** Holds the lock until `client` disconnects. No server removes a stored file meanwhile. */
export async function acquireBackupLock(client: Client): Promise<void> {
  await client.query('SELECT pg_advisory_lock($1)', [BACKUP_LOCK]);
}

export async function isBackupRunning(db: EntityManager): Promise<boolean> {
  const sql = 'SELECT 1 WHERE NOT pg_try_advisory_xact_lock_shared($1)';
  return (await db.query<unknown[]>(sql, [BACKUP_LOCK])).length > 0;
}
