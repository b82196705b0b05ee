import 'reflect-metadata';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { DataSource } from 'typeorm';
import { connectionOptions, withClient } from './database/connect';
import { ReadableNames } from './database/naming';
import { features } from './features';
import { IdempotencyKeyRow } from './http/idempotency-key.entity';
import { quietQueueLog } from './jobs/worker';
import { migrations } from './migrations';

const MIGRATION_LOCK = 7_270_001;

/** Connects and brings the schema up to date. Servers that start together take turns. */
export function openDatabase(databaseUrl: string, poolSize = 10): Promise<DataSource> {
  const connection = connectionOptions(databaseUrl);
  const dataSource = new DataSource({
    type: 'postgres',
    extra: { ...connection, idleTimeoutMillis: 300_000 },
    poolSize,
    entities: [IdempotencyKeyRow, ...features.flatMap((feature) => feature.entities ?? [])],
    migrations,
    namingStrategy: new ReadableNames(),
    uuidExtension: 'pgcrypto',
    installExtensions: false,
  });

  return withClient(databaseUrl, async (lockHolder) => {
    await lockHolder.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await dataSource.initialize();
    await migrateJobQueue({ connectionString: connection.connectionString, logger: quietQueueLog });
    await dataSource.runMigrations({ transaction: 'each' });
    return dataSource;
  });
}
