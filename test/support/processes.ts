import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { onTestFinished } from 'vitest';
import { startChildServer } from '../../bench/harness/child-server';
import { bundleServer } from '../../scripts/lib/bundles';

const SHARED = ['DATABASE_URL', 'SECRET_KEY', 'SMTP_URL', 'MAIL_FROM', 'MEDIA_DIR'];
const CUT = 'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = $1';

/** The production build, in processes of its own on a test server's database, until the test ends. */
export async function serverProcesses(server, count) {
  const name = `server-${randomUUID()}`;
  const folder = `var/${name}`;
  await bundleServer(folder);
  onTestFinished(() => rm(folder, { recursive: true }));

  const settings = {
    ...Object.fromEntries(SHARED.map((key) => [key, server.context.settings[key]])),
    DATABASE_POOL_SIZE: '4',
    PGAPPNAME: name,
  };
  const start = () => startChildServer([`${folder}/main.js`], settings, onTestFinished);
  return {
    processes: await Promise.all(Array.from({ length: count }, start)),
    /** Ends every database connection of these processes, and says how many there were. */
    cutDatabase: async () => (await server.db.query(CUT, [name])).length,
  };
}
