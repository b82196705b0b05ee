import { fork } from 'node:child_process';
import { once } from 'node:events';
import { withClient } from '../../server/src/database/connect';

export const SERVER_BUILD = 'var/browser-server';

async function emptyTables(sql) {
  const tables = await sql(`
    SELECT oid::regclass::text AS name FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND pg_relation_size(oid) = 0`);
  return tables.map(({ name }) => name);
}

/**
 * Starts the real server on a copy of the `empty` or the `sample` world. It has a process of its
 * own, because Playwright cannot compile TypeORM's decorators.
 */
export async function startWorld(world) {
  const child = fork(`${SERVER_BUILD}/serve.js`, [world], { execArgv: ['--enable-source-maps'] });
  const exited = once(child, 'exit');
  const [{ url, inboxUrl, databaseUrl }] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('The server did not start: see its output above.'))),
  ]);

  const sql = (query, values) =>
    withClient(databaseUrl, async (client) => (await client.query(query, values)).rows);
  const emptyAtFirst = await emptyTables(sql);

  return {
    url,
    inboxUrl,
    sql,
    /** Takes the empty world back to how it began, rate limits included. */
    wipe: () => sql(`TRUNCATE ${emptyAtFirst.join(', ')}`),
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}
