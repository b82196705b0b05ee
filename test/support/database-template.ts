import { randomBytes } from 'node:crypto';
import { createDatabase, databaseUrl, dropDatabase } from '../../dev/databases';
import { loadEnvFile } from '../../server/src/command';
import { openDatabase } from '../../server/src/data-source';

/** Migrates one database for the whole run. Each test file works on its own clone. */
export default async function setup(project) {
  loadEnvFile();
  const url = databaseUrl(`tarima_test_${randomBytes(4).toString('hex')}`);
  await createDatabase(url);
  try {
    await (await openDatabase(url)).destroy();
  } catch (error) {
    await dropDatabase(url);
    throw error;
  }
  project.provide('templateUrl', url);
  return () => dropDatabase(url);
}
