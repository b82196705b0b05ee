import { randomBytes } from 'node:crypto';
import { DatabaseError, escapeIdentifier } from 'pg';
import { withClient } from '../server/src/database/connect';
import { DEVELOPMENT_DATABASE_URL } from '../server/src/database/development-mark';
import { SetupError } from '../server/src/setup-error';

const INSUFFICIENT_PRIVILEGE = '42501';

/** The development database or, given a name, a neighbour on the same PostgreSQL server. */
export function databaseUrl(name?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEVELOPMENT_DATABASE_URL);
  if (name) url.pathname = name;
  return url.href;
}

export function scratchDatabaseUrl(): string {
  return databaseUrl(`tarima_test_${randomBytes(6).toString('hex')}`);
}

function nameOf(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

/** Creates the database unless it exists, and says whether it did. */
export function createDatabase(url: string, templateUrl?: string): Promise<boolean> {
  return withClient(databaseUrl('postgres'), async (client) => {
    const name = nameOf(url);
    const existing = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
    if (existing.rowCount) return false;

    const template = escapeIdentifier(templateUrl ? nameOf(templateUrl) : 'template0');
    await client
      .query(`CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${template} ENCODING 'UTF8'`)
      .catch((cause: unknown) => {
        if (!(cause instanceof DatabaseError && cause.code === INSUFFICIENT_PRIVILEGE)) throw cause;
        throw new SetupError('The role in DATABASE_URL needs CREATEDB: grant it, or set another.');
      });
    return true;
  });
}

export async function dropDatabase(url: string): Promise<void> {
  await withClient(databaseUrl('postgres'), async (client) => {
    // WITH (FORCE) would fail on an autovacuum worker, which a plain role may not end.
    await client.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [nameOf(url)],
    );
    await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(nameOf(url))}`);
  });
}
