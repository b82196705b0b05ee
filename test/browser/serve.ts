// The process behind `startWorld`. It lives as long as its parent stays connected.
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../dev/databases';
import { startLocalServer } from '../../dev/local-server';
import { runCommand } from '../../server/src/command';
import { migrate } from '../support/database-template';
import { prepareTemplate, templateOf } from '../support/templates';

const env = { DATABASE_POOL_SIZE: '6', LOG_LEVEL: 'error' };

async function loadSample({ databaseUrl, mediaDir }) {
  console.log('Loading the sample world…');
  const { loadSampleWorld } = await import('../../dev/sample/world');
  const server = await startLocalServer({ databaseUrl, mediaDir, env });
  await loadSampleWorld(server.context).finally(server.stop);
}

const dismissed = Promise.race(['disconnect', 'SIGINT'].map((event) => once(process, event)));

await runCommand(async () => {
  const world = process.argv[2];
  const template = templateOf(world);
  await prepareTemplate(template, world === 'sample' ? loadSample : migrate);

  const databaseUrl = scratchDatabaseUrl();
  const mediaDir = await mkdtemp(join(tmpdir(), 'tarima-media-'));
  try {
    await Promise.all([
      createDatabase(databaseUrl, template.databaseUrl),
      cp(template.mediaDir, mediaDir, { recursive: true }),
    ]);
    const { url, inboxUrl, stop } = await startLocalServer({ databaseUrl, mediaDir, env });
    if (process.connected) process.send({ url, inboxUrl, databaseUrl });
    await dismissed;
    await stop();
  } finally {
    await Promise.all([dropDatabase(databaseUrl), rm(mediaDir, { recursive: true })]);
  }
  process.exit();
});
