import { loadEnvFile } from '../../server/src/command';
import { openDatabase } from '../../server/src/data-source';
import { prepareTemplate, releaseTemplates, templateOf } from './templates';

export async function migrate({ databaseUrl }) {
  await (await openDatabase(databaseUrl)).destroy();
}

/** Migrates one database for the whole run. Each test file works on its own clone. */
export default async function setup(project) {
  loadEnvFile();
  const template = templateOf('empty');
  await prepareTemplate(template, migrate);
  project.provide('templateUrl', template.databaseUrl);
  return () => releaseTemplates([template]);
}
