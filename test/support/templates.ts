import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, databaseUrl, dropDatabase } from '../../dev/databases';
import { withClient } from '../../server/src/database/connect';
import { isReusing, versionOf } from './reuse';

const PREFIX = 'tarima_template_';
const KEPT_UNUSED_MS = 60 * 60_000;
const SOURCES = {
  empty: ['server/src/migrations'],
  sample: ['server/src/migrations', 'dev/sample'],
};

function templateNamed(name) {
  const folder = join(tmpdir(), name);
  return {
    name,
    folder,
    databaseUrl: databaseUrl(name),
    mediaDir: join(folder, 'media'),
    /** Written once the template is complete, and again at each use. */
    stamp: join(folder, 'used'),
  };
}

/** The database and files of the `empty` or the `sample` world, of which tests take copies. */
export const templateOf = (world) =>
  templateNamed(`${PREFIX}${world}_${versionOf(SOURCES[world])}`);

async function drop(template) {
  await dropDatabase(template.databaseUrl);
  await rm(template.folder, { recursive: true, force: true });
}

/** Has `fill` make the template unless it is there. Processes that ask together take turns. */
export function prepareTemplate(template, fill) {
  return withClient(databaseUrl('postgres'), async (lockHolder) => {
    await lockHolder.query('SELECT pg_advisory_lock(hashtext($1))', [template.name]);
    const existing = await lockHolder.query('SELECT FROM pg_database WHERE datname = $1', [
      template.name,
    ]);
    if (!existing.rowCount || !existsSync(template.stamp)) {
      await drop(template);
      await createDatabase(template.databaseUrl);
      await mkdir(template.mediaDir, { recursive: true });
      await fill(template).catch(async (error) => {
        await drop(template);
        throw error;
      });
    }
    await writeFile(template.stamp, '');
  });
}

/** Ends a run: drops its templates or, when reusing, only those that nothing has used lately. */
export async function releaseTemplates(templates) {
  for (const template of isReusing() ? await unusedTemplates() : templates) await drop(template);
}

async function unusedTemplates() {
  const unused = [];
  for (const name of await readdir(tmpdir())) {
    if (!name.startsWith(PREFIX)) continue;
    const template = templateNamed(name);
    const { mtimeMs } = await stat(existsSync(template.stamp) ? template.stamp : template.folder);
    if (Date.now() - mtimeMs > KEPT_UNUSED_MS) unused.push(template);
  }
  return unused;
}
